import { Refusal } from '@jarang/shared/errors.js';
import { RECORDING_RATE } from '@jarang/shared/wav.js';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { BYTES_TO_GO_ON } from '../rules/recordingPolicy';
import { sessionHook } from '../storeHooks';

/**
 * Recordings, newest first. One whose `durationSec` is 0 is being written, or
 * was when the app died. Each also names the other party, because it outlasts
 * its History row.
 */
export const createRecordings = ({ list, files, newId, onLink, onFailure }) =>
  createStore((set, get) => {
    const turns = new PQueue({ concurrency: 1 });
    const show = recordings => set({ recordings, status: 'ready' });

    const remove = async recording => {
      await files.remove(recording.filePath);
      show(await list.remove(recording.id));
      await onLink(recording.callId, null);
    };

    const settle = async recording => {
      const count = await files.sampleCount(recording.filePath);
      if (count === 0) return remove(recording);
      const durationSec = Math.max(1, Math.round(count / RECORDING_RATE));
      show(await list.put({ ...recording, durationSec }));
    };

    const load = async () => {
      const recordings = await list.load();
      show(recordings);
      for (const recording of recordings.filter(it => it.durationSec === 0)) {
        // On a full disk the list must still open, so that room can be made.
        await settle(recording).catch(onFailure);
      }
    };

    const describeNew = ({ recordId, remoteNumber, remoteName }) => {
      const id = newId();
      return {
        id,
        callId: recordId,
        filePath: files.pathFor(id),
        createdAt: new Date().toISOString(),
        remoteNumber,
        remoteName
      };
    };

    // The row comes first, so that a crash leaves no file without one.
    const begin = async call => {
      const earlier = get().recordings.find(it => it.callId === call.recordId);
      const recording = { ...(earlier ?? describeNew(call)), durationSec: 0 };
      show(await list.put(recording));
      await onLink(recording.callId, recording.id);
      return recording;
    };

    const append = async (begun, samples) => {
      const fault = await begun
        .then(({ filePath }) => files.append(filePath, samples))
        .catch(error => error);
      // A browser may report more room than it has.
      const isFull =
        fault?.name === 'QuotaExceededError' ||
        (await files.freeBytes()) < BYTES_TO_GO_ON;
      if (isFull) throw new Refusal('recording_disk_full');
      if (fault) throw new Refusal('recording_failed');
    };

    return {
      recordings: [],
      status: 'loading',
      load: () => turns.add(load).catch(() => set({ status: 'failed' })),
      remove: recording => turns.add(() => remove(recording)).catch(onFailure),
      whenWritten: () => turns.onIdle(),

      /** Starts the call's recording, or goes on with the one that it has. */
      open: call => {
        const begun = turns.add(() => begin(call));
        // A failure to begin is reported by `append`.
        const row = begun.catch(() => null);
        const close = async () => (await row) && settle(await row);
        return {
          append: samples => turns.add(() => append(begun, samples)),
          close: () => turns.add(close).catch(onFailure)
        };
      }
    };
  });

export const useRecordings = sessionHook('recordings');
