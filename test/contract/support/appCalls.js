// Runs in Chromium: the app's calls store, on one of the page's engines.
import { callRecordFor } from '../../../packages/app/src/rules/callOutcome.js';
import { createCalls } from '../../../packages/app/src/store/calls.js';

export const attachCallsStore = engine => {
  const rows = [];
  const failures = [];
  const snapshots = [];
  const onFailure = error =>
    failures.push(error.name === 'Refusal' ? error.name : error.stack);
  const store = createCalls({
    engine,
    microphone: { request: async () => 'granted' },
    getDialPlan: () => ({}),
    newId: () => crypto.randomUUID(),
    onEnded: call => rows.push({ callId: call.id, ...callRecordFor(call) }),
    onFailure,
    onTransferFailure: onFailure
  });
  engine.on('incoming', store.getState().follow);
  engine.on('callState', store.getState().follow);
  store.subscribe(({ calls }) => snapshots.push(calls.map(it => it.state)));

  /** Acts on the user's first or second call, and does not wait. */
  const act = ({ action, slot, number }) => {
    const { calls, ...actions } = store.getState();
    const call = calls[slot % calls.length];
    if (action === 'dial') actions.dial(number);
    if (action === 'prepare') actions.prepare();
    if (!call) return;
    const other = calls.find(it => it !== call);
    const ringing = calls.find(it => it.state === 'incoming');
    const steps = {
      answer: () => actions.answer((ringing ?? call).id),
      hangup: () => actions.hangup(call.id),
      hold: () => actions.hold(call.id, call.state !== 'held'),
      mute: () => actions.mute(call.id, !call.muted),
      press: () => actions.sendDtmf(call.id, '1#'),
      transfer: () => actions.transferTo(call.id, number),
      consult: () => actions.consult(call.id, number),
      join: () => actions.joinCalls(call.id, other?.id)
    };
    steps[action]?.();
  };

  return {
    act,
    hangUpAll: () => store.getState().calls.forEach(it => engine.hangup(it.id)),
    outcome: () => ({
      rows,
      failures,
      snapshots,
      calls: store.getState().calls
    })
  };
};
