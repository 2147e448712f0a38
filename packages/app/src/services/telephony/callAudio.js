import { createEmitter } from '@jarang/shared/emitter.js';

const SYSTEM_OUTPUT = { id: '', kind: 'device', name: null };
// Chromium lists the system's choices a second time under these ids.
const ALIASES = ['', 'default', 'communications'];

const events = createEmitter();
let chosenId = SYSTEM_OUTPUT.id;

const listOutputs = async () =>
  (await navigator.mediaDevices.enumerateDevices())
    .filter(({ kind }) => kind === 'audiooutput')
    .filter(({ deviceId }) => !ALIASES.includes(deviceId))
    .map(({ deviceId, label }) => ({
      id: deviceId,
      kind: 'device',
      name: label
    }));

const reportRoutes = async () => {
  const routes = [SYSTEM_OUTPUT, ...(await listOutputs())];
  const current = routes.find(({ id }) => id === chosenId) ?? SYSTEM_OUTPUT;
  events.emit('routes', { routes, currentId: current.id });
};

/** A browser's output devices. The call engine plays through the current one. */
export const callAudio = {
  on: events.on,
  // Only a page that may use the microphone is told of the devices.
  start: () => {
    navigator.mediaDevices.addEventListener('devicechange', reportRoutes);
    return reportRoutes();
  },
  stop: () =>
    navigator.mediaDevices.removeEventListener('devicechange', reportRoutes),
  select: id => {
    chosenId = id;
    return reportRoutes();
  }
};
