import { expect } from '@playwright/test';

import { BRISKLY } from './phones.js';
import {
  contactOf,
  headerOf,
  isInDialog,
  ownRequest
} from '../../../dev/pbx/sipText.js';

export const isRequest = method => message => message.method === method;

export const isReinvite = message =>
  message.method === 'INVITE' && isInDialog(message);

export const isResponseTo = (method, status) => message =>
  message.status === status && headerOf(message, 'CSeq').endsWith(method);

/** Keeps what the phones send, and lets a test act as other PBXs do. */
export const watchPbx = pbx => {
  const arrived = [];
  pbx.onArriving((message, extension) => {
    arrived.push({ ...message, extension });
  });

  const sentBy = (phone, isWanted) =>
    arrived.filter(it => it.extension === phone.extension && isWanted(it));

  const expectFrom = async (phone, isWanted) => {
    await expect.poll(() => sentBy(phone, isWanted), BRISKLY).not.toEqual([]);
    return sentBy(phone, isWanted).at(-1);
  };

  const refuse = (isWanted, status, headers) =>
    pbx.onArriving((message, extension) => {
      if (!isWanted(message, extension)) return;
      pbx.reply(message, status, 'Refused', headers);
      return null;
    });

  // Far above the phones' own, so `far` can send nothing in this call afterwards.
  let sequence = 100_000;

  /** A re-INVITE to the caller in the name of the phone that answered. */
  const reinvite = async (
    caller,
    far,
    { headers, hasOffer = true, direction = 'sendrecv' } = {}
  ) => {
    const invite = sentBy(caller, isRequest('INVITE')).at(-1);
    const answer = sentBy(far, isResponseTo('INVITE', 200)).at(0);
    const number = ++sequence;
    const send = (method, hasBody) => {
      const dialog = {
        From: headerOf(answer, 'To'),
        To: headerOf(answer, 'From'),
        'Call-ID': headerOf(answer, 'Call-ID'),
        CSeq: `${number} ${method}`,
        Contact: headerOf(answer, 'Contact'),
        ...(hasBody && { 'Content-Type': 'application/sdp' }),
        ...headers
      };
      const body = hasBody ? answer.body.replace('sendrecv', direction) : '';
      pbx.deliver(ownRequest(method, contactOf(invite), dialog, body));
    };
    send('INVITE', hasOffer);
    const response = await expectFrom(
      caller,
      it => it.status >= 200 && headerOf(it, 'CSeq') === `${number} INVITE`
    );
    send('ACK', !hasOffer);
    return response;
  };

  return { sentBy, expectFrom, refuse, reinvite };
};
