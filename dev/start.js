import { exitWithOneLine } from '@jarang/server/src/exit.js';
import { startServer } from '@jarang/server/src/server.js';
import { Refusal } from '@jarang/shared/errors.js';
import { once } from 'node:events';
import net from 'node:net';

import { startBundler } from './bundler.js';
import { startColleague } from './colleague/index.js';
import { startPbx } from './pbx/index.js';
import { reportCallsTo } from './pbx/reporter.js';
import { provisionExtensions } from './pbx/secrets.js';
import { PORTS } from './ports.js';
import { ECHO_EXTENSION, sampleLogins } from './sample/people.js';
import { seedSampleOrganisation } from './sample/seed.js';
import { printingSenders } from './senders.js';
import { prepareDevConfig } from './settings.js';

const SERVER_URL = `http://127.0.0.1:${PORTS.server}`;
const PROVISION_EVERY_MS = 3000;

const requireFreePort = async port => {
  const probe = net.createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Refusal(
      'cannot_listen',
      `Port ${port} is taken. Stop the program that uses it (lsof -i :${port}) and try again.`
    );
  });
  await once(probe.close(), 'close');
};

const printWelcome = () => {
  const logins = sampleLogins
    .filter(login => login.extension !== ECHO_EXTENSION)
    .map(
      it =>
        `  ${it.username.padEnd(10)}${it.password.padEnd(17)}${it.extension}`
    );
  console.log(`
Jarang is at http://localhost:${PORTS.app}

  Username  Password         Extension
${logins.join('\n')}

Dial ${ECHO_EXTENSION} to hear your own voice. Ctrl-C stops everything.
`);
};

const start = async () => {
  await Promise.all(Object.values(PORTS).map(requireFreePort));
  const { services } = await startServer({
    config: await prepareDevConfig(),
    ...printingSenders
  });
  await seedSampleOrganisation(services);

  // Read again and again, so that accounts from dev:admin can call too.
  let secrets = new Map();
  const provision = async () => {
    secrets = await provisionExtensions(services).catch(() => secrets);
    setTimeout(provision, PROVISION_EVERY_MS);
  };
  await provision();
  await startPbx({
    port: PORTS.pbx,
    secretOf: number => secrets.get(number),
    reportCall: reportCallsTo(() => SERVER_URL, services.config.gatewaySecret)
  });

  await startColleague(
    SERVER_URL,
    sampleLogins.find(login => login.extension === ECHO_EXTENSION)
  );
  await startBundler(code => process.exit(code ?? 0));
  printWelcome();
};

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(0));
}
await start().catch(exitWithOneLine);
