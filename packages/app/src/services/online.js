/**
 * Gives `whenOnline()`, which resolves once a request is worth a try, and never
 * after the session's end. A socket can look connected for 45 s after the
 * network has gone, so the system's word counts too, until the server is heard.
 */
export const watchOnline = ({ realtime, isOpen, onClose }, network) => {
  const waiting = [];
  let hasNetwork = true;

  const release = () => {
    if (!hasNetwork || !realtime.isConnected() || !isOpen()) return;
    for (const resolve of waiting.splice(0)) resolve();
  };
  const follow = isUp => {
    hasNetwork = isUp;
    release();
  };
  onClose(
    network.subscribe(follow),
    realtime.on('connect', () => follow(true)),
    realtime.onPing(() => follow(true))
  );

  return () =>
    new Promise(resolve => {
      waiting.push(resolve);
      release();
    });
};
