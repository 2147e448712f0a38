import { isConnected } from '@jarang/shared/calls.js';
import { createEmitter } from '@jarang/shared/emitter.js';
import { Inviter } from 'sip.js/lib/api/inviter.js';

import { addressOf, describeCaller } from './addresses.js';
import { createCall } from './call.js';
import { openLine } from './line.js';
import { createPeer } from './peer.js';
import { followReferral } from './referral.js';
import { createSparePeer } from './sparePeer.js';
import { createSwitchboard } from './switchboard.js';

/** The app's call engine interface, on sip.js and the platform's WebRTC. */
export const createEngine = platform => {
  const { on, emit } = createEmitter();
  let account = null;
  let nextAccount = null;
  let line = null;

  const openPeer = () =>
    createPeer({ platform, iceServers: account.iceServers });
  const spare = createSparePeer(openPeer);

  const legOn = session => record => {
    const { id, direction } = record.describe();
    line.quicken();
    return createCall({
      session,
      record,
      line,
      platform,
      openPeer,
      firstPeer: (direction === 'out' && spare.take()) || openPeer(),
      onRefer: referral =>
        followReferral({
          referral,
          old: switchboard.find(id),
          switchboard,
          legOn
        })
    });
  };

  const switchboard = createSwitchboard({
    emit,
    isRegistered: () => line?.isRegistered(),
    placeCall: remoteNumber => {
      const target = addressOf(remoteNumber, account.domain);
      const inviter = new Inviter(line.userAgent, target);
      const id = inviter.request.callId;
      return switchboard.dial({ id, remoteNumber }, legOn(inviter));
    }
  });
  const isInCall = () => switchboard.all().length > 0;
  const hasCall = test => switchboard.all().some(it => test(it.describe()));

  const takeOver = (invitation, party) => {
    const old = switchboard
      .all()
      .find(it => it.session === invitation.replacee);
    if (!old || !isConnected(old.describe()) || switchboard.find(party.id)) {
      return invitation.reject({ statusCode: 481 });
    }
    const call = switchboard.replace(old, party, legOn(invitation));
    // sip.js sends the old call's BYE.
    for (const state of ['active', 'held']) {
      call.on(state, () => old.forget('transferred'));
    }
  };

  const onInvite = invitation => {
    const { request, replacee, userAgent } = invitation;
    if (userAgent !== line?.userAgent) return invitation.reject();
    const party = { id: request.callId, ...describeCaller(request) };
    if (replacee) return takeOver(invitation, party);
    if (!switchboard.ring(party, legOn(invitation))) {
      return invitation.reject({ statusCode: 486 });
    }
    // A reliable 180 carries our answer, and so would open the microphone.
    if (/100rel/i.test(request.getHeader('require'))) return;
    // Refused if a listener has answered or declined already.
    invitation.progress().catch(() => {});
  };

  const unregister = async () => {
    const closing = line;
    line = null;
    nextAccount = null;
    spare.discard();
    switchboard.all().forEach(call => call.end('local'));
    await closing?.close();
  };

  const register = details => {
    nextAccount = details;
    // A changed secret must not cut a call off.
    if (isInCall()) return;
    unregister();
    account = details;
    line = openLine({ account, platform, emit, onInvite, isInCall });
    line.on('lost', spare.discard);
  };
  on('callState', () => nextAccount && register(nextAccount));

  return {
    ...switchboard.controls,
    on,
    register,
    unregister,

    checkConnection: ({ hasNetworkChanged = false } = {}) => {
      // An unanswered call dies with its socket, so that one is tested first.
      const needsSocket = hasCall(it => !isConnected(it) && !it.reconnecting);
      line?.check({ hasNetworkChanged: hasNetworkChanged && !needsSocket });
    },

    wake: () => line?.wake({ keepsSocket: hasCall(it => !it.reconnecting) }),

    prepareCall: () => {
      if (line?.isRegistered()) spare.prepare();
    },

    setAudioOutput: async deviceId => platform.setAudioOutput(deviceId)
  };
};
