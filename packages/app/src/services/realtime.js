import { Refusal } from '@jarang/shared/errors.js';
import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSED_RETRY_MS = 3000;

/** The socket to our server. It tells of `connect` and `disconnect` too. */
export const createRealtime = ({ baseUrl, getToken, onDenied }) => {
  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: send =>
      getToken().then(
        token => send({ token }),
        () => send({})
      )
  });
  let isWanted = false;
  let retryTimer = null;

  const connectNow = () => {
    clearTimeout(retryTimer);
    // Disconnecting first skips what is left of Socket.IO's own wait.
    if (isWanted && !socket.connected) socket.disconnect().connect();
  };

  // Socket.IO retries a lost connection, but not one that the server refused.
  socket.on('connect_error', async ({ data: refusal }) => {
    if (socket.active) return;
    if (refusal?.status === 401) await onDenied(refusal).catch(() => {});
    if (isWanted) retryTimer = setTimeout(connectNow, REFUSED_RETRY_MS);
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') connectNow();
  });

  return {
    connect: () => {
      isWanted = true;
      connectNow();
    },
    close: () => {
      isWanted = false;
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
    isConnected: () => socket.connected,
    on: (event, listener) => {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },

    /** The server's pings go on while a sleeping phone's timers stall. */
    onPing: listener => {
      socket.io.on('ping', listener);
      return () => {
        socket.io.off('ping', listener);
      };
    },

    /** Gives the acknowledgement, or throws a Refusal. */
    request: async (event, payload) => {
      // Socket.IO would keep the event, and send it when nobody expects it.
      if (!socket.connected) throw new Refusal('unreachable');
      const reply = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(() => ({ error: { code: 'unreachable' } }));
      if (!reply.error) return reply;
      const { code, message, retryAfter } = reply.error;
      throw new Refusal(code, message, { status: reply.status, retryAfter });
    }
  };
};
