import isEqual from 'lodash/isEqual';

const KEYCHAIN_RETRY_MS = 2000;
const MISSING_SECRET_RETRY_MS = 300_000;

/** Keeps the account registered on the PBX, with or without our server. */
export const wireLine = (session, { adapters }) => {
  const { callEngine, foreground, network } = adapters;
  const { account, credentials } = session;
  let registeredWith = null;
  let retryTimer = null;

  const showStatus = ({ state, reason }) =>
    account.setState({ registrationState: state, registrationReason: reason });

  const retryLater = (step, wait) => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(step, wait);
  };

  const register = async () => {
    const sip = await credentials.getSip().catch(() => null);
    if (!session.isOpen()) return;
    // The keychain can refuse for a moment as the phone wakes.
    if (!sip) return retryLater(register, KEYCHAIN_RETRY_MS);
    if (!sip.secret) {
      const isNews = account.getState().registrationReason !== 'no_secret';
      showStatus({ state: 'failed', reason: 'no_secret' });
      return retryLater(fetchSecret, isNews ? 0 : MISSING_SECRET_RETRY_MS);
    }
    if (isEqual(sip, registeredWith)) return;
    registeredWith = sip;
    const { displayName, deviceId } = account.getState();
    callEngine.register({ ...sip, displayName, deviceId });
  };

  const fetchSecret = () => credentials.renew().then(register, register);

  const checkIf = isUsable => isUsable && callEngine.checkConnection();

  session.onClose(
    callEngine.on('registration', status => {
      showStatus(status);
      if (status.reason === 'secret_rejected') fetchSecret();
    }),
    network.subscribe(() => callEngine.checkConnection()),
    foreground.subscribe(checkIf),
    () => clearTimeout(retryTimer),
    callEngine.unregister
  );
  register();
};
