import { createAudioPlayer } from 'expo-audio';

import { toneFiles } from './toneFiles';

export const createTones = () => {
  let player = null;
  return {
    /** Replaces whatever sounds now; null is silence. */
    play: name => {
      player?.pause();
      player?.remove();
      player = name && createAudioPlayer(toneFiles[name].file);
      if (!player) return;
      player.loop = toneFiles[name].loop;
      player.play();
    }
  };
};
