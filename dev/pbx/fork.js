import { followUp, headerOf, hostOf } from './sipText.js';

const ANSWERED_ELSEWHERE = [['Reason', 'SIP;cause=200']];

/** Rings every phone of one extension, and gives the caller a single outcome. */
export const createFork = ({ invite, caller, send, onDone }) => {
  const ringing = new Map();
  let isAnswered = false;

  const cancel = extraHeaders =>
    ringing.forEach((branch, phone) =>
      send(phone, followUp(branch, 'CANCEL', { extraHeaders }))
    );

  return {
    cancel,

    ring: contact => {
      const branch = { ...invite, uri: contact };
      ringing.set(hostOf(contact), branch);
      send(hostOf(contact), branch);
    },

    onResponse: (phone, response) => {
      const branch = ringing.get(phone);
      if (response.status === 100 || !branch) return;
      if (response.status < 200) return send(caller, response);
      ringing.delete(phone);
      if (response.status < 300) {
        isAnswered = true;
        send(caller, response);
        cancel(ANSWERED_ELSEWHERE);
      } else {
        send(phone, followUp(branch, 'ACK', { to: headerOf(response, 'To') }));
        if (ringing.size === 0 && !isAnswered) send(caller, response);
      }
      if (ringing.size === 0) onDone();
    }
  };
};
