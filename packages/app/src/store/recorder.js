import { Refusal } from '@jarang/shared/errors.js';
import without from 'lodash/without';
import { createStore } from 'zustand';

import { createMixer } from '../rules/mixer';
import { BYTES_TO_START, canRecord, isAudible } from '../rules/recordingPolicy';
import { sessionHook } from '../storeHooks';

const FIRST_SOUND_LIMIT_MS = 5000;

/**
 * Which calls are being recorded. `openRecording(call)` gives the `append` and
 * `close` of that call's one recording.
 */
export const createRecorder = ({
  engine,
  findCall,
  freeBytes,
  openRecording,
  onFailure
}) =>
  createStore((set, get) => {
    // By call id, how to end the stretch that is being written.
    const stretches = new Map();

    const fail = (id, code) => {
      if (!get().callIds.includes(id)) return;
      get().stop(id);
      onFailure(new Refusal(code));
    };

    const beginStretch = call => {
      const mixer = createMixer(samples =>
        recording.append(samples).catch(({ code }) => fail(call.id, code))
      );
      let hasSound = false;
      const stopTap = engine.tapAudio(call.id, chunk => {
        hasSound = true;
        // Android taps the microphone before it is muted.
        const isMuted = chunk.side === 'local' && findCall(call.id).muted;
        const { length } = chunk.samples;
        mixer.add(
          isMuted ? { ...chunk, samples: new Int16Array(length) } : chunk
        );
      });
      const recording = openRecording(call);
      const watchdog = setTimeout(() => {
        if (!hasSound) fail(call.id, 'recording_failed');
      }, FIRST_SOUND_LIMIT_MS);

      stretches.set(call.id, () => {
        clearTimeout(watchdog);
        stopTap();
        mixer.finish();
        recording.close();
      });
    };

    const endStretch = id => {
      stretches.get(id)?.();
      stretches.delete(id);
    };

    const follow = id => {
      const call = findCall(id);
      if (!call) return get().stop(id);
      if (!isAudible(call)) return endStretch(id);
      try {
        if (!stretches.has(id)) beginStretch(call);
      } catch {
        fail(id, 'recording_failed');
      }
    };

    const begin = async id => {
      if ((await freeBytes()) < BYTES_TO_START) {
        throw new Refusal('recording_no_room');
      }
      const call = findCall(id);
      if (!call || !canRecord(call) || get().callIds.includes(id)) return;
      set({ callIds: [...get().callIds, id] });
      follow(id);
    };

    return {
      callIds: [],
      start: id => begin(id).catch(onFailure),
      stop: id => {
        set({ callIds: without(get().callIds, id) });
        endStretch(id);
      },
      stopAll: () => get().callIds.forEach(get().stop),
      followCalls: () => get().callIds.forEach(follow)
    };
  });

export const useRecorder = sessionHook('recorder');

export const useIsRecording = call =>
  useRecorder(state => state.callIds.includes(call.id));
