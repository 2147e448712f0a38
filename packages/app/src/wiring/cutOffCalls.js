import { callRecordFor } from '../rules/callOutcome';

const KEY = 'openCalls';
const NOTE_EVERY_MS = 5000;

/** Gives a History row to a call that was in progress when the app stopped. */
export const wireCutOffCalls = session => {
  const { calls, history, storage } = session;
  let timer = null;

  const recover = async () => {
    for (const record of (await storage.get(KEY)) ?? []) {
      await history.getState().save(record);
    }
    await storage.remove(KEY);
  };
  // A full disk must not disturb a call, and History tells of it by itself.
  let lastWrite = recover().catch(() => {});

  const note = () => {
    const records = calls
      .getState()
      .calls.map(call => callRecordFor({ ...call, endedAt: Date.now() }));
    const write = () =>
      records.length > 0 ? storage.set(KEY, records) : storage.remove(KEY);
    lastWrite = lastWrite.then(write).catch(() => {});
    clearTimeout(timer);
    if (records.length > 0) timer = setTimeout(note, NOTE_EVERY_MS);
  };

  session.onClose(
    calls.subscribe(state => state.calls, note),
    () => clearTimeout(timer)
  );
};
