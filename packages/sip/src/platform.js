import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';

export const platform = {
  openSocket: url => new WebSocket(url, 'sip'),

  createPeerConnection: configuration => new RTCPeerConnection(configuration),

  openMicrophone: () => mediaDevices.getUserMedia({ audio: true }),

  // On a phone, stop() only disables a track.
  closeMicrophone: stream => stream.release(),

  // The native audio device plays every remote track by itself.
  play: () => () => {}
};
