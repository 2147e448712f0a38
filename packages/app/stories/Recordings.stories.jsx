import { addRecordedCalls } from './recordedCalls';
import { afterPressing, onScreen } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Recordings', component: Navigation };

const withStatus = status =>
  onScreen('Recordings', async ({ session }) => {
    await session.recordings.getState().whenWritten();
    session.recordings.setState({ status });
  });

export const Loading = withStatus('loading');
export const Failed = withStatus('failed');
export const Empty = onScreen('Recordings');

export const Playing = onScreen('Recordings', async world => {
  const [recording] = await addRecordedCalls(world);
  const { play, seek } = world.session.playback.getState();
  await seek(recording, 95);
  await play(recording);
  return { id: recording.id };
});

export const Deleting = afterPressing(Playing, 'recordings.delete');

export const DuringACall = onScreen('Recordings', async world => {
  await addRecordedCalls(world);
  await world.session.calls.getState().answer(world.phones.olga.call('2040'));
});
