import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

// After a call an iPhone would play through the earpiece.
const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

/** One file's player. `onStatus` hears where it is, and if it ends or fails. */
export const openPlayer = (uri, onStatus) => {
  const player = createAudioPlayer(
    { uri },
    // Otherwise pausing closes the audio session under a call that has begun.
    { updateInterval: 200, keepAudioSessionActive: true }
  );
  let isPlaying = false;
  let isClosed = false;
  const subscription = player.addListener('playbackStatusUpdate', status => {
    // A seek is not a pause.
    if (!status.isBuffering) isPlaying = player.playing;
    onStatus({
      positionSec: status.currentTime,
      isPlaying,
      hasEnded: status.didJustFinish,
      hasFailed: Boolean(status.error)
    });
  });
  return {
    play: async () => {
      if (Platform.OS === 'ios') await setAudioModeAsync(PLAYBACK_MODE);
      if (!isClosed) player.play();
    },
    pause: () => player.pause(),
    seek: seconds => player.seekTo(seconds),
    close: () => {
      isClosed = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }
  };
};
