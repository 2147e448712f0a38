import { createEmitter } from '@jarang/shared/emitter.js';

const events = createEmitter();
const shown = new Map();

const permission = async () => {
  const answer = window.Notification?.permission ?? 'denied';
  return answer === 'default' ? 'askable' : answer;
};

const dismiss = async id => {
  shown.get(id)?.close();
  shown.delete(id);
};

const dismissAll = () => Promise.all([...shown.keys()].map(dismiss));

// A later page could neither close these nor open their screens.
addEventListener('pagehide', dismissAll);

export const alerts = {
  announcesRinging: true,
  permission,
  requestPermission: async () => {
    await window.Notification?.requestPermission();
    return permission();
  },
  openSettings: null,

  show: async ({ id, title, body, isSilent, destination }) => {
    if ((await permission()) !== 'granted') return;
    const options = { body, tag: id, silent: isSilent, renotify: !isSilent };
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => {
      window.focus();
      dismiss(id);
      events.emit('open', destination);
    });
    shown.set(id, notification);
  },
  dismiss,
  dismissAll,
  onOpen: listener => events.on('open', listener)
};
