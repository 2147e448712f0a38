import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';

const KEYCHAIN_RETRY_MS = 2000;
const REFETCH_EVERY_MS = 60_000;

/** Keeps the account registered on the PBX, with or without our server. */
export const wireLine = (session, { adapters }) => {
  const { callEngine, foreground, network } = adapters;
  const { account, credentials, directory } = session;
  let registeredWith = null;
  let retryTimer = null;

  const showStatus = ({ state, reason }) => {
    account.setState({ registrationState: state, registrationReason: reason });
    // The secret or the PBX's address may have changed on the server.
    if (reason) refetchSparingly();
  };

  const register = async () => {
    clearTimeout(retryTimer);
    const sip = await credentials.getSip().catch(() => null);
    if (!session.isOpen()) return;
    if (!sip) {
      retryTimer = setTimeout(register, KEYCHAIN_RETRY_MS);
      return;
    }
    await session.untilCallsEnd();
    if (session.isOpen()) adopt(sip);
  };

  const adopt = sip => {
    const { displayName, deviceId } = account.getState();
    if (!sip.secret || !sip.username) {
      // The extension that we had may be someone else's now.
      if (registeredWith) callEngine.unregister();
      registeredWith = null;
      showStatus({ state: 'failed', reason: 'no_secret' });
    } else if (!isEqual(sip, registeredWith)) {
      registeredWith = sip;
      callEngine.register({ ...sip, displayName, deviceId });
    }
  };

  const refetch = () => credentials.refresh().then(register, register);
  const refetchSparingly = throttle(refetch, REFETCH_EVERY_MS);

  session.onClose(
    callEngine.on('registration', showStatus),
    // Once after the start, and whenever our own entry changes.
    directory.subscribe(
      ({ find }) => find(account.getState().id)?.updatedAt,
      refetch
    ),
    network.subscribe((isConnected, hasNetworkChanged) =>
      callEngine.checkConnection({ hasNetworkChanged })
    ),
    foreground.subscribe(isActive => isActive && callEngine.checkConnection()),
    refetchSparingly.cancel,
    () => clearTimeout(retryTimer),
    callEngine.unregister
  );
  register();
};
