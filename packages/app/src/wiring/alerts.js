import throttle from 'lodash/throttle';

import { createAlertPermission } from '../store/alertPermission';
import { createMissedCalls } from '../store/missedCalls';

const BURST_MS = 1000;
const RINGING_ID = 'ringing';
const TOGGLES = { calls: 'notifyCalls', messages: 'notifyMessages' };

const missedAlertId = recordId => `missed-${recordId}`;

const wirePermission = (session, { access, adapters }) => {
  const alertPermission = createAlertPermission(adapters.alerts);
  const { ask, check } = alertPermission.getState();
  check();
  session.onClose(
    adapters.foreground.subscribe(isActive => isActive && check()),
    access.subscribe(
      state => state.isFirstRun,
      isFirstRun => isFirstRun || ask()
    )
  );
  return alertPermission;
};

const wireMessageAlerts = (
  session,
  { adapters, i18n, lock, preferences },
  show
) => {
  const newestByThread = new Map();
  const describe = ({ threadId, senderId, recipientIds, body }) => ({
    id: threadId,
    title:
      session.directory.getState().find(senderId)?.fullName ??
      i18n.t('common.product'),
    body: lock.getState().pinEnabled ? i18n.t('alerts.newMessage') : body,
    destination: {
      tab: 'Messages',
      params: {
        recipientIds: [senderId, ...recipientIds].filter(
          id => id !== session.account.getState().id
        )
      }
    }
  });

  // Catching up can bring hundreds at once, and a thread needs one alert.
  const flush = throttle(() => {
    newestByThread.forEach(message => show('messages', describe(message)));
    newestByThread.clear();
  }, BURST_MS);

  session.onClose(
    flush.cancel,
    session.mailbox.subscribe(
      state => state.viewedId,
      threadId => threadId && adapters.alerts.dismiss(threadId)
    ),
    session.onMessageArrived(message => {
      if (!preferences.getState().notifyMessages) return;
      newestByThread.set(message.threadId, message);
      flush();
    })
  );
};

/** Alerts for missed calls and messages, and for ringing in a hidden tab. */
export const wireAlerts = (session, runtime) => {
  const { adapters, i18n, preferences } = runtime;
  const { alerts, foreground } = adapters;

  const show = (subject, alert) => {
    const choices = preferences.getState();
    if (!session.isOpen() || !choices[TOGGLES[subject]]) return;
    const isSilent = choices.doNotDisturb;
    const id = isSilent ? 'silent' : subject;
    const channel = {
      id: `alerts-${id}`,
      name: i18n.t(`alerts.channels.${id}`)
    };
    // The app itself still shows what a refused alert would have told.
    return alerts.show({ ...alert, channel, isSilent }).catch(() => {});
  };

  const showCall = (call, alert) =>
    show('calls', {
      ...alert,
      body:
        session.nameCaller(call) ||
        call.remoteNumber ||
        i18n.t('calls.unknownCaller')
    });

  const missedCalls = createMissedCalls({
    storage: session.storage,
    onSeen: id => alerts.dismiss(missedAlertId(id))
  });
  missedCalls.getState().load();

  const alertIfMissed = async record => {
    if (record.status !== 'missed') return;
    // The alert comes first, since History may be in view and withdraw it.
    await showCall(record, {
      id: missedAlertId(record.id),
      title: i18n.t('alerts.missedCall'),
      destination: { tab: 'History' }
    });
    missedCalls.getState().add(record.id);
  };

  const announceRinging = call => {
    if (!alerts.announcesRinging) return;
    if (!call) return alerts.dismiss(RINGING_ID);
    if (foreground.isActive()) return;
    const title = i18n.t('calls.states.incoming');
    showCall(call, { id: RINGING_ID, title, destination: {} });
  };

  wireMessageAlerts(session, runtime, show);
  session.onClose(
    session.onCallEnded(({ record }) => alertIfMissed(record)),
    session.calls.subscribe(
      state => state.calls.find(call => call.state === 'incoming'),
      announceRinging
    )
  );
  return {
    alertIfMissed,
    missedCalls,
    alertPermission: wirePermission(session, runtime)
  };
};
