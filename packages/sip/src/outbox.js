const KEEP_MS = 600_000;
// RFC 3261, 13.3.1.4: how long the other side waits for an ACK.
const ACK_WAIT_MS = 32_000;
const ECHOED_HEADERS = /^(Via|From|To|Call-ID|CSeq|Max-Forwards):[^\r]*/gm;

const isResponse = text => text.startsWith('SIP/');
const isAck = text => text.startsWith('ACK ');
const awaitsResponse = text => !isResponse(text) && !isAck(text);
const startsCall = text => /^INVITE /.test(text) && !/^To:.*;tag=/m.test(text);
const endsCall = text => /^(BYE|CANCEL) /.test(text);

const transactionOf = text =>
  [/;\s*branch=([^;,\s]+)/i, /^CSeq\s*:\s*\d+\s+(\w+)/im]
    .map(pattern => pattern.exec(text)?.[1])
    .join();

const echo = (startLine, request) =>
  [
    startLine,
    ...request.match(ECHOED_HEADERS),
    'Content-Length: 0',
    '\r\n'
  ].join('\r\n');

// RFC 3261, 8.1.3.1: a transport's failure counts as 503.
const failureOf = request => echo('SIP/2.0 503 Connection Lost', request);

// sip.js cancels only after a provisional response, which may be what was lost.
const cancelOf = invite =>
  echo(invite.split('\r\n', 1)[0], invite).replace(
    /^(CSeq: \d+ )?INVITE/gm,
    '$1CANCEL'
  );

const isFresh = ({ until }) => until > Date.now();

// With a branch of its own, it also acknowledges a 200 that we never received.
const asAckOfSuccess = ack => ack.replace(/;branch=[^;\s]+/, '$&.late');

/**
 * What a lost socket owes the PBX. Hang-ups and replies wait for the next
 * socket. Other requests fail at once, where sip.js would wait 32 s or for ever.
 */
export const createOutbox = () => {
  const unanswered = new Map();
  const waiting = new Map();
  let recentAcks = [];

  const wait = text =>
    waiting.set(transactionOf(text), { text, until: Date.now() + KEEP_MS });

  return {
    noteSent: text => {
      if (awaitsResponse(text)) unanswered.set(transactionOf(text), text);
      recentAcks = recentAcks.filter(isFresh);
      if (isAck(text))
        recentAcks.push({ text, until: Date.now() + ACK_WAIT_MS });
    },

    noteReceived: text => {
      if (/^SIP\/2\.0 [2-6]/.test(text)) unanswered.delete(transactionOf(text));
    },

    /** Says whether the message can wait for the next socket. */
    keep: text => {
      if (awaitsResponse(text) && !endsCall(text)) return false;
      wait(isAck(text) ? asAckOfSuccess(text) : text);
      return true;
    },

    /** Gives a response for each request that went down with the socket. */
    takeFailures: () => {
      const requests = [...unanswered.values()];
      unanswered.clear();
      // The other side hangs up for want of an ACK, and can ask for it again
      // only over the socket that is gone.
      recentAcks
        .splice(0)
        .filter(isFresh)
        .forEach(({ text }) => wait(text));
      requests.filter(startsCall).map(cancelOf).forEach(wait);
      requests.filter(endsCall).forEach(wait);
      return requests.filter(text => !endsCall(text)).map(failureOf);
    },

    takeWaiting: () => {
      const kept = [...waiting.values()];
      waiting.clear();
      return kept.filter(isFresh).map(it => it.text);
    }
  };
};
