import { createEmitter } from '@jarang/shared/emitter.js';

const routeOf = kind => ({ id: kind, kind, name: null });

/** A phone's audio, to which a test may `connect('bluetooth')`. */
const createScriptedAudio = () => {
  const events = createEmitter();
  const kinds = ['earpiece', 'speaker'];
  const select = currentId =>
    events.emit('routes', { routes: kinds.map(routeOf), currentId });
  return {
    on: events.on,
    start: () => select(kinds[0]),
    stop: () => {},
    select,
    connect: kind => {
      kinds.unshift(kind);
      select(kind);
    }
  };
};

export const scriptTelephony = ({ adapters }) =>
  Object.assign(adapters, {
    battery: { isRestricted: async () => false, openSettings: () => {} },
    callAudio: createScriptedAudio(),
    coverPreview: async () => {},
    openSystemPhone: () => ({ show: () => {}, close: () => {} })
  });
