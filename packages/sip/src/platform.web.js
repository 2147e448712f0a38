import { tap } from './audioTap.web.js';

const speakers = new Set();
let outputId = '';

// Refused for a device that was unplugged, and then the default one plays.
const route = speaker => speaker.setSinkId?.(outputId).catch(() => {});

export const platform = {
  openSocket: url => new WebSocket(url, 'sip'),

  createPeerConnection: configuration => new RTCPeerConnection(configuration),

  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),

  closeMicrophone: stream => stream.getTracks().forEach(track => track.stop()),

  tap,

  play: track => {
    const speaker = new Audio();
    speaker.srcObject = new MediaStream([track]);
    speakers.add(speaker);
    if (outputId) route(speaker);
    // Rejects when the call ends before the first sound.
    speaker.play().catch(() => {});
    return () => {
      speakers.delete(speaker);
      speaker.srcObject = null;
    };
  },

  setAudioOutput: async deviceId => {
    outputId = deviceId;
    await Promise.all([...speakers].map(route));
  }
};
