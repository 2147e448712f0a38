import { callRecordFor, hasFailed } from '../rules/callOutcome';
import { toneFor } from '../rules/callTone';
import { openChunkedList } from '../services/chunkedList';
import { createCalls } from '../store/calls';
import { createHistory } from '../store/history';

export const wireCalls = (session, { adapters, notices }) => {
  const { callEngine, foreground, microphone, newId, tones } = adapters;
  const { show, showFailure } = notices.getState();

  const history = createHistory({
    list: openChunkedList(session.storage, 'history'),
    onFailure: showFailure
  });
  history.getState().load();

  const calls = createCalls({
    engine: callEngine,
    microphone,
    newId,
    getDialPlan: () => session.account.getState().dialPlan,
    onFailure: showFailure,
    onEnded: call => {
      history.getState().save(callRecordFor(call));
      if (!hasFailed(call)) return;
      show(`calls.ended.${call.endReason}`);
      tones.play('ended');
    }
  });

  const { follow, recheckMicrophone } = calls.getState();
  session.onClose(
    callEngine.on('incoming', follow),
    callEngine.on('callState', follow),
    calls.subscribe(state => toneFor(state.calls), tones.play),
    foreground.subscribe(isActive => isActive && recheckMicrophone()),
    () => tones.play(null)
  );

  return { calls, history };
};
