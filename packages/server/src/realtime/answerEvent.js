import { describeFailure } from '../http/errors.js';

/** Acknowledges an event with its handler's result, or `{ status, error }`. */
export const answerEvent = ({ logger }, socket, event, handle) =>
  socket.on(event, async (...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
    try {
      const result = await handle(args[0], socket.data.user);
      acknowledge?.(result ?? {});
    } catch (error) {
      const failure = describeFailure(error, logger);
      acknowledge?.(failure);
    }
  });
