import { createEmitter } from '@jarang/shared/emitter.js';
import { createSwitchboard } from '@jarang/sip/src/switchboard.js';

import { createScriptedLeg } from './callLeg.js';

const MAILBOX = '*97';
const soon = step => Promise.resolve().then(step);

/**
 * An exchange in memory, whose engines call each other with no SIP and no
 * audio. `secretOf(extension)` gives a secret, or nothing for an unknown number.
 */
export const createScriptedExchange = ({ secretOf }) => {
  const phones = new Map();
  const voicemail = new Map();
  const tones = new Map();
  let callCount = 0;

  const announceVoicemail = extension => {
    const newCount = voicemail.get(extension);
    if (newCount === undefined) return;
    const summary = { isWaiting: newCount > 0, newCount, mailbox: MAILBOX };
    phones.get(extension)?.emit('voicemail', summary);
  };

  const legAt = phone => record =>
    createScriptedLeg({
      record,
      phone,
      refer,
      onTones: ({ username }, keys) =>
        tones.set(username, (tones.get(username) ?? '') + keys)
    });

  const newCall = remoteNumber => ({
    id: `scripted-${++callCount}`,
    remoteNumber
  });

  const connect = (call, replaced) => {
    const { id, state, remoteNumber } = call.describe();
    const callee = phones.get(remoteNumber);
    if (state === 'ended') return;
    if (!callee) {
      return call.end(
        secretOf(remoteNumber) ? 'unavailable' : 'unknown_number'
      );
    }
    const { username, displayName } = call.wire.phone.account;
    const party = { id, remoteNumber: username, remoteName: displayName };
    const joinedLeg = record => legAt(callee)(record).joinTo(call);
    if (replaced) {
      callee.switchboard.replace(replaced, party, joinedLeg);
      replaced.end('transferred');
    } else if (callee.switchboard.ring(party, joinedLeg)) {
      call.update({ state: 'ringing' });
    } else {
      call.end('busy');
    }
  };

  /** The far end of a call rings the destination, as after a REFER. */
  const refer = (transferee, { number, target }) =>
    new Promise(resolve => {
      const { phone } = transferee.wire;
      const { canFollow, follow } = phone.switchboard;
      if (!canFollow(transferee)) return resolve('busy');
      const call = follow(transferee, newCall(number), legAt(phone));
      call.on('active', () => resolve('transferred'));
      call.on('held', () => resolve('transferred'));
      call.on('ended', ({ endReason }) =>
        resolve(endReason === 'local' ? 'unavailable' : endReason)
      );
      soon(() => connect(call, target?.farCall()));
    });

  const createEngine = () => {
    const { on, emit } = createEmitter();
    const phone = { emit, account: null };
    const isRegistered = () => phones.get(phone.account?.username) === phone;
    const setStatus = (state, reason = null) =>
      emit('registration', { state, reason });

    phone.switchboard = createSwitchboard({
      emit,
      isRegistered,
      placeCall: number => {
        const call = phone.switchboard.dial(newCall(number), legAt(phone));
        soon(() => connect(call));
        return call;
      }
    });

    return {
      ...phone.switchboard.controls,
      on,
      checkConnection: () => {},
      wake: () => {},
      prepareCall: () => {},
      setAudioOutput: async () => {},

      register: account => {
        phone.account = account;
        setStatus('connecting');
        soon(() => {
          if (secretOf(account.username) !== account.secret) {
            return setStatus('failed', 'secret_rejected');
          }
          phones.set(account.username, phone);
          setStatus('registered');
          announceVoicemail(account.username);
        });
      },

      unregister: async () => {
        phone.switchboard.all().forEach(call => call.end('local'));
        if (isRegistered()) phones.delete(phone.account.username);
        setStatus('offline');
      }
    };
  };

  return {
    createEngine,
    /** Every key that this extension has been sent. */
    tonesHeardBy: extension => tones.get(extension) ?? '',
    setVoicemail: (extension, newCount) => {
      voicemail.set(extension, newCount);
      announceVoicemail(extension);
    },
    /** Plays what a network does to calls, such as `{ reconnecting: true }`. */
    changeCalls: (extension, fields) =>
      phones
        .get(extension)
        .switchboard.all()
        .forEach(call => call.update(fields))
  };
};
