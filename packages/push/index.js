import { createEmitter } from '@jarang/shared/emitter.js';
import { PUSH_EVENTS } from '@jarang/shared/push.js';

const RETRY_MS = 5000;

/**
 * The PushChannel with no vendor. It shares the session's socket to the
 * organisation's server: a second one would double every phone's pings.
 */
export const createPushChannel = () => {
  const events = createEmitter();

  const register = ({ token, api, realtime }) => {
    let isWanted = true;
    let retryTimer = null;

    const announce = call =>
      events.emit('call', {
        ...call,
        // If this is lost, the call is pushed again at the next connection.
        settle: () =>
          realtime.request(PUSH_EVENTS.settle, { id: call.id }).catch(() => {})
      });

    const listen = async () => {
      clearTimeout(retryTimer);
      if (!isWanted || !realtime.isConnected()) return;
      try {
        const { isRegistered, calls } = await realtime.request(
          PUSH_EVENTS.listen,
          {}
        );
        if (!isRegistered) await api.post('/push/register', { token });
        if (isWanted) calls.forEach(announce);
      } catch {
        if (isWanted) retryTimer = setTimeout(listen, RETRY_MS);
      }
    };

    const subscriptions = [
      realtime.on('connect', listen),
      realtime.on(PUSH_EVENTS.call, announce),
      realtime.on('message:new', ({ id }) => events.emit('message', { id }))
    ];
    listen();

    return () => {
      isWanted = false;
      clearTimeout(retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };

  return {
    register,
    onCall: listener => events.on('call', listener),
    onMessage: listener => events.on('message', listener)
  };
};
