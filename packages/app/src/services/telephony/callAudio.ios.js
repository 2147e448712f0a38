import { createEmitter } from '@jarang/shared/emitter.js';
import {
  AudioDeviceModule,
  AudioEngineAvailability,
  RTCAudioSession
} from '@livekit/react-native-webrtc';
import { createAudioPlayer } from 'expo-audio';
import { NativeModules, Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';

import { toneFiles } from '../toneFiles';

const KINDS = {
  Phone: 'earpiece',
  Speaker: 'speaker',
  Headset: 'wired',
  Bluetooth: 'bluetooth',
  CarAudio: 'device'
};
const NAMED_KINDS = ['bluetooth', 'device'];

const events = createEmitter();
let hasSession = false;
let tone = null;
let player = null;

const routeOf = ({ type, name }) => ({
  id: name,
  kind: KINDS[type],
  name: NAMED_KINDS.includes(KINDS[type]) ? name : null
});

const showRoutes = ports => {
  const current = ports.find(port => port.selected);
  if (current?.type === 'Phone') InCallManager.startProximitySensor();
  else InCallManager.stopProximitySensor();
  events.emit('routes', {
    // CallKeep takes an iPad's microphone for an earpiece.
    routes: ports
      .map(routeOf)
      .filter(({ kind }) => !(Platform.isPad && kind === 'earpiece')),
    currentId: current?.name ?? null
  });
};

// Listing routes and playing a tone both activate the audio session, which is
// CallKit's to do, so both wait for it.
const reportRoutes = async () => {
  if (!hasSession) return;
  const ports = await CallKeep.getAudioRoutes();
  if (hasSession) showRoutes(ports);
};

const soundTone = () => {
  player?.pause();
  player?.remove();
  player = null;
  if (!hasSession || !tone) return;
  player = createAudioPlayer(tone.file, { keepAudioSessionActive: true });
  player.loop = tone.loop;
  player.play();
};

CallKeep.addEventListener('didActivateAudioSession', () => {
  hasSession = true;
  RTCAudioSession.audioSessionDidActivate();
  AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.default);
  reportRoutes();
  soundTone();
});

CallKeep.addEventListener('didDeactivateAudioSession', () => {
  hasSession = false;
  AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.none);
  RTCAudioSession.audioSessionDidDeactivate();
  showRoutes([]);
  soundTone();
});

CallKeep.addEventListener('didChangeAudioRoute', reportRoutes);

AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.none);
// The library expects a video call on the loudspeaker.
NativeModules.LivekitReactNativeModule.configureAudio({
  ios: { defaultOutput: 'earpiece' }
});

/** CallKit starts, stops and interrupts the audio: see systemPhone.ios.js. */
export const callAudio = {
  on: events.on,
  start: () => {},
  stop: () => {},

  playTone: name => {
    tone = toneFiles[name];
    soundTone();
    if (!tone?.loop) tone = null;
  },

  select: async id => {
    // CallKeep can turn the loudspeaker on, but not off.
    InCallManager.setForceSpeakerphoneOn(KINDS[id] === 'speaker');
    await CallKeep.setAudioRoute('', id);
  }
};
