import { createTranslator } from './locales';
import { parseServerAddress, serverUrlFor } from './rules/serverAddress';
import { openAccountStorage } from './services/accountStorage';
import { checkCallEngine } from './services/callEngine';
import { logIn, savedAccount, saveLogin } from './services/login';
import { openStorageFormat } from './services/storageFormat';
import { isWipeUnfinished, wipe } from './services/wipe';
import { openSession } from './session';
import { createAccess } from './store/access';
import { createDestination } from './store/destination';
import { createLock } from './store/lock';
import { createNotices } from './store/notices';
import { createPreferences } from './store/preferences';

/** What lives as long as the app. It needs no screen, so a call can ring first. */
export const createRuntime = adapters => {
  checkCallEngine(adapters.callEngine);
  const access = createAccess();
  const preferences = createPreferences(adapters);
  const storage = openAccountStorage(adapters.storage);
  const i18n = createTranslator(preferences.getState().language);
  preferences.subscribe(
    state => state.language,
    language => i18n.changeLanguage(language)
  );

  const enter = account =>
    access.setState({
      phase: 'signedIn',
      session: openSession(runtime, account)
    });

  const restore = async () => {
    await adapters.claimInstance(() =>
      access.setState({ phase: 'openElsewhere' })
    );
    // The iOS keychain outlives an uninstall, so a first run wipes too.
    await openStorageFormat(adapters.storage, () => wipe(adapters));
    if (await isWipeUnfinished(adapters)) await wipe(adapters);
    await preferences.persist.rehydrate();
    const account = await savedAccount(storage);
    if (account) enter(account);
    else access.setState({ phase: 'signedOut' });
  };

  const runtime = {
    access,
    adapters,
    destination: createDestination(),
    i18n,
    lock: createLock(),
    notices: createNotices(),
    preferences,

    start: () =>
      restore().catch(error => {
        console.error(error);
        access.setState({ phase: 'broken' });
      }),

    signIn: async ({ address, username, password }) => {
      const login = await logIn(adapters, {
        ...parseServerAddress(address),
        serverUrl: serverUrlFor(address),
        username,
        password
      });
      await saveLogin({ secrets: adapters.secrets, storage }, login);
      enter(login.account);
    },

    signOut: async () => {
      const { session } = access.getState();
      if (!session) return;
      access.setState({ phase: 'starting', session: null });
      await wipe(adapters, () => session.close({ endToken: true }));
      access.setState({ phase: 'signedOut' });
    }
  };
  return runtime;
};
