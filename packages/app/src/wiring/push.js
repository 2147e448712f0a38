/**
 * The PushChannel interface. An entry point hands a channel in.
 *
 * register({ token, api, realtime })  Starts to listen.
 * onCall(listener)     A call that came while the line was down: { id, callId,
 *                      state, remoteNumber, remoteName, startedAt, ageMs }. It
 *                      comes again until its `settle()` is called.
 * onMessage(listener)  A message waits: { id }.
 *
 * Each gives the function that undoes it. A push only wakes: ringing takes the
 * PBX's own INVITE, so a stale push cannot ring.
 */
import { callRecordFor } from '../rules/callOutcome';

// A gateway holds a call for 30 s at most.
const GIVE_UP_MS = 35_000;
const SEEN_KEY = 'seenCallIds';
const SEEN_KEPT = 200;

const recordOf = pushed =>
  callRecordFor({
    ...pushed,
    recordId: pushed.id,
    direction: 'in',
    answeredAt: null,
    endReason: pushed.state
  });

/** The last calls that History has or will have, also from before a restart. */
const openSeenCalls = storage => {
  let ids = [];
  const loaded = storage.get(SEEN_KEY).then(stored => {
    ids = [...(stored ?? []), ...ids];
  });
  return {
    loaded,
    has: id => ids.includes(id),
    add: async id => {
      if (ids.includes(id)) return;
      ids = [...ids.slice(1 - SEEN_KEPT), id];
      await loaded;
      await storage.set(SEEN_KEY, ids);
    }
  };
};

export const wirePush = (session, { adapters }) => {
  const { callEngine, newId, pushChannel } = adapters;
  const { api, realtime } = session;
  const seen = openSeenCalls(session.storage);
  const awaited = new Map();

  const stopWaiting = callId => {
    clearTimeout(awaited.get(callId)?.timer);
    awaited.delete(callId);
  };

  const conclude = async pushed => {
    stopWaiting(pushed.callId);
    if (!seen.has(pushed.callId)) {
      const record = recordOf(pushed);
      const { save } = session.history.getState();
      await Promise.all([save(record), seen.add(pushed.callId)]);
      session.alertIfMissed(record);
    }
    pushed.settle();
  };

  const onCall = async pushed => {
    await seen.loaded;
    const { callId, state, ageMs } = pushed;
    const isHeld = state === 'ringing' && ageMs < GIVE_UP_MS;
    if (!isHeld || seen.has(callId)) return conclude(pushed);
    if (awaited.has(callId)) return;
    const timer = setTimeout(conclude, GIVE_UP_MS - ageMs, pushed);
    awaited.set(callId, { ...pushed, timer });
    session.calls.getState().calls.forEach(noteCall);
    callEngine.wake();
  };

  const noteCall = call => {
    if (call.direction !== 'in') return;
    seen.add(call.id);
    // A dial plan cannot know the Call-ID, so its report matches by the caller.
    for (const { callId, remoteNumber } of awaited.values()) {
      if (remoteNumber === call.remoteNumber) seen.add(callId);
    }
  };

  session.onClose(
    callEngine.on('incoming', noteCall),
    callEngine.on('callState', noteCall),
    pushChannel.onCall(onCall),
    pushChannel.onMessage(realtime.connect),
    pushChannel.register({ token: newId(), api, realtime }),
    () => [...awaited.keys()].forEach(stopWaiting)
  );
};
