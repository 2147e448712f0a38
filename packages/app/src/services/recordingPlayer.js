import { createAudioPlayer } from 'expo-audio';

/** One file's player. `onStatus` hears where it is, and if it ends or fails. */
export const openPlayer = (uri, onStatus) => {
  const player = createAudioPlayer(
    { uri },
    // Otherwise pausing closes the audio session under a call that has begun.
    { updateInterval: 200, keepAudioSessionActive: true }
  );
  let isPlaying = false;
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
    play: () => player.play(),
    pause: () => player.pause(),
    seek: seconds => player.seekTo(seconds),
    close: () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }
  };
};
