import CallKeep, {
  AudioSessionCategoryOption,
  AudioSessionMode
} from 'react-native-callkeep';

import { createCallKitCall } from './callKitCall';

/** Mirrors the calls in CallKit, which rings and shows them on the lock screen. */
export const openSystemPhone = actions => {
  const mirrors = new Map();
  const toCall = handler => event => {
    const mirror = mirrors.get(event.callUUID);
    if (mirror) handler(mirror, event);
  };

  CallKeep.setup({
    ios: {
      appName: 'Jarang',
      handleType: 'generic',
      supportsVideo: false,
      // The Phone app's list is copied to iCloud, and outlasts a sign-out.
      includesCallsInRecents: false,
      audioSession: {
        categoryOptions: AudioSessionCategoryOption.allowBluetooth,
        mode: AudioSessionMode.voiceChat
      }
    }
  });

  const subscriptions = [
    CallKeep.addEventListener(
      'didDisplayIncomingCall',
      toCall((mirror, { errorCode }) => errorCode && mirror.onRingRefused())
    ),
    CallKeep.addEventListener(
      'didReceiveStartCallAction',
      toCall(mirror => mirror.onStarted())
    ),
    CallKeep.addEventListener(
      'answerCall',
      toCall(mirror => mirror.onAnswer())
    ),
    CallKeep.addEventListener(
      'endCall',
      toCall(mirror => mirror.onEnd())
    ),
    CallKeep.addEventListener(
      'didPerformSetMutedCallAction',
      toCall((mirror, { muted }) => mirror.onMute(muted))
    ),
    // Also when the user takes a mobile call, and when that call is over.
    CallKeep.addEventListener(
      'didToggleHoldCallAction',
      toCall((mirror, { hold }) => mirror.onHold(hold))
    ),
    CallKeep.addEventListener(
      'didPerformDTMFAction',
      toCall((mirror, { digits }) => mirror.onDigits(digits))
    ),
    CallKeep.addEventListener('didResetProvider', () =>
      mirrors.forEach(mirror => mirror.onEnd())
    )
  ];

  const show = ({ calls, isVisible, notifyCalls }) => {
    for (const [uuid, mirror] of mirrors) {
      if (calls.some(call => call.uuid === uuid)) continue;
      mirrors.delete(uuid);
      mirror.end();
    }
    for (const call of calls) {
      if (!mirrors.has(call.uuid)) {
        mirrors.set(call.uuid, createCallKitCall(call, actions));
      }
      mirrors.get(call.uuid).show(call, isVisible || notifyCalls);
    }
  };

  return {
    show,
    close: () => {
      show({ calls: [] });
      subscriptions.forEach(subscription => subscription.remove());
    }
  };
};
