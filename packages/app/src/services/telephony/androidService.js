import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance
} from 'react-native-notify-kit';

import { callNotification } from './androidNotification';

const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE: SPECIAL_USE
} = AndroidForegroundServiceType;

let isRunning = false;
let hasMicrophone = false;
let finishTask = null;

// React Native runs timers in the background only while a task is unfinished.
notifee.registerForegroundService(
  () =>
    new Promise(resolve => {
      finishTask = resolve;
      if (!isRunning) resolve();
    })
);

/** Keeps the process, its sockets and a call's microphone alive. */
export const foregroundService = {
  show: async ({ calls, isVisible, words }) => {
    // Android ends an app that starts the service, or adds the microphone to
    // it, from the background. Either may go on there once begun.
    if (!isRunning && !isVisible) return;
    const taken = calls.filter(({ state }) => state !== 'incoming');
    const call = taken.find(({ state }) => state !== 'held') ?? taken[0];
    hasMicrophone = Boolean(call) && (hasMicrophone || isVisible);

    const notification = callNotification({
      id: 'line',
      call,
      title: call?.name ?? words.extension,
      body: call?.stateWord ?? words.lineState,
      android: {
        asForegroundService: true,
        foregroundServiceTypes: hasMicrophone
          ? [SPECIAL_USE, MICROPHONE]
          : [SPECIAL_USE],
        category: call ? AndroidCategory.CALL : AndroidCategory.SERVICE,
        actions: call
          ? [{ title: words.end, pressAction: { id: 'hangup' } }]
          : []
      }
    });
    await notifee.createChannel({
      id: 'line',
      name: words.lineChannel,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false
    });
    await notifee.displayNotification(notification);
    isRunning = true;
  },

  stop: async () => {
    if (!isRunning) return;
    isRunning = false;
    hasMicrophone = false;
    await notifee.stopForegroundService();
    finishTask?.();
  }
};
