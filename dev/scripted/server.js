import { createEmitter } from '@jarang/shared/emitter.js';
import { Refusal } from '@jarang/shared/errors.js';

/**
 * Stands in for our server in stories and phone tests. `answers` holds a
 * function for each "POST /path", "PUT /path/:id" or socket event, which is
 * called with the body or query, and the id.
 */
export const createScriptedServer = () => {
  const events = createEmitter();
  const answers = { 'GET /health': () => ({ product: 'jarang' }) };
  let isReachable = true;
  let isConnected = false;

  const ask = async (name, input) => {
    const answer = answers[name] ?? answers[name.replace(/[^/]+$/, ':id')];
    if (!isReachable || !answer) throw new Refusal('unreachable');
    return answer(input, name.split('/').at(-1));
  };
  const method = verb => (path, input) => ask(`${verb} ${path}`, input);

  const setConnected = value => {
    if (value === isConnected) return;
    isConnected = value;
    events.emit(value ? 'connect' : 'disconnect');
  };

  return {
    answers,
    emit: events.emit,
    setReachable: value => {
      isReachable = value;
      setConnected(value);
    },
    adapters: {
      createApi: () => ({
        get: method('GET'),
        post: method('POST'),
        put: method('PUT'),
        delete: method('DELETE')
      }),
      createRealtime: () => ({
        connect: () => setConnected(isReachable),
        close: () => setConnected(false),
        isConnected: () => isConnected,
        on: events.on,
        onPing: listener => events.on('ping', listener),
        request: ask
      })
    }
  };
};
