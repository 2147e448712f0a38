import { createRuntime } from '@jarang/app/src/runtime';

import { LOGIN, scriptAccount } from './account.js';
import { scriptArrivals } from './arrivals.js';
import { createScriptedExchange } from './callEngine.js';
import { scriptContacts } from './contacts.js';
import { createScriptedDevice } from './device.js';
import { scriptDirectory } from './directory.js';
import { scriptMessages } from './messages.js';
import { people, secretOf, sipDetailsOf } from './people.js';
import { scriptPresence } from './presence.js';
import { scriptRecordings } from './recordings.js';
import { createScriptedServer } from './server.js';
import { scriptTelephony } from './telephony.js';

// Each adds its subject's adapters and server answers to the world.
const SCRIPTS = [
  scriptAccount,
  scriptArrivals,
  scriptDirectory,
  scriptContacts,
  scriptRecordings,
  scriptMessages,
  scriptPresence,
  scriptTelephony
];

const lineSettled = account =>
  new Promise(resolve =>
    account.subscribe(
      state => state.registrationState,
      state => state !== 'connecting' && resolve(),
      { fireImmediately: true }
    )
  );

/** Aziz's phone, his server and his colleagues' phones, all in memory. */
export const createScriptedWorld = adapters => {
  const exchange = createScriptedExchange({ secretOf });
  const server = createScriptedServer();
  const phoneOf = person => {
    const engine = exchange.createEngine();
    engine.register(sipDetailsOf(person));
    return engine;
  };

  const world = {
    exchange,
    server,
    phones: { dilnoza: phoneOf(people.dilnoza), olga: phoneOf(people.olga) },
    adapters: {
      ...createScriptedDevice(),
      ...server.adapters,
      callEngine: exchange.createEngine()
    },

    /** Starts the real runtime on these adapters. */
    launch: async ({ signIn = true } = {}) => {
      const runtime = createRuntime(world.adapters);
      await runtime.start();
      if (signIn) {
        const address = world.adapters.defaultServerAddress;
        await runtime.signIn({ address, ...LOGIN });
        runtime.access.getState().endFirstRun();
      }
      const { session } = runtime.access.getState();
      if (signIn) await lineSettled(session.account);
      return { runtime, session };
    }
  };
  for (const script of SCRIPTS) script(world);
  Object.assign(world.adapters, adapters);
  return world;
};
