import { openAccountStorage } from './services/accountStorage';
import { openCredentials } from './services/credentials';
import { logOut } from './services/login';
import { createAccount } from './store/account';
import { FEATURES } from './wiring';

const FAREWELL_LIMIT_MS = 1500;

/** Waits for goodbyes to servers, but not for a dead network. */
const waitBriefly = promises =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, FAREWELL_LIMIT_MS);
    Promise.allSettled(promises).then(() => resolve(clearTimeout(timer)));
  });

const until = (store, isMet) =>
  new Promise(resolve => {
    const check = state => isMet(state) && resolve(unsubscribe());
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });

/** Everything that lives while one account is signed in. */
export const openSession = (runtime, savedAccount, onShutOut) => {
  const { adapters } = runtime;
  const storage = openAccountStorage(adapters.storage);
  const account = createAccount(savedAccount);
  const credentials = openCredentials({
    adapters,
    storage,
    account: savedAccount,
    fetchAccount: () => session.api.get('/account'),
    onChange: changed => account.setState(changed),
    onShutOut: refusal => onShutOut(refusal, session)
  });
  const server = {
    baseUrl: savedAccount.serverUrl,
    getToken: credentials.getToken,
    onDenied: credentials.renew
  };
  const closers = [];
  let isOpen = true;

  const session = {
    account,
    credentials,
    storage,
    api: adapters.createApi(server),
    realtime: adapters.createRealtime(server),
    isOpen: () => isOpen,
    untilCallsEnd: () =>
      until(session.calls, ({ calls }) => calls.length === 0),
    onClose: (...steps) => closers.push(...steps),

    close: async ({ endToken = false } = {}) => {
      isOpen = false;
      await Promise.all([storage.close(), credentials.close()]);
      await waitBriefly([
        ...closers.splice(0).map(async step => step()),
        endToken && logOut(adapters, savedAccount, credentials.getToken())
      ]);
    }
  };
  for (const wire of FEATURES) Object.assign(session, wire(session, runtime));
  return session;
};
