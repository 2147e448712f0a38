import { addressOf } from './addresses.js';
import { reasonForStatus } from './endReasons.js';
import { pause } from './waiting.js';

const OUTCOME_LIMIT_MS = 60_000;
const RETURN_LIMIT_MS = 500;

// sip.js would name the target's Contact, which PBXs cannot route.
const referTarget = ({ number, target }, domain) => {
  const uri = addressOf(number, domain);
  if (target) {
    const { callId, remoteTag, localTag } = target.session.dialog;
    const dialog = `${callId};to-tag=${remoteTag};from-tag=${localTag}`;
    uri.setHeader('Replaces', encodeURIComponent(dialog));
  }
  return uri;
};

const statusIn = ({ body }) => Number(/^\s*SIP\/2\.0 (\d{3})/i.exec(body)?.[1]);

// These refuse the transfer itself, whoever its target is.
const reasonForRefusal = status =>
  [405, 501, 603].includes(status) ? 'forbidden' : reasonForStatus(status);

const outcomeOfRefer = (
  { session, record, end, expectTransfer },
  destination
) =>
  new Promise(resolve => {
    const { endReason } = record.describe();
    if (endReason) return resolve(endReason);
    let isSettled = false;

    const settle = outcome => {
      if (isSettled) return;
      isSettled = true;
      clearTimeout(timer);
      stopWatching();
      expectTransfer(false);
      destination.target?.expectTransfer(false);
      resolve(outcome);
    };
    const timer = setTimeout(settle, OUTCOME_LIMIT_MS, 'no_answer');
    const stopWatching = record.on('ended', call => settle(call.endReason));

    const onNotify = notification => {
      notification.accept();
      const status = statusIn(notification.request);
      if (status >= 300) settle(reasonForStatus(status));
      else if (status >= 200) end('transferred');
    };
    const onReject = ({ message }) =>
      settle(reasonForRefusal(message.statusCode));
    const requestDelegate = {
      // Some PBXs confirm with nothing but a BYE.
      onAccept: () => expectTransfer(!isSettled),
      onRedirect: onReject,
      onReject
    };

    destination.target?.expectTransfer(true);
    const { host } = session.userAgent.configuration.uri;
    session
      .refer(referTarget(destination, host), { onNotify, requestDelegate })
      .catch(() => settle('unavailable'));
  });

// A caller's phone ends its own hold as it reports the failure. If our resume
// crossed that, both would be refused, and linphone does not try again.
const letCallerReturn = async record => {
  let stopWatching;
  const returned = new Promise(resolve => {
    stopWatching = record.on(
      'transferring',
      it => it.heldByRemote || resolve()
    );
  });
  await Promise.race([returned, pause(RETURN_LIMIT_MS)]);
  stopWatching();
};

/** Sends REFER, and resolves to `transferred` or the reason that it failed. */
export const refer = async (call, destination) => {
  const outcome = await outcomeOfRefer(call, destination);
  const { state, heldByRemote } = call.record.describe();
  if (state !== 'ended' && heldByRemote) await letCallerReturn(call.record);
  return outcome;
};
