import { createEmitter } from '@jarang/shared/emitter.js';

/** A PushChannel whose pushes a test sends, with `pushCall` and `pushMessage`. */
export const createScriptedPushChannel = () => {
  const events = createEmitter();
  const unsettled = new Map();
  let isRegistered = false;

  const announce = call =>
    events.emit('call', {
      ...call,
      ageMs: Date.now() - Date.parse(call.startedAt),
      settle: async () => unsettled.delete(call.callId)
    });

  return {
    register: () => {
      isRegistered = true;
      unsettled.forEach(announce);
      return () => {
        isRegistered = false;
      };
    },
    onCall: listener => events.on('call', listener),
    onMessage: listener => events.on('message', listener),

    pushCall: details => {
      const call = {
        id: `pushed-${details.callId}`,
        remoteName: null,
        startedAt: new Date().toISOString(),
        ...unsettled.get(details.callId),
        ...details
      };
      unsettled.set(call.callId, call);
      if (isRegistered) announce(call);
    },
    pushMessage: id => isRegistered && events.emit('message', { id })
  };
};
