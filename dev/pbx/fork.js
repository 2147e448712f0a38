import {
  followUp,
  headerOf,
  hostOf,
  responseTo,
  senderOf,
  userOf
} from './sipText.js';

const ANSWERED_ELSEWHERE = [['Reason', 'SIP;cause=200']];

/**
 * Rings every phone of one extension, and gives the caller a single outcome.
 * The call is reported for each sleeping phone, and waits `waitMs` for it.
 */
export const createFork = ({ invite, send, reportCall, waitMs, onDone }) => {
  const caller = senderOf(invite);
  const ringing = new Map();
  const reached = new Set();
  const sleeping = new Set();
  let failure = responseTo(invite, 480, 'Unavailable');
  let isAnswered = false;
  let isCancelled = false;
  let timer = null;

  const report = (event, contact) => {
    const from = headerOf(invite, 'From');
    reportCall({
      event,
      callId: headerOf(invite, 'Call-ID'),
      extension: userOf(invite.uri),
      device: userOf(contact),
      from: userOf(from),
      fromName: /^"(.*)"/.exec(from)?.[1].replace(/\\(.)/g, '$1') ?? ''
    });
  };

  const stopWaiting = event => {
    clearTimeout(timer);
    sleeping.forEach(contact => report(event, contact));
    sleeping.clear();
    finishIfIdle();
  };

  const finishIfIdle = () => {
    if (ringing.size > 0 || sleeping.size > 0) return;
    clearTimeout(timer);
    if (!isAnswered) send(caller, failure);
    onDone();
  };

  const stopRinging = extraHeaders =>
    ringing.forEach((branch, phone) =>
      send(phone, followUp(branch, 'CANCEL', { extraHeaders }))
    );

  const ring = contact => {
    const branch = { ...invite, uri: contact };
    ringing.set(hostOf(contact), branch);
    send(hostOf(contact), branch);
  };

  const waitFor = contact => {
    sleeping.add(contact);
    clearTimeout(timer);
    timer = setTimeout(stopWaiting, waitMs, 'missed').unref();
    report('ringing', contact);
  };

  return {
    ring,
    waitFor,

    /** The INVITE may have gone into a socket that was dead already. */
    onGone: phone => {
      const branch = ringing.get(phone);
      if (!branch || reached.has(phone)) return;
      ringing.delete(phone);
      if (reportCall && !isAnswered && !isCancelled) waitFor(branch.uri);
      finishIfIdle();
    },

    onRegistered: contact => sleeping.delete(contact) && ring(contact),

    cancel: () => {
      isCancelled = true;
      failure = responseTo(invite, 487, 'Request Terminated');
      stopRinging();
      stopWaiting('missed');
    },

    onResponse: (phone, response) => {
      reached.add(phone);
      const branch = ringing.get(phone);
      if (response.status === 100 || !branch) return;
      if (response.status < 200) return send(caller, response);
      ringing.delete(phone);
      if (response.status < 300) {
        isAnswered = true;
        send(caller, response);
        stopRinging(ANSWERED_ELSEWHERE);
        return stopWaiting('answered_elsewhere');
      }
      failure = response;
      send(phone, followUp(branch, 'ACK', { to: headerOf(response, 'To') }));
      finishIfIdle();
    }
  };
};
