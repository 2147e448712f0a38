import { createEmitter } from '@jarang/shared/emitter.js';
import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { windowLife } from '../windowLife';

const ROUTES = [
  { id: 'EARPIECE', kind: 'earpiece', name: null },
  { id: 'SPEAKER_PHONE', kind: 'speaker', name: null },
  { id: 'WIRED_HEADSET', kind: 'wired', name: null },
  { id: 'BLUETOOTH', kind: 'bluetooth', name: null }
];
// The sounds that plugins/withCallTones.js puts among the resources.
const OWN_SOUND = '_BUNDLE_';
// The ringback opens with 300 ms of silence.
const BEEP_MS = 600;
const BEEP_GAP_MS = 4000;

const events = createEmitter();
const wanted = { isOn: false, tone: null };
let applied = { ...wanted };
let beepTimer = null;

DeviceEventEmitter.addListener(
  'onAudioDeviceChanged',
  ({ availableAudioDeviceList, selectedAudioDevice }) => {
    const ids = JSON.parse(availableAudioDeviceList);
    events.emit('routes', {
      routes: ROUTES.filter(({ id }) => ids.includes(id)),
      currentId: selectedAudioDevice
    });
  }
);

// Another call borrows the audio focus. Music takes it for good, and we would
// not hear of the next call unless we took it back.
DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }) => {
  if (!applied.isOn) return;
  if (eventText === 'AUDIOFOCUS_LOSS') InCallManager.requestAudioFocus();
  if (eventText === 'AUDIOFOCUS_LOSS_TRANSIENT') events.emit('interrupted');
  if (eventText === 'AUDIOFOCUS_GAIN') events.emit('restored');
});

// The library stops with the window, though the call goes on.
windowLife.on('closed', () => applied.isOn && InCallManager.start());

// A moment of the ringback. Any other player would take the audio focus, and
// so put the call on hold.
const beep = () => {
  InCallManager.startRingback(OWN_SOUND);
  beepTimer = setTimeout(() => {
    InCallManager.stopRingback();
    beepTimer = setTimeout(beep, BEEP_GAP_MS);
  }, BEEP_MS);
};

const changeTone = tone => {
  clearTimeout(beepTimer);
  InCallManager.stopRingback();
  if (tone === 'ringback') InCallManager.startRingback(OWN_SOUND);
  if (tone === 'waiting') beep();
};

const apply = () => {
  const { isOn } = wanted;
  // Outside a call, a tone would leave the phone in its call mode.
  const tone = isOn ? wanted.tone : null;
  if (isOn && !applied.isOn) InCallManager.start();
  if (tone !== applied.tone) changeTone(tone);
  if (!isOn && applied.isOn) {
    InCallManager.stop({ busytone: wanted.tone === 'ended' && OWN_SOUND });
  }
  applied = { isOn, tone };
};

// One change of the calls asks for a tone and for audio, in either order.
const want = changes => {
  Object.assign(wanted, changes);
  Promise.resolve().then(apply);
};

/** The library's `start` also blanks the screen at the ear. */
export const callAudio = {
  on: events.on,
  start: () => want({ isOn: true }),
  stop: () => want({ isOn: false }),
  playTone: tone => want({ tone }),
  select: id => InCallManager.chooseAudioRoute(id)
};
