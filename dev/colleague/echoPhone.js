import { createEngine } from '@jarang/sip/src/engine.js';
import webrtc from '@roamhq/wrtc';
import { WebSocket } from 'ws';

const RING_MS = 1200;
const { RTCAudioSink, RTCAudioSource } = webrtc.nonstandard;

/** WebRTC for Node, with its speaker wired to its microphone. */
const createEchoPlatform = () => {
  const voice = new RTCAudioSource();
  return {
    openSocket: url => new WebSocket(url, 'sip'),
    createPeerConnection: options => new webrtc.RTCPeerConnection(options),
    openMicrophone: async () => new webrtc.MediaStream([voice.createTrack()]),
    closeMicrophone: stream => stream.getTracks().forEach(it => it.stop()),
    play: track => {
      const ear = new RTCAudioSink(track);
      ear.ondata = audio => voice.onData(audio);
      return () => ear.stop();
    }
  };
};

/** A phone on the real engine that answers, and repeats what it hears. */
export const startEchoPhone = ({ sip, displayName }) => {
  const engine = createEngine(createEchoPlatform());
  engine.on('incoming', ({ id }) => setTimeout(engine.answer, RING_MS, id));
  // She has one voice, so a second caller hears busy.
  const calls = new Set();
  engine.on('callState', ({ id, state }) => {
    if (state === 'ended') calls.delete(id);
    else calls.add(id);
    engine.setDoNotDisturb(calls.size > 0);
  });
  engine.register({ ...sip, displayName, deviceId: 'echo' });
  return engine;
};
