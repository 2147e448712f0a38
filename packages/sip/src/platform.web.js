export const platform = {
  openSocket: url => new WebSocket(url, 'sip'),

  createPeerConnection: configuration => new RTCPeerConnection(configuration),

  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),

  closeMicrophone: stream => stream.getTracks().forEach(track => track.stop()),

  play: track => {
    const speaker = new Audio();
    speaker.srcObject = new MediaStream([track]);
    // Rejects when the call ends before the first sound.
    speaker.play().catch(() => {});
    return () => {
      speaker.srcObject = null;
    };
  }
};
