import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { authenticate } from '../auth/tokens.js';
import { describeFailure } from '../http/errors.js';

export const userRoom = userId => `user:${userId}`;

/** Socket.IO middleware: sets `socket.data.user`, or refuses the connection. */
const requireSocketToken =
  ({ db, logger }) =>
  async (socket, next) => {
    try {
      socket.data.user = await authenticate(db, socket.handshake.auth.token);
    } catch (thrown) {
      const { status, error } = describeFailure(thrown, logger);
      const data = { status, ...error };
      return next(Object.assign(new Error(error.message), { data }));
    }
    next();
  };

export const createSocketServer = ({ db, config, logger }) => {
  const io = new Server({
    serveClient: false,
    cors: { origin: config.allowedOrigins },
    adapter: createAdapter(db.$client, {
      // The default lets a payload land on NOTIFY's 8,000-byte limit.
      payloadThreshold: 7900,
      errorHandler: err => logger.warn({ err }, 'socket adapter failed')
    })
  });
  io.use(requireSocketToken({ db, logger }));
  io.on('connection', socket => socket.join(userRoom(socket.data.user.id)));
  return io;
};

/** The user's sockets in this process. */
export const socketsOf = (io, userId) => {
  const { adapter, sockets } = io.of('/');
  return [...(adapter.rooms.get(userRoom(userId)) ?? [])].map(id =>
    sockets.get(id)
  );
};
