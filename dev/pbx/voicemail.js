import {
  contactOf,
  headerOf,
  hostOf,
  ownRequest,
  responseTo,
  userOf
} from './sipText.js';

const MAILBOX = '*97';

/** Tells the phones that subscribe how many new messages they have (RFC 3842). */
export const createVoicemail = send => {
  const counts = new Map();
  const subscriptions = new Map();
  let sequence = 0;

  const notify = ({ extension, contact, dialog, seconds }) => {
    const count = counts.get(extension) ?? 0;
    const headers = {
      ...dialog,
      CSeq: `${++sequence} NOTIFY`,
      Event: 'message-summary',
      'Subscription-State': seconds ? 'active' : 'terminated',
      'Content-Type': 'application/simple-message-summary'
    };
    const body = [
      `Messages-Waiting: ${count > 0 ? 'yes' : 'no'}`,
      `Message-Account: sip:${MAILBOX}@pbx.invalid`,
      `Voice-Message: ${count}/0 (0/0)\r\n`
    ].join('\r\n');
    send(hostOf(contact), ownRequest('NOTIFY', contact, headers, body));
  };

  return {
    subscribe: request => {
      const seconds = Number(headerOf(request, 'Expires'));
      const contact = contactOf(request);
      const accepted = responseTo(request, 200, 'OK', [
        ['Expires', seconds],
        ['Contact', '<sip:pbx@pbx.invalid>']
      ]);
      const dialog = {
        From: headerOf(accepted, 'To'),
        To: headerOf(request, 'From'),
        'Call-ID': headerOf(request, 'Call-ID')
      };
      const subscription = {
        extension: userOf(dialog.To),
        contact,
        dialog,
        seconds
      };
      if (seconds) subscriptions.set(contact, subscription);
      send(hostOf(contact), accepted);
      notify(subscription);
    },

    set: (extension, newCount) => {
      counts.set(extension, newCount);
      [...subscriptions.values()]
        .filter(subscription => subscription.extension === extension)
        .forEach(notify);
    }
  };
};
