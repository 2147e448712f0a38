import { addRecordedCalls } from './recordedCalls';
import { afterPressing, onScreen, onTab } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/History', component: Navigation };

const HOUR_MS = 3600 * 1000;
const CALLS = [
  ['in', '', null, 'missed', 0, 80],
  ['out', '+998710000001', null, 'cancelled', 0, 27],
  ['in', '2118', 'Abdurahmonxoʻjayeva Gulchehrabonu', 'answered', 0, 25],
  ['in', '2042', 'Ольга Петрова', 'missed', 0, 1],
  ['out', '2045', 'Dilnoza Karimova', 'answered', 312, 0.2]
];

const addCalls = async ({ session }) => {
  for (const [index, call] of CALLS.entries()) {
    const [direction, remoteNumber, remoteName, status, durationSec, age] =
      call;
    await session.history.getState().save({
      id: `call-${index}`,
      direction,
      remoteNumber,
      remoteName,
      status,
      durationSec,
      startedAt: new Date(Date.now() - age * HOUR_MS).toISOString(),
      recordingId: null
    });
  }
  return { id: 'call-1' };
};

export const Empty = onTab('History');
export const Calls = onTab('History', addCalls);
export const Clearing = afterPressing(Calls, 'history.clear');
export const Details = onScreen('CallDetails', addCalls);
export const RecordedCalls = onTab('History', async world => {
  await addRecordedCalls(world);
});
export const RecordedDetails = onScreen('CallDetails', async world => {
  const [{ callId }] = await addRecordedCalls(world);
  return { id: callId };
});
