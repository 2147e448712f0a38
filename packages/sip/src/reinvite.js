import {
  SessionState,
  SignalingState
} from 'sip.js/lib/core/session/session.js';

import { SDP } from './sdp.js';
import { finalResponse, pause } from './waiting.js';

const CROSSED_TRIES = 4;
const BUSY_DIALOG = { tries: 100, waitMs: 50 };

const hasCrossed = response =>
  response.statusCode === 491 ||
  (response.statusCode === 500 && response.hasHeader('retry-after'));

/**
 * Makes the function that sends a re-INVITE, and resolves to `agreed`, `refused`
 * or `unreachable`. It works on the dialog, because sip.js's session hangs up on
 * an answer that it cannot use.
 */
export const createReinvite = ({ session, record, media, end }) => {
  // RFC 3261, 14.1: the side that placed the call waits longer.
  const crossingWaitMs = () =>
    record.describe().direction === 'out'
      ? 2100 + Math.random() * 1900
      : Math.random() * 2000;

  const isIdle = ({ sessionState, signalingState }) =>
    sessionState === SessionState.Confirmed &&
    signalingState === SignalingState.Stable;

  // The dialog throws while the other side's INVITE still lacks its ACK.
  const send = ({ sdp }) =>
    finalResponse(delegate =>
      session.dialog.invite(delegate, {
        extraHeaders: [
          `Contact: ${session.userAgent.contact.toString({ outbound: true })}`
        ],
        body: { contentDisposition: 'session', contentType: SDP, content: sdp }
      })
    ).catch(() => null);

  const offerOnce = async wishes => {
    const offer = await media.offer(wishes);
    try {
      const response = await send(offer);
      if (response?.statusCode < 300) await offer.settle(response.body);
      return response;
    } finally {
      offer.withdraw();
    }
  };

  const exchange = async wishes => {
    for (let tries = 0; tries < BUSY_DIALOG.tries; tries += 1) {
      if (record.describe().state === 'ended') break;
      const response = isIdle(session.dialog) && (await offerOnce(wishes));
      if (response) return response;
      await pause(BUSY_DIALOG.waitMs);
    }
    throw new Error('The dialog takes no offer');
  };

  const negotiate = async wishes => {
    let response = await exchange(wishes);
    for (
      let tries = 1;
      tries < CROSSED_TRIES && hasCrossed(response);
      tries += 1
    ) {
      await pause(crossingWaitMs());
      response = await exchange(wishes);
    }
    const status = response.statusCode;
    if (status < 300) return 'agreed';
    // RFC 3261, 12.2.1.2: the other side no longer has this call.
    if (status === 481 || status === 408) end('connection_lost');
    return [404, 430, 477, 480, 503, 504].includes(status)
      ? 'unreachable'
      : 'refused';
  };

  return wishes => negotiate(wishes).catch(() => 'refused');
};
