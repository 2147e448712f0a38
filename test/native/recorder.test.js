import { Paths } from 'expo-file-system';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { recordingFiles } from '@jarang/app/src/services/recordingFiles';
import { WAV_HEADER_BYTES } from '@jarang/shared/wav.js';
import { tap } from '@jarang/sip/src/audioTap.js';
import { createCallAudio } from '@jarang/sip/src/callAudio.js';

import { createScriptedWorld } from '../../dev/scripted/world.js';
import { scratchFolder, secondsOfTone } from '../support/tones.js';

jest.mock('expo-file-system', () => require('./diskFileSystem'));

const VOICES = [
  { sink: '-1/microphone', hertz: 440, sampleRate: 48_000 },
  { sink: '7/far', hertz: 880, sampleRate: 8000 }
];

const sinks = new Set();
NativeModules.LivekitReactNativeModule = {
  addListener: () => {},
  removeListeners: () => {},
  createAudioSinkListener: (connectionId, trackId) => {
    sinks.add(`${connectionId}/${trackId}`);
    return `${connectionId}/${trackId}`;
  },
  deleteAudioSinkListener: tag => sinks.delete(tag)
};

/** Sends 10 ms chunks as the native module does, muted or not. */
const speak = async (seconds, voices = VOICES) => {
  for (let chunk = 0; chunk < seconds * 100; chunk++) {
    await jest.advanceTimersByTimeAsync(10);
    for (const { sink, hertz, sampleRate } of voices) {
      const samples = new Int16Array(sampleRate / 100).map(
        (_, index) =>
          9000 *
          Math.sin(2 * Math.PI * hertz * (chunk / 100 + index / sampleRate))
      );
      const data = Buffer.from(samples.buffer).toString('base64');
      DeviceEventEmitter.emit('LK_AUDIO_DATA', { id: sink, data });
    }
  }
};

const openNativeSound = async () => {
  const microphone = { getAudioTracks: () => [{ id: 'microphone' }] };
  const platform = { tap, openMicrophone: async () => microphone, play() {} };
  const sound = createCallAudio({ platform });
  await sound.microphone();
  sound.play({ id: 'far', remote: true, _peerConnectionId: 7 });
  return sound;
};

const decode = file => {
  const bytes = readFileSync(file);
  const length = bytes.readUInt32LE(40) / 2;
  expect(bytes).toHaveLength(WAV_HEADER_BYTES + length * 2);
  const sampleAt = index => bytes.readInt16LE(WAV_HEADER_BYTES + index * 2);
  return {
    sampleRate: bytes.readUInt32LE(24),
    samples: Array.from({ length }, (_, index) => sampleAt(index) / 32768)
  };
};

beforeEach(() => {
  Paths.document = scratchFolder();
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(Paths.document, { recursive: true });
});

test('the phone records two rates through gaps, and nothing of ours while muted', async () => {
  const world = createScriptedWorld({ recordingFiles });
  const sound = await openNativeSound();
  world.adapters.callEngine.tapAudio = (_, listener) => sound.tap(listener);
  world.phones.dilnoza.on('incoming', call =>
    world.phones.dilnoza.answer(call.id)
  );
  const { session } = await world.launch();
  const calls = session.calls.getState();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const id = await calls.dial('2045');
  await session.recorder.getState().start(id);

  await speak(2);
  calls.mute(id, true);
  await speak(2);
  calls.mute(id, false);
  await speak(1, [VOICES[0]]);
  await speak(1, []);
  await speak(2);

  const [{ filePath }] = session.recordings.getState().recordings;
  const file = path.join(Paths.document, filePath);
  expect(filePath).toMatch(/^recordings\//);
  const afterCrash = decode(file);
  expect(afterCrash.samples.length / afterCrash.sampleRate).toBeGreaterThan(
    5.5
  );

  calls.hangup(id);
  await session.recordings.getState().whenWritten();
  const { samples, sampleRate } = decode(file);
  const bySecond = hertz =>
    Array.from({ length: samples.length / sampleRate }, (_, second) => {
      const part = samples.slice(
        second * sampleRate,
        (second + 1) * sampleRate
      );
      return secondsOfTone({ samples: part, sampleRate }, hertz);
    });
  expect(samples).toHaveLength(8 * sampleRate);
  expect(bySecond(440)).toEqual([1, 1, 0, 0, 1, 0, 1, 1]);
  expect(bySecond(880)).toEqual([1, 1, 1, 1, 0, 0, 1, 1]);
  expect(sinks.size).toBe(0);

  await session.close();
  await recordingFiles.eraseAll();
  expect(existsSync(file)).toBe(false);
});
