import { numberFault } from '@jarang/shared/numbers.js';
import { Subscriber } from 'sip.js/lib/api/subscriber.js';
import { SubscriptionState } from 'sip.js/lib/api/subscription-state.js';

import { readAddress } from './addresses.js';

const EVENT = 'message-summary';

/** Reads an RFC 3842 body, or gives null for any other. */
const readSummary = (body, extension) => {
  const field = name =>
    new RegExp(`^${name}[ \\t]*:(.*)`, 'im').exec(body)?.[1].trim();
  const waiting = field('Messages-Waiting');
  if (!waiting) return null;
  const isWaiting = /^yes/i.test(waiting);
  const { user } = readAddress(field('Message-Account') ?? '');
  return {
    isWaiting,
    newCount: (isWaiting && parseInt(field('Voice-Message'), 10)) || 0,
    // Most PBXs lead a call to one's own extension to its mailbox.
    mailbox: numberFault(user) ? extension : user
  };
};

/** Follows the mailbox by subscription, and by the NOTIFY that comes unasked. */
export const createVoicemail = ({ userAgent, report }) => {
  const { uri } = userAgent.configuration;
  let subscriber = null;
  let isStale = false;

  const onNotify = notification => {
    const { request } = notification;
    if (request.parseHeader('event')?.event !== EVENT) {
      return notification.reject({ statusCode: 489 });
    }
    notification.accept();
    const summary = readSummary(request.body, uri.user);
    if (summary) report(summary);
  };

  return {
    onNotify,
    /** The PBX may have lost the subscription, or its way to us. */
    forget: () => {
      isStale = true;
    },
    subscribe: () => {
      const hasEnded = subscriber?.state === SubscriptionState.Terminated;
      if (subscriber && !hasEnded && !isStale) return;
      isStale = false;
      subscriber?.dispose().catch(() => {});
      subscriber = new Subscriber(userAgent, uri, EVENT, {
        extraHeaders: ['Accept: application/simple-message-summary'],
        delegate: { onNotify }
      });
      subscriber.subscribe();
    }
  };
};
