import { toByteArray } from 'base64-js';
import { NativeEventEmitter, NativeModules } from 'react-native';

const MICROPHONE = -1;
const CHUNKS_PER_SECOND = 100;

/**
 * Passes a track's sound on as 16-bit samples. Gives the function that stops,
 * which must be called once, before the track is released.
 */
export const tap = (track, listener) => {
  // Only the native half of @livekit/react-native is used.
  const sinks = NativeModules.LivekitReactNativeModule;
  const source = [
    track.remote ? track._peerConnectionId : MICROPHONE,
    track.id
  ];
  const tag = sinks.createAudioSinkListener(...source);

  const subscription = new NativeEventEmitter(sinks).addListener(
    'LK_AUDIO_DATA',
    ({ id, data }) => {
      if (id !== tag) return;
      const samples = new Int16Array(toByteArray(data).buffer);
      // Events name no rate, but WebRTC works in chunks of 10 ms. Stereo passes
      // as mono at twice the rate, which resampling then mixes down.
      listener({ samples, sampleRate: samples.length * CHUNKS_PER_SECOND });
    }
  );

  return () => {
    subscription.remove();
    sinks.deleteAudioSinkListener(tag, ...source);
  };
};
