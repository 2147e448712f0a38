import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Without a handler, an alert raised in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: !request.content.data?.isSilent,
    shouldSetBadge: false
  })
});

const describePermission = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
};

// On Android the channel decides on sound, so silent alerts have their own.
const channelTrigger = async ({ channel, isSilent }) => {
  if (Platform.OS !== 'android') return null;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(channel.id, {
    name: channel.name,
    importance: isSilent ? LOW : HIGH
  });
  return { channelId: channel.id };
};

/** Local alerts only. Asking for a push token would bring a vendor in. */
export const alerts = {
  // CallKit and Android's full-screen ring do that.
  announcesRinging: false,
  permission: () =>
    Notifications.getPermissionsAsync().then(describePermission),
  requestPermission: () =>
    Notifications.requestPermissionsAsync().then(describePermission),
  openSettings: () => Linking.openSettings(),

  /** An alert replaces an earlier one with its `id`. */
  show: async alert =>
    Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        body: alert.body,
        sound: !alert.isSilent,
        data: { destination: alert.destination, isSilent: alert.isSilent }
      },
      trigger: await channelTrigger(alert)
    }),
  dismiss: id => Notifications.dismissNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onOpen: listener => {
    const open = response => {
      const destination =
        response?.notification.request.content.data?.destination;
      if (!destination) return;
      Notifications.clearLastNotificationResponse();
      listener(destination);
    };
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);
  }
};
