import { createTranslator } from './locales';
import { checkCallEngine } from './services/callEngine';
import { withPatience } from './services/patientSecrets';
import { openStorageFormat } from './services/storageFormat';
import { wipe } from './services/wipe';
import { createAccess } from './store/access';
import { createDestination } from './store/destination';
import { createLock } from './store/lock';
import { createNotices } from './store/notices';
import { createPreferences } from './store/preferences';
import { wireAccountLife } from './wiring/accountLife';
import { wireArrivals } from './wiring/arrivals';
import { wireAutoLock } from './wiring/autoLock';
import { wireSignInCodes } from './wiring/signInCodes';

/** What lives as long as the app. It needs no screen, so a call can ring first. */
export const createRuntime = handedIn => {
  checkCallEngine(handedIn.callEngine);
  const adapters = { ...handedIn, secrets: withPatience(handedIn.secrets) };
  const access = createAccess();
  const preferences = createPreferences(adapters);
  const i18n = createTranslator(preferences.getState().language);
  preferences.subscribe(
    state => state.language,
    language => i18n.changeLanguage(language)
  );

  const takeOver = async () => {
    await adapters.claimInstance(() => {
      access.setState({ phase: 'openElsewhere' });
      preferences.persist.rehydrate();
      adapters.links.passOn();
    });
    wireAutoLock(runtime);
    wireArrivals(runtime);
  };
  let takingOver = null;

  const restore = async () => {
    await (takingOver ??= takeOver());
    // The iOS keychain outlives an uninstall, so a first run wipes too.
    await openStorageFormat(adapters.storage, () => wipe(adapters));
    await preferences.persist.rehydrate();
    await runtime.resume();
  };

  const runtime = {
    access,
    adapters,
    destination: createDestination(),
    i18n,
    lock: createLock({ ...adapters, onTriesSpent: () => runtime.signOut() }),
    notices: createNotices(),
    preferences,
    start: () => restore().catch(runtime.breakDown),
    breakDown: error => {
      console.error(error);
      access.setState({ phase: 'broken' });
    }
  };
  return Object.assign(
    runtime,
    wireAccountLife(runtime),
    wireSignInCodes(runtime)
  );
};
