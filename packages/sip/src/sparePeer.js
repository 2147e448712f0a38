const KEEP_MS = 30_000;

/** A connection whose offer is made while the user types the number. */
export const createSparePeer = openPeer => {
  let spare = null;

  const take = () => {
    if (!spare) return null;
    const { peer, timer, staleAt } = spare;
    spare = null;
    clearTimeout(timer);
    // Timers stand still while a phone sleeps.
    if (Date.now() < staleAt) return peer;
    peer.close();
    return null;
  };

  const discard = () => take()?.close();

  const prepare = () => {
    if (spare) return;
    spare = {
      peer: openPeer(),
      timer: setTimeout(discard, KEEP_MS),
      staleAt: Date.now() + KEEP_MS
    };
    spare.peer.offer().catch(discard);
  };

  return { prepare, take, discard };
};
