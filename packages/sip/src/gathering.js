const GATHERING_LIMIT_MS = 500;
const SETTLE_MS = 5;

/**
 * Resolves once the description holds enough candidates to send. SIP cannot
 * trickle them, and a silent STUN server would hold the call up for seconds.
 */
export const enoughCandidates = (connection, hasIceServers) =>
  new Promise(resolve => {
    let timer = setTimeout(finish, GATHERING_LIMIT_MS);

    function finish() {
      clearTimeout(timer);
      connection.removeEventListener('icecandidate', onCandidate);
      resolve();
    }

    function onCandidate({ candidate }) {
      if (!candidate) return finish();
      if (hasIceServers) return;
      clearTimeout(timer);
      timer = setTimeout(finish, SETTLE_MS);
    }

    connection.addEventListener('icecandidate', onCandidate);
  });
