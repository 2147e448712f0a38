import { createEmitter } from '@jarang/shared/emitter.js';
import { Refusal } from '@jarang/shared/errors.js';
import { numberFault } from '@jarang/shared/numbers.js';
import { Inviter } from 'sip.js/lib/api/inviter.js';

import { addressOf } from './addresses.js';
import { createCall } from './call.js';
import { openLine } from './line.js';

/** The app's call engine interface, on sip.js and the platform's WebRTC. */
export const createEngine = platform => {
  const events = createEmitter();
  const calls = new Map();
  let account = null;
  let line = null;

  const track = (session, direction) => {
    const call = createCall({
      session,
      direction,
      mediaOptions: { platform, iceServers: account.iceServers },
      report: described => {
        if (described.state === 'ended') calls.delete(described.id);
        events.emit('callState', described);
      }
    });
    calls.set(call.describe().id, call);
    return call;
  };

  const onInvite = invitation => {
    if (calls.size > 0) return invitation.reject({ statusCode: 486 });
    events.emit('incoming', track(invitation, 'in').describe());
  };

  const unregister = async () => {
    const closing = line;
    line = null;
    calls.forEach(call => call.end('local'));
    await closing?.close();
  };

  return {
    on: events.on,
    unregister,

    register: details => {
      unregister();
      account = details;
      line = openLine({
        account,
        platform,
        onInvite,
        isInCall: () => calls.size > 0,
        onStatus: status => events.emit('registration', status)
      });
    },

    checkConnection: () => line?.check(),

    call: number => {
      const fault = numberFault(number);
      if (fault) throw new Refusal(fault);
      if (!line?.isRegistered()) throw new Refusal('line_offline');
      if (calls.size > 0) throw new Refusal('too_many_calls');
      const target = addressOf(number, account.domain);
      const call = track(new Inviter(line.userAgent, target), 'out');
      call.dial();
      events.emit('callState', call.describe());
      return call.describe().id;
    },

    answer: id => calls.get(id)?.answer(),
    mute: (id, muted) => calls.get(id)?.mute(muted),
    hangup: id => calls.get(id)?.end('local')
  };
};
