import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';

import { tap } from './audioTap.js';

export const platform = {
  openSocket: url => new WebSocket(url, 'sip'),

  // A copy, because the library rewrites the ICE servers that it is given.
  createPeerConnection: configuration =>
    new RTCPeerConnection(structuredClone(configuration)),

  openMicrophone: () => mediaDevices.getUserMedia({ audio: true }),

  // On a phone, stop() only disables a track.
  closeMicrophone: stream => stream.release(),

  // The native audio device plays every remote track by itself.
  play: () => () => {},

  // The system routes the audio.
  setAudioOutput: () => {},

  tap
};
