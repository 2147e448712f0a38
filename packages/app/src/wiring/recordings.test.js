import { createScriptedWorld } from '../../../../dev/scripted/world.js';

const MEGABYTE = 1024 * 1024;
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

afterEach(() => jest.useRealTimers());

const startCall = async () => {
  const world = createScriptedWorld();
  const { runtime, session } = await world.launch();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const id = world.phones.dilnoza.call('2040');
  await pass(0);
  const calls = session.calls.getState();
  await calls.answer(id);
  return {
    world,
    session,
    id,
    calls,
    files: world.adapters.recordingFiles,
    recorder: session.recorder.getState(),
    notice: () => runtime.i18n.t(runtime.notices.getState().notice.key),
    recordings: () => session.recordings.getState().recordings,
    rows: () => session.history.getState().records
  };
};

const startRecording = async seconds => {
  const call = await startCall();
  await call.recorder.start(call.id);
  await pass(seconds);
  return call;
};

test('a recording pauses in either hold, and a restart extends it', async () => {
  const { world, id, calls, recorder, recordings, rows } =
    await startRecording(2);
  for (const side of [calls, world.phones.dilnoza]) {
    await side.hold(id, true);
    await pass(20);
    await side.hold(id, false);
    await pass(2);
  }
  recorder.stop(id);
  await pass(20);
  await recorder.start(id);
  await pass(2);
  calls.hangup(id);
  await pass(0);

  expect(recordings()).toMatchObject([
    { callId: rows()[0].id, durationSec: 8 }
  ]);
  expect(rows()).toMatchObject([
    { recordingId: recordings()[0].id, durationSec: 68 }
  ]);
});

test('a held call is not recorded', async () => {
  const { session, id, calls, recorder } = await startCall();
  await calls.hold(id, true);
  await recorder.start(id);
  expect(session.recorder.getState().callIds).toEqual([]);
});

test('recording is refused with less than 50 MB free', async () => {
  const { id, files, recorder, notice, recordings } = await startCall();
  files.capacity = 50 * MEGABYTE - 1;
  await recorder.start(id);
  await pass(3);
  expect(notice()).toMatch('50 MB');
  expect(recordings()).toEqual([]);
});

test('a full disk stops the recording, and keeps it and the call', async () => {
  const { session, files, notice, recordings } = await startRecording(10);
  files.capacity = 0;
  await pass(10);

  expect(notice()).toMatch('Storage is full');
  expect(session.recorder.getState().callIds).toEqual([]);
  expect(recordings()).toMatchObject([{ durationSec: 9 }]);
  expect(session.calls.getState().calls).toMatchObject([{ state: 'active' }]);
});

test('a lost connection keeps the recording', async () => {
  const { world, notice, recordings, rows } = await startRecording(5);
  world.exchange.changeCalls('2040', {
    state: 'ended',
    endReason: 'connection_lost'
  });
  await pass(0);
  expect(notice()).toBe('The connection was lost.');
  expect(recordings()).toMatchObject([
    { id: rows()[0].recordingId, durationSec: 5 }
  ]);
});

test('a tap that gives no sound is reported, and leaves no empty recording', async () => {
  const { world, id, calls, recorder, notice, recordings, rows } =
    await startCall();
  world.adapters.callEngine.tapAudio = () => () => {};
  await recorder.start(id);
  await pass(5);
  calls.hangup(id);
  await pass(0);
  expect(notice()).toMatch('Recording stopped');
  expect(recordings()).toEqual([]);
  expect(rows()).toMatchObject([{ recordingId: null }]);
});

test('a recording outlasts its History row, and takes its file with it', async () => {
  const { session, id, calls, files, recordings, rows } =
    await startRecording(3);
  calls.hangup(id);
  await session.history.getState().clear();
  await pass(0);
  expect(recordings()).toMatchObject([{ remoteName: 'Dilnoza Karimova' }]);

  await session.recordings.getState().remove(recordings()[0]);
  expect([recordings(), rows(), [...files.sampleCounts]]).toEqual([[], [], []]);
});

test('a call stops playback, and blocks it until it ends', async () => {
  const { world, session, id, calls, recordings } = await startRecording(3);
  const playback = session.playback.getState;
  calls.hangup(id);
  await pass(0);
  await playback().play(recordings()[0]);
  expect(playback().isPlaying).toBe(true);

  world.phones.olga.call('2040');
  await pass(0);
  expect(playback().isPlaying).toBe(false);
  await playback().play(recordings()[0]);
  expect(playback().isPlaying).toBe(false);
});

test('a recording whose file is gone says so', async () => {
  const { session, id, calls, files, notice, recordings } =
    await startRecording(3);
  calls.hangup(id);
  await pass(0);
  await files.eraseAll();
  await session.playback.getState().play(recordings()[0]);
  expect(notice()).toMatch('cannot be played');
});
