import { isConnected } from '@jarang/shared/calls.js';
import { Inviter } from 'sip.js/lib/api/inviter.js';
import { getReasonPhrase } from 'sip.js/lib/core/messages/utils.js';

import { describeAddress, unescaped } from './addresses.js';
import { statusForReason } from './endReasons.js';
import { finalResponse } from './waiting.js';

// Not referral.makeInviter, whose first NOTIFY ends the subscription.
const inviterFor = ({ referTo, replaces, referredBy }, userAgent) => {
  const target = referTo.uri.clone();
  target.clearHeaders();
  const extraHeaders = [
    replaces && `Replaces: ${unescaped(replaces).replace(/\s/g, '')}`,
    referredBy && `Referred-By: ${referredBy}`
  ].filter(Boolean);
  return new Inviter(userAgent, target, { extraHeaders });
};

const notify = async (call, status) => {
  if (!isConnected(call.describe())) return;
  const state =
    status < 200 ? 'active;expires=180' : 'terminated;reason=noresource';
  await finalResponse(delegate =>
    call.session.dialog.notify(delegate, {
      extraHeaders: [
        'Event: refer',
        `Subscription-State: ${state}`,
        `Contact: ${call.session.userAgent.contact}`
      ],
      body: {
        contentDisposition: 'render',
        contentType: 'message/sipfrag',
        content: `SIP/2.0 ${status} ${getReasonPhrase(status)}\r\n`
      }
    })
  );
};

/** The other side of `old` transfers us: call its target, and say how it went. */
export const followReferral = ({ referral, old, switchboard, legOn }) => {
  if (!switchboard.canFollow(old)) return referral.reject({ statusCode: 486 });
  const inviter = inviterFor(referral, old.session.userAgent);
  referral.accept();
  old.expectTransfer(true);
  notify(old, 100);

  const party = describeAddress(referral.request.getHeader('refer-to'));
  const details = { id: inviter.request.callId, ...party };
  const call = switchboard.follow(old, details, legOn(inviter));

  const conclude = async ({ endReason }) => {
    stops.forEach(stop => stop());
    old.expectTransfer(!endReason);
    await notify(old, endReason ? statusForReason(endReason) : 200);
    if (!endReason) old.end('transferred');
  };
  const stops = ['active', 'held', 'ended'].map(it => call.on(it, conclude));
};
