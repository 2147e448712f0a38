import escape from 'lodash/escape';

/** A lasting notification, in the channel of the same id. */
export const callNotification = ({ id, call, title, body, android }) => ({
  id,
  // The library reads both as HTML, and callers choose their own names.
  title: escape(title),
  body: escape(body),
  data: call ? { callId: call.id } : {},
  android: {
    channelId: id,
    smallIcon: 'notification_icon',
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    ...android
  }
});
