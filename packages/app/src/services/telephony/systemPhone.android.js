import PQueue from 'p-queue';
import notifee, { EventType } from 'react-native-notify-kit';

import { ringer } from './androidRinger';
import { foregroundService } from './androidService';

// The library works on many threads, where a cancel can overtake a display.
const parts = [ringer, foregroundService].map(part => ({
  part,
  queue: new PQueue({ concurrency: 1 })
}));

const inTurn = step =>
  Promise.all(
    parts.map(({ part, queue }) =>
      queue.add(() => step(part)).catch(console.error)
    )
  );

export const openSystemPhone = actions => {
  let latest = null;

  const onEvent = async ({ type, detail }) => {
    if (type !== EventType.ACTION_PRESS) return;
    await actions[detail.pressAction.id](detail.notification.data.callId);
  };
  notifee.onBackgroundEvent(onEvent);
  const stopListening = notifee.onForegroundEvent(onEvent);

  return {
    show: view => {
      latest = view;
      return inTurn(part => part.show(latest));
    },
    close: () => {
      stopListening();
      return inTurn(part => part.stop());
    }
  };
};
