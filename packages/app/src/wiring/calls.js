import { createEmitter } from '@jarang/shared/emitter.js';

import { callRecordFor, endsQuietly, hasFailed } from '../rules/callOutcome';
import { toneFor } from '../rules/callTone';
import { refusalKeys } from '../rules/refusalKeys';
import { openChunkedList } from '../services/chunkedList';
import { createCalls } from '../store/calls';
import { createHistory } from '../store/history';

const reasonKeys = code => [`calls.ended.${code}`, ...refusalKeys({ code })];

export const wireCalls = (session, runtime) => {
  const { adapters, destination, i18n, notices } = runtime;
  const { callEngine, foreground, microphone, newId, tones } = adapters;
  const { show, showFailure } = notices.getState();
  const events = createEmitter();

  const history = createHistory({
    list: openChunkedList(session.storage, 'history'),
    onFailure: showFailure
  });
  history.getState().load();

  const onEnded = call => {
    const remoteName = session.nameCaller(call);
    const record = callRecordFor({ ...call, remoteName });
    history.getState().save(record);
    if (!endsQuietly(call)) show(reasonKeys(call.endReason));
    // Another call's ringing matters more.
    if (hasFailed(call) && !toneFor(calls.getState().calls)) {
      tones.play('ended');
    }
    events.emit('ended', { call, record });
  };

  const calls = createCalls({
    engine: callEngine,
    microphone,
    newId,
    getDialPlan: () => session.account.getState().dialPlan,
    onEnded,
    onFailure: showFailure,
    // The tabs carry the banner that says why, and leads to the settings.
    onNoMicrophone: () => destination.getState().open('Tabs'),
    onTransferFailure: ({ code }) => {
      if (code === 'local') return;
      show('calls.transfer.failed', { reason: i18n.t(reasonKeys(code)) });
    }
  });

  const { follow, leaveScreen, recheckMicrophone } = calls.getState();
  session.onClose(
    callEngine.on('incoming', follow),
    callEngine.on('callState', follow),
    calls.subscribe(state => toneFor(state.calls), tones.play),
    destination.subscribe(({ route }) => route && leaveScreen()),
    foreground.subscribe(isActive => isActive && recheckMicrophone()),
    () => tones.play(null)
  );

  return {
    calls,
    history,
    onCallEnded: listener => events.on('ended', listener)
  };
};
