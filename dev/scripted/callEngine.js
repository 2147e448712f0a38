import { canMove, describeNewCall } from '@jarang/shared/calls.js';
import { createEmitter } from '@jarang/shared/emitter.js';
import { Refusal } from '@jarang/shared/errors.js';
import { numberFault } from '@jarang/shared/numbers.js';

const soon = step => Promise.resolve().then(step);

/**
 * An exchange in memory, whose engines call each other with no SIP and no
 * audio. `secretOf(extension)` gives a secret, or nothing for an unknown number.
 */
export const createScriptedExchange = ({ secretOf }) => {
  const phones = new Map();
  let callCount = 0;

  const createEngine = () => {
    const events = createEmitter();
    const legs = new Map();
    let account = null;

    const openLeg = details => {
      const leg = {
        call: describeNewCall(details),
        update: changes => {
          if (changes.state && !canMove(leg.call.state, changes.state)) return;
          leg.call = { ...leg.call, ...changes };
          if (changes.state === 'ended') legs.delete(details.id);
          events.emit('callState', leg.call);
        },
        end: endReason => leg.update({ state: 'ended', endReason })
      };
      legs.set(details.id, leg);
      return leg;
    };

    const ring = (callerLeg, caller) => {
      if (legs.size > 0) return callerLeg.end('busy');
      const leg = openLeg({
        id: callerLeg.call.id,
        direction: 'in',
        remoteNumber: caller.username,
        remoteName: caller.displayName
      });
      leg.far = callerLeg;
      callerLeg.far = leg;
      events.emit('incoming', leg.call);
      callerLeg.update({ state: 'ringing' });
    };

    const hangup = id => {
      const leg = legs.get(id);
      leg?.far?.end(leg.call.state === 'incoming' ? 'busy' : 'remote');
      leg?.end('local');
    };

    const setStatus = (state, reason = null) =>
      events.emit('registration', { state, reason });

    return {
      on: events.on,
      hangup,
      checkConnection: () => {},

      register: details => {
        account = details;
        setStatus('connecting');
        soon(() => {
          if (secretOf(details.username) !== details.secret) {
            return setStatus('failed', 'secret_rejected');
          }
          phones.set(details.username, ring);
          setStatus('registered');
        });
      },

      unregister: async () => {
        [...legs.keys()].forEach(hangup);
        phones.delete(account?.username);
        setStatus('offline');
      },

      call: number => {
        const fault = numberFault(number);
        if (fault) throw new Refusal(fault);
        if (!phones.has(account?.username)) throw new Refusal('line_offline');
        if (legs.size > 0) throw new Refusal('too_many_calls');
        const id = `scripted-${++callCount}`;
        const leg = openLeg({ id, direction: 'out', remoteNumber: number });
        leg.update({});
        soon(() => {
          if (!legs.has(id)) return;
          if (phones.has(number)) return phones.get(number)(leg, account);
          leg.end(secretOf(number) ? 'unavailable' : 'unknown_number');
        });
        return id;
      },

      answer: id => {
        const leg = legs.get(id);
        if (leg?.call.state !== 'incoming') return;
        leg.update({ state: 'active' });
        leg.far.update({ state: 'active' });
      },

      mute: (id, muted) => legs.get(id)?.update({ muted })
    };
  };

  return { createEngine };
};
