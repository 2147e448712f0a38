import {
  canMove,
  describeNewCall,
  isConnected,
  MAX_CALLS
} from '@jarang/shared/calls.js';
import { createEmitter } from '@jarang/shared/emitter.js';
import { Refusal } from '@jarang/shared/errors.js';
import { numberFault } from '@jarang/shared/numbers.js';

const isIn = (call, ...states) => states.includes(call?.describe().state);

const checkNumber = number => {
  const fault = numberFault(number);
  if (fault) throw new Refusal(fault);
};

/**
 * The rules between one phone's calls, with no SIP in them: two at most, and
 * the user talks in one. `createLeg(record)` gives the actions of each call.
 */
export const createSwitchboard = ({ emit, isRegistered, placeCall }) => {
  const calls = new Map();
  let doNotDisturb = false;

  const all = () => [...calls.values()];
  const othersThan = call => all().filter(other => other !== call);
  const parkOthers = call => othersThan(call).forEach(other => other.park());

  const open = (details, createLeg) => {
    const changes = createEmitter();
    let described = describeNewCall(details);

    const update = fields => {
      const { state = described.state } = fields;
      if (described.state === 'ended') return;
      if (state !== described.state && !canMove(described.state, state)) return;
      if (Object.keys(fields).every(it => fields[it] === described[it])) return;
      described = { ...described, ...fields };
      if (state === 'ended') calls.delete(details.id);
      changes.emit(state, described);
      if (state !== 'incoming' || call.isRinging) emit('callState', described);
    };

    const record = { describe: () => described, update, on: changes.on };
    const call = { ...record, ...createLeg(record), isRinging: false };
    calls.set(details.id, call);
    return call;
  };

  const dial = (details, createLeg) => {
    const call = open({ ...details, direction: 'out' }, createLeg);
    parkOthers(call);
    call.dial();
    emit('callState', call.describe());
    return call;
  };

  /** Gives the ringing call, or null if the caller must be told "busy". */
  const ring = (party, createLeg) => {
    const details = { ...party, direction: 'in' };
    if (calls.has(details.id)) return null;
    if (doNotDisturb || calls.size >= MAX_CALLS) {
      emit('callState', {
        ...describeNewCall(details),
        state: 'ended',
        endReason: doNotDisturb ? 'do_not_disturb' : 'line_busy'
      });
      return null;
    }
    const call = open(details, createLeg);
    call.isRinging = true;
    emit('incoming', call.describe());
    return call;
  };

  // Someone else's transfer must not open a microphone that the user closed.
  const inherit = (call, { muted, state }) => {
    call.mute(muted);
    if (state !== 'active') call.park();
  };

  /** We are a transfer's target: the new call takes the old one's place. */
  const replace = (old, party, createLeg) => {
    const call = open({ ...party, direction: 'in' }, createLeg);
    call.answer();
    inherit(call, old.describe());
    return call;
  };

  const returnTo = async (call, { state }) => {
    const isAlone = othersThan(call).every(it => isIn(it, 'held', 'incoming'));
    call.update({ state: 'held' });
    if (state === 'active' && isAlone) await hold(call, false).catch(() => {});
  };

  const canFollow = old =>
    calls.size < MAX_CALLS && isIn(old, 'active', 'held');

  /** We are being transferred: the old call stays until the new one connects. */
  const follow = (old, details, createLeg) => {
    const before = old.describe();
    const call = dial(details, createLeg);
    inherit(call, before);
    call.on('ended', async () => {
      // The app hears of this end before it hears of the return.
      await Promise.resolve();
      if (isIn(old, 'held')) await returnTo(old, before);
    });
    return call;
  };

  const hold = async (call, isHeld) => {
    if (!isIn(call, 'active', 'held')) return;
    if (!isHeld) parkOthers(call);
    await call.hold(isHeld);
  };

  const destinationOf = (call, { mode, number, targetCallId }) => {
    if (mode === 'blind') {
      checkNumber(number);
      return { number };
    }
    const target = calls.get(targetCallId);
    if (
      target === call ||
      !isIn(target, 'dialing', 'ringing', 'active', 'held')
    ) {
      throw new Refusal('unavailable');
    }
    if (isConnected(target.describe()))
      return { number: target.number, target };
    // There is no call to replace yet, so the colleague's phone rings anew.
    target.end('local');
    return { number: target.number };
  };

  const transfer = async (call, request) => {
    if (!isIn(call, 'active', 'held')) throw new Refusal('unavailable');
    const destination = destinationOf(call, request);
    const before = call.describe();
    call.update({ state: 'transferring' });
    await call.park();
    const outcome = await call.refer(destination);
    if (outcome !== 'transferred') {
      await returnTo(call, before);
      throw new Refusal(outcome);
    }
    call.end(outcome);
    destination.target?.end(outcome);
  };

  return {
    all,
    find: id => calls.get(id),
    dial,
    ring,
    replace,
    canFollow,
    follow,

    /** The part of the call engine interface that concerns calls. */
    controls: {
      call: number => {
        checkNumber(number);
        if (!isRegistered()) throw new Refusal('line_offline');
        if (calls.size >= MAX_CALLS) throw new Refusal('too_many_calls');
        return placeCall(number).describe().id;
      },
      answer: async id => {
        const call = calls.get(id);
        if (!isIn(call, 'incoming')) return;
        parkOthers(call);
        await call.answer();
      },
      hold: (id, isHeld) => hold(calls.get(id), isHeld),
      transfer: (id, request) => transfer(calls.get(id), request),
      mute: (id, muted) => calls.get(id)?.mute(muted),
      sendDtmf: (id, tones) => {
        if (!/^[\d*#A-D]*$/.test(tones)) throw new Refusal('number_invalid');
        calls.get(id)?.sendDtmf(tones);
      },
      tapAudio: (id, listener) => calls.get(id)?.tap(listener) ?? (() => {}),
      hangup: id => calls.get(id)?.end('local'),
      setDoNotDisturb: isOn => {
        doNotDisturb = isOn;
      }
    }
  };
};
