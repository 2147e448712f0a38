import { Refusal } from '@jarang/shared/errors.js';
import { createStore } from 'zustand';

import { sessionHook } from '../storeHooks';

const STOPPED = { recordingId: null, isPlaying: false, positionSec: 0 };

/** The one recording that is playing or paused. */
export const createPlayback = ({ files, openPlayer, isInCall, onFailure }) =>
  createStore((set, get) => {
    let current = null;

    const stop = () => {
      current?.player?.close();
      current?.file?.close();
      current = null;
      set(STOPPED);
    };

    const fail = () => {
      stop();
      onFailure(new Refusal('recording_unplayable'));
    };

    const follow = ({ positionSec, isPlaying, hasEnded, hasFailed }) => {
      if (hasFailed) fail();
      else if (hasEnded) stop();
      else set({ positionSec, isPlaying });
    };

    const load = async (opening, { filePath }) => {
      if ((await files.sampleCount(filePath)) === 0) return fail();
      const file = await files.open(filePath);
      if (current !== opening) return file.close();
      Object.assign(opening, { file, player: openPlayer(file.uri, follow) });
    };

    /** Runs `step` unless a call or another recording came first. */
    const withPlayer = async (recording, step) => {
      if (isInCall()) return;
      if (get().recordingId !== recording.id) {
        stop();
        set({ recordingId: recording.id });
        current = {};
        current.loaded = load(current, recording);
      }
      const opening = current;
      await opening.loaded;
      if (current === opening) await step(opening.player);
    };

    return {
      ...STOPPED,
      stop,
      play: recording =>
        withPlayer(recording, player => player.play()).catch(fail),
      pause: () => {
        current?.player?.pause();
        set({ isPlaying: false });
      },
      seek: (recording, positionSec) =>
        withPlayer(recording, player => {
          set({ positionSec });
          return player.seek(positionSec);
        }).catch(fail)
    };
  });

export const usePlayback = sessionHook('playback');
