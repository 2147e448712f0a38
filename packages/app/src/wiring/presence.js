import { PRESENCE_EVENTS } from '@jarang/shared/presence.js';

import { createPresence } from '../store/presence';

export const wirePresence = (session, { preferences }) => {
  const { calls, realtime } = session;
  const presence = createPresence({ realtime });
  const { take, resume, suspend } = presence.getState();
  let published = null;

  const ownState = () => {
    const isTalking = call => call.state !== 'incoming';
    if (calls.getState().calls.some(isTalking)) return 'on_call';
    return preferences.getState().doNotDisturb ? 'dnd' : 'available';
  };

  const publish = () => {
    const state = ownState();
    if (state === published || !realtime.isConnected()) return;
    published = state;
    realtime
      .request(PRESENCE_EVENTS.set, { state })
      .catch(() => (published = null));
  };

  session.onClose(
    realtime.on('connect', () => {
      // That is what the server takes a new socket to be.
      published = 'available';
      publish();
      resume();
    }),
    realtime.on('disconnect', suspend),
    realtime.on(PRESENCE_EVENTS.changed, ({ states }) => take(states)),
    calls.subscribe(publish),
    preferences.subscribe(publish),
    suspend
  );
  return { presence };
};
