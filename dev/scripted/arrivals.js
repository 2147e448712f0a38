import { createEmitter } from '@jarang/shared/emitter.js';

import { createScriptedPushChannel } from './pushChannel.js';

/** `shown` holds the alerts on screen by id, and `tap(id)` opens one. */
const createScriptedAlerts = () => {
  const events = createEmitter();
  const shown = new Map();
  const alerts = {
    shown,
    answer: 'granted',
    tap: id => events.emit('open', shown.get(id).destination),
    announcesRinging: false,
    permission: async () => alerts.answer,
    requestPermission: async () => alerts.answer,
    openSettings: () => {},
    show: async alert => shown.set(alert.id, alert),
    dismiss: async id => shown.delete(id),
    dismissAll: async () => shown.clear(),
    onOpen: listener => events.on('open', listener)
  };
  return alerts;
};

const createScriptedLinks = () => {
  const events = createEmitter();
  return {
    open: link => events.emit('link', link),
    subscribe: listener => events.on('link', listener),
    passOn: () => {},
    claim: null
  };
};

/** What reaches the app from outside: pushes, tapped alerts and links. */
export const scriptArrivals = ({ adapters }) =>
  Object.assign(adapters, {
    alerts: createScriptedAlerts(),
    links: createScriptedLinks(),
    pushChannel: createScriptedPushChannel()
  });
