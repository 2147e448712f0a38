export const SDP = 'application/sdp';

const DIRECTION = /^a=(sendrecv|sendonly|recvonly|inactive)\b/m;

/** Whether the description's author wants no audio from us. */
export const refusesAudio = sdp => {
  const [session, ...streams] = sdp.split(/^m=/m);
  const audio = streams.find(stream => stream.startsWith('audio')) ?? '';
  const direction = (DIRECTION.exec(audio) ?? DIRECTION.exec(session))?.[1];
  return direction === 'sendonly' || direction === 'inactive';
};

export const asHeld = sdp =>
  sdp
    .replace(/^a=sendrecv/gm, 'a=sendonly')
    .replace(/^a=recvonly/gm, 'a=inactive');

export const fingerprintOf = sdp =>
  /^a=fingerprint:(.*)/m.exec(sdp)?.[1].toLowerCase();

/** Browsers hide their addresses until the user has allowed the microphone. */
export const hidesAddresses = sdp => /^a=candidate:.* \S+\.local /m.test(sdp);

/**
 * Numbers one dialog's descriptions as versions of a single session (RFC 3264),
 * whichever connection wrote them. PBXs ignore a version that they have seen.
 */
export const createVersioning = () => {
  let sessionId = null;
  let version = 0;
  return sdp =>
    sdp.replace(/^o=(\S+) (\d+) \d+/m, (line, user, id) => {
      sessionId ??= id;
      return `o=${user} ${sessionId} ${++version}`;
    });
};
