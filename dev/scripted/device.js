import { createEmitter } from '@jarang/shared/emitter.js';

export const createMemoryStorage = (values = new Map()) => ({
  values,
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, text) => {
    values.set(key, text);
  },
  removeItem: async key => {
    values.delete(key);
  },
  getAllKeys: async () => [...values.keys()]
});

const createMemorySecrets = () => {
  const { values, getItem, setItem, removeItem } = createMemoryStorage();
  return { values, get: getItem, set: setItem, remove: removeItem };
};

/** The foreground or the network, which a test turns with `set`. */
const createSwitch = ({ tellsAtOnce = false } = {}) => {
  const events = createEmitter();
  let isOn = true;
  return {
    isActive: () => isOn,
    subscribe: listener => {
      if (tellsAtOnce) listener(isOn);
      return events.on('change', listener);
    },
    set: value => {
      isOn = value;
      events.emit('change', value);
    }
  };
};

let idCount = 0;
const newId = () =>
  `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

/** A device in memory, for tests and stories. */
export const createScriptedDevice = () => ({
  appVersion: '1.0.0',
  claimInstance: async () => {},
  defaultServerAddress: 'phone.ministry.example',
  deviceName: 'Scripted device',
  foreground: createSwitch(),
  locales: ['en'],
  microphone: {
    request: async () => 'granted',
    isGranted: async () => true,
    openSettings: () => {}
  },
  network: createSwitch({ tellsAtOnce: true }),
  newId,
  secrets: createMemorySecrets(),
  storage: createMemoryStorage(),
  tones: { play: () => {} }
});
