import InCallManager from 'react-native-incall-manager';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus
} from 'react-native-notify-kit';

import { callNotification } from './androidNotification';

const RING = 'ring';
// The library plays a pattern once, so this one lasts for five minutes.
const VIBRATION = [0, ...Array(300).fill(1000)];

let isSounding = false;
let notifiedId = null;

const sound = isOn => {
  if (isOn === isSounding) return;
  isSounding = isOn;
  if (isOn) InCallManager.startRingtone('_DEFAULT_', VIBRATION);
  else InCallManager.stopRingtone();
};

const mayNotify = async words => {
  // Silent, because a channel's sound obeys the wrong volume and plays once.
  await notifee.createChannel({
    id: RING,
    name: words.ringChannel,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false
  });
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(RING))
  );
};

const notify = (call, words) => {
  notifiedId = call.id;
  return notifee.displayNotification(
    callNotification({
      id: RING,
      call,
      title: call.name,
      body: call.stateWord,
      android: {
        category: AndroidCategory.CALL,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        lightUpScreen: true,
        fullScreenAction: { id: 'default' },
        actions: [
          { title: words.decline, pressAction: { id: 'hangup' } },
          {
            title: words.accept,
            // Only an app in view can get the microphone.
            pressAction: { id: 'answer', launchActivity: 'default' }
          }
        ]
      }
    })
  );
};

const withdraw = async () => {
  if (!notifiedId) return;
  notifiedId = null;
  await notifee.cancelNotification(RING);
};

/** Rings with the user's own ringtone and, if Jarang is out of view, notifies. */
export const ringer = {
  show: async ({ calls, isVisible, notifyCalls, words }) => {
    const call = calls.find(({ state }) => state === 'incoming');
    if (!call) return ringer.stop();
    // It stays if the app comes into view: under the lock screen that lasts
    // only a moment.
    if (call.id !== notifiedId) await withdraw();
    const notifies = !isVisible && notifyCalls && (await mayNotify(words));
    const isTalking = calls.some(({ state }) => state !== 'incoming');
    sound(!isTalking && (isVisible || notifies));
    if (notifies) await notify(call, words);
  },

  stop: () => {
    sound(false);
    return withdraw();
  }
};
