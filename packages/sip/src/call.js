import { canMove, describeNewCall } from '@jarang/shared/calls.js';
import { SessionState } from 'sip.js/lib/api/session-state.js';

import { describeParty } from './addresses.js';
import { reasonForStatus } from './endReasons.js';
import { createMedia } from './media.js';

/** One sip.js session, reported as plain data each time it changes. */
export const createCall = ({ session, direction, mediaOptions, report }) => {
  let call = describeNewCall({
    id: session.request.callId,
    direction,
    ...describeParty(session.assertedIdentity ?? session.remoteIdentity)
  });

  const update = changes => {
    const { state = call.state } = changes;
    if (call.state === 'ended') return;
    if (state !== call.state && !canMove(call.state, state)) return;
    call = { ...call, ...changes };
    report(call);
  };

  const leaveSession = () => {
    if (session.state === SessionState.Established) return session.bye();
    // 486 and not 603, so that a desk phone on this extension keeps ringing.
    return direction === 'in'
      ? session.reject({ statusCode: 486 })
      : session.cancel();
  };

  const end = endReason => {
    if (call.state === 'ended') return;
    // Refused when the session is over already, which is as good.
    leaveSession().catch(() => {});
    media.close();
    update({ state: 'ended', endReason });
  };

  const media = createMedia({
    ...mediaOptions,
    onMicrophoneFault: () => end('microphone')
  });
  session.data = { media };
  session.stateChange.addListener(state => {
    if (state === SessionState.Established) update({ state: 'active' });
    // sip.js tells of the end just before it tells why.
    if (state === SessionState.Terminated) {
      Promise.resolve().then(() => end('remote'));
    }
  });

  const requestDelegate = {
    onProgress: () => update({ state: 'ringing' }),
    onRedirect: () => end('unavailable'),
    onReject: ({ message }) => end(reasonForStatus(message.statusCode))
  };

  return {
    describe: () => call,
    end,
    dial: () =>
      session.invite({ requestDelegate }).catch(() => end('media_failed')),
    answer: async () => {
      if (call.state !== 'incoming') return;
      if (session.state !== SessionState.Initial) return;
      await session.accept().catch(() => end('media_failed'));
    },
    mute: muted => {
      media.setMuted(muted);
      update({ muted });
    }
  };
};
