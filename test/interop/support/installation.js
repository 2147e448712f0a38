import omit from 'lodash/omit.js';
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync
} from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createDatabase } from '../../../dev/database.js';
import { startProcess } from '../../support/processes.js';
import { createTestSettings } from '../../support/server.js';
import { scratchFolder } from '../../support/tones.js';

const inProject = name =>
  fileURLToPath(new URL(`../../../${name}`, import.meta.url));

// A folder of its own, so that the developer's .env is neither read nor touched.
const install = settings => {
  const folder = scratchFolder();
  copyFileSync(inProject('package.json'), `${folder}/package.json`);
  symlinkSync(inProject('packages'), `${folder}/packages`);
  const example = readFileSync(inProject('deploy/server/.env.example'), 'utf8');
  const own = Object.entries(settings).map(entry => entry.join('='));
  writeFileSync(`${folder}/.env`, [example, ...own].join('\n'));
  return folder;
};

/** Jarang as its administrator runs it: through npm, with a .env. */
export const createInstallation = async overrides => {
  const { settings, dropDatabase } = await createTestSettings({
    LOG_LEVEL: 'info',
    ...overrides
  });
  const cwd = install(settings);
  const env = omit(process.env, Object.keys(settings));
  const servers = [];
  const onDatabase = (program, ...args) =>
    execFileSync(program, [...args, settings.DATABASE_URL], { cwd });

  const admin = async (...args) => {
    const { code, stdout, stderr } = await startProcess(
      'npm',
      ['run', '--silent', 'admin', '--', ...args],
      { cwd, env }
    ).ended;
    if (code !== 0) throw new Error(stderr);
    return stdout;
  };

  return {
    url: `https://127.0.0.1:${settings.PORT}`,
    admin,
    importText: text => {
      writeFileSync(`${cwd}/list.csv`, text);
      return admin('import', 'list.csv');
    },
    start: async changes => {
      const server = startProcess('npm', ['start'], {
        cwd,
        env: { ...env, ...changes }
      });
      servers.push(server);
      const [, pid, port] = await server.waitFor(/"pid":(\d+).*"port":(\d+)/);
      return { ...server, nodePid: Number(pid), port };
    },
    backUp: () => onDatabase('pg_dump', '--no-owner', '--file=jarang.sql'),
    restore: async () => {
      await dropDatabase();
      await createDatabase(new URL(settings.DATABASE_URL).pathname.slice(1));
      onDatabase(
        'psql',
        '--single-transaction',
        '--set=ON_ERROR_STOP=1',
        '--file=jarang.sql'
      );
    },
    close: async () => {
      await Promise.all(servers.map(server => server.stop()));
      await dropDatabase();
      rmSync(cwd, { recursive: true });
    }
  };
};
