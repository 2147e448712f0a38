import { RECORDING_RATE } from '@jarang/shared/wav.js';

const CALLS = [
  ['+998710000001', null, 48],
  ['2118', 'Abdurahmonxoʻjayeva Gulchehrabonu', 7],
  ['2045', 'Dilnoza Karimova', 312]
];

/** Adds calls with recordings, and gives the recordings, newest first. */
export const addRecordedCalls = async ({ session }) => {
  for (const [remoteNumber, remoteName, durationSec] of CALLS) {
    const party = { remoteNumber, remoteName };
    const recordId = `call-${remoteNumber}`;
    await session.history.getState().save({
      ...party,
      id: recordId,
      direction: 'in',
      status: 'answered',
      durationSec,
      startedAt: new Date().toISOString(),
      recordingId: null
    });
    const writer = session.recordings.getState().open({ ...party, recordId });
    await writer.append(new Int16Array(durationSec * RECORDING_RATE));
    await writer.close();
  }
  return session.recordings.getState().recordings;
};
