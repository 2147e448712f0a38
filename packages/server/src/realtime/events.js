import {
  describeFailure,
  MAX_REQUEST_BYTES,
  notFound,
  tooLarge
} from '../http/errors.js';

/**
 * The events that devices send. `answer(name, (input, socket) => reply)`
 * acknowledges one with its reply, or with `{ status, error }`. All sockets
 * share the handlers, because a listener for each event costs each a kilobyte.
 */
export const createEvents = ({ io, logger }) => {
  const handlers = new Map();

  const replyTo = async (socket, name, input) => {
    try {
      if (!handlers.has(name)) throw notFound('event');
      if (Buffer.byteLength(JSON.stringify([input])) > MAX_REQUEST_BYTES) {
        throw tooLarge();
      }
      return (await handlers.get(name)(input, socket)) ?? {};
    } catch (error) {
      return describeFailure(error, logger);
    }
  };

  io.on('connection', socket =>
    socket.onAny(async (name, ...args) => {
      // A last event can come after the handlers that tidy up behind a socket.
      if (!socket.connected) return;
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      const reply = await replyTo(socket, name, args[0]);
      acknowledge?.(reply);
    })
  );

  return {
    answer: (name, handle) => handlers.set(name, handle),
    names: () => [...handlers.keys()]
  };
};
