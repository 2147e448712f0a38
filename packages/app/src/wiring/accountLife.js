import { Refusal } from '@jarang/shared/errors.js';

import { WRONG_PINS_TO_WIPE } from '../rules/pinPolicy';
import { parseServerAddress, serverUrlFor } from '../rules/serverAddress';
import { openAccountStorage } from '../services/accountStorage';
import {
  logIn,
  logOut,
  saveAccount,
  savedAccount,
  saveLogin
} from '../services/login';
import { isWipeUnfinished, wipe } from '../services/wipe';
import { openSession } from '../session';

const FIRST_RUN_KEY = 'firstRun';

// An id alone would let any server that repeats it open sealed data.
const isSameUser = (one, other) =>
  one.id === other.id && one.serverUrl === other.serverUrl;

const isRevoked = error => error.code === 'device_revoked';

/** An account's life on this device: signed in, sealed, wiped. */
export const wireAccountLife = runtime => {
  const { access, adapters, destination, lock, preferences } = runtime;
  const { secrets } = adapters;
  const storage = openAccountStorage(adapters.storage);

  let isLeaving = false;

  access.subscribe(
    state => state.isFirstRun,
    isFirstRun => isFirstRun || storage.remove(FIRST_RUN_KEY)
  );

  const enter = (account, isFirstRun) => {
    const session = openSession(runtime, account, onShutOut);
    access.setState({ phase: 'signedIn', session, sealed: null, isFirstRun });
  };

  /** Runs `leave(session)`, which gives the sealed account if one stays. */
  const leaving = leave => async () => {
    if (isLeaving) return;
    isLeaving = true;
    const { session } = access.getState();
    if (session) access.setState({ phase: 'starting', session: null });
    destination.getState().arrive();
    await leave(session).then(
      (sealed = null) => access.setState({ phase: 'signedOut', sealed }),
      runtime.breakDown
    );
    isLeaving = false;
  };

  const wipeAccount = async session => {
    await wipe(adapters, () => session?.close({ endToken: true }));
    await lock.getState().load();
    preferences.getState().resetPersonalChoices();
  };
  const signOut = leaving(wipeAccount);

  // The dead token stays, so that the server can still say "revoked".
  const seal = sealedBy =>
    leaving(async session => {
      await session.close();
      const sealed = { ...(await savedAccount(storage)), sealedBy };
      await saveAccount(storage, sealed);
      await Promise.all(['password', 'sip'].map(secrets.remove));
      await adapters.alerts.dismissAll();
      return sealed;
    })();

  const onShutOut = async (refusal, session) => {
    if (refusal.code === 'wrong_credentials') await session.untilCallsEnd();
    if (!session.isOpen()) return;
    return isRevoked(refusal) ? signOut() : seal(refusal.code);
  };

  const signIn = async (form, { replaceSealed = false } = {}) => {
    if (replaceSealed) await signOut();
    const { sealed } = access.getState();
    const login = await logIn(adapters, {
      ...form,
      ...parseServerAddress(form.address),
      serverUrl: serverUrlFor(form.address),
      deviceId: sealed?.deviceId ?? adapters.newId()
    }).catch(error => {
      if (replaceSealed || !isRevoked(error)) throw error;
    });
    if (!login) return signIn(form, { replaceSealed: true });

    if (sealed && !isSameUser(sealed, login.account)) {
      logOut(adapters, login.account, login.secrets.token).catch(() => {});
      throw new Refusal('other_account');
    }
    if (!sealed) await storage.set(FIRST_RUN_KEY, true);
    await saveLogin({ secrets, storage }, login);
    await lock.getState().admit();
    enter(login.account, !sealed);
  };

  const resume = async () => {
    const [account, isFirstRun, wasWiping] = await Promise.all([
      savedAccount(storage),
      storage.get(FIRST_RUN_KEY),
      isWipeUnfinished(adapters),
      lock.getState().load()
    ]);
    const mustWipe =
      wasWiping || lock.getState().failedPinCount >= WRONG_PINS_TO_WIPE;
    if (mustWipe) await wipeAccount();
    if (mustWipe || !account) return access.setState({ phase: 'signedOut' });
    if (!account.sealedBy) return enter(account, Boolean(isFirstRun));

    access.setState({ phase: 'signedOut', sealed: account });
    logOut(adapters, account, secrets.get('token')).catch(
      error => isRevoked(error) && signOut()
    );
  };

  return { resume, signIn, signOut };
};
