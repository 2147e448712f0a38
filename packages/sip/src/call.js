import { SessionState } from 'sip.js/lib/api/session-state.js';
import { SignalingState } from 'sip.js/lib/core/session/session.js';

import { createCallAudio } from './callAudio.js';
import { createDialing } from './dialing.js';
import { createDtmf } from './dtmf.js';
import { wasAnsweredElsewhere } from './endReasons.js';
import { createHolding } from './holding.js';
import { createMedia } from './media.js';
import { followParty } from './party.js';
import { createQualityMeter } from './quality.js';
import { createRecovery } from './recovery.js';
import { createReinvite } from './reinvite.js';
import { refer } from './transfer.js';

/** A switchboard's leg on one sip.js session, which keeps `record` true. */
export const createCall = ({
  session,
  record,
  line,
  platform,
  firstPeer,
  openPeer,
  onRefer
}) => {
  const { direction, remoteNumber } = record.describe();
  let isTransferExpected = false;
  let isNegotiating = direction === 'out';

  const forget = endReason => {
    media.close();
    record.update({
      state: 'ended',
      endReason,
      reconnecting: false,
      stats: meter.stats()
    });
  };

  const leave = async () => {
    if (session.state === SessionState.Established) return session.bye();
    // 486 and not 603, so that a desk phone on this extension keeps ringing.
    return direction === 'in'
      ? session.reject({ statusCode: 486 })
      : dialing.cancel();
  };

  const end = endReason => {
    if (record.describe().state === 'ended') return;
    // Refused when the session is over already, which is as good.
    leave().catch(() => {});
    forget(endReason);
  };

  const onRemoteEnd = ({ request }) => {
    if (isTransferExpected) return forget('transferred');
    forget(wasAnsweredElsewhere(request) ? 'answered_elsewhere' : 'remote');
  };

  const party = followParty(record);
  const audio = createCallAudio({
    platform,
    onMicrophoneFault: () => end('microphone'),
    // With no other microphone, the fault above ends the call.
    onUnplugged: () => media.reopenMicrophone().catch(() => {})
  });
  const media = createMedia({
    firstPeer,
    openPeer,
    audio,
    isOffered: () =>
      !session.dialog ||
      session.dialog.signalingState === SignalingState.HaveRemoteOffer
  });
  const parts = { session, record, media, audio, line, end };
  const dialing = createDialing({ ...parts, party });
  const holding = createHolding({ ...parts, reinvite: createReinvite(parts) });
  const recovery = createRecovery({ ...parts, reconnect: holding.reconnect });
  const meter = createQualityMeter({
    record,
    getStats: () => media.peer().getStats()
  });
  media.on('heldByRemote', heldByRemote => record.update({ heldByRemote }));

  session.data = { handler: media.handler };
  session.delegate = {
    onRefer,
    onInvite: party.noteChange,
    onCancel: onRemoteEnd,
    onBye: bye => {
      bye.accept();
      onRemoteEnd(bye);
    }
  };
  session.stateChange.addListener(state => {
    if (state === SessionState.Established) {
      meter.start();
      holding.onConnected();
      recovery.onConnected();
    }
    if (state === SessionState.Terminated) {
      // sip.js tells of the end just before it tells why, if it does.
      Promise.resolve(isNegotiating ? 'media_failed' : 'remote').then(end);
    }
    isNegotiating = state === SessionState.Establishing;
  });

  const expectTransfer = isExpected => {
    isTransferExpected = isExpected;
  };

  return {
    session,
    number: remoteNumber,
    end,
    /** Ends the call here, and leaves the signalling to sip.js. */
    forget,
    /** While true, a BYE means that a transfer went through. */
    expectTransfer,
    hold: holding.hold,
    park: holding.park,
    tap: audio.tap,
    sendDtmf: createDtmf({
      ...parts,
      getDialog: () => session.dialog ?? dialing.earlyDialog()
    }),
    refer: destination => refer({ ...parts, expectTransfer }, destination),
    dial: dialing.dial,
    answer: async () => {
      holding.pickUp();
      if (session.state !== SessionState.Initial) return;
      await session.accept().catch(() => end('media_failed'));
    },
    mute: muted => {
      audio.set({ isMuted: muted });
      record.update({ muted });
    }
  };
};
