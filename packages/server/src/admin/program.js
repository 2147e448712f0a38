import { Refusal } from '@jarang/shared/errors.js';
import { Command } from 'commander';

import { addAccountCommands } from './accountCommands.js';
import { addImportCommand } from './importCommand.js';
import { addLifecycleCommands } from './lifecycleCommands.js';
import { outliveReaders } from './terminal.js';
import { isDatabaseDown } from '../db/faults.js';
import { openCheckedDatabase } from '../startup.js';

const COMMAND_GROUPS = [
  addAccountCommands,
  addImportCommand,
  addLifecycleCommands
];

const connectionLost = () =>
  new Refusal(
    'database_unavailable',
    'The connection to PostgreSQL was lost. Run the command again.'
  );

const printAsOneLine = text => console.error(text.trim().replaceAll('\n', ' '));

/** Settings are read late, so that `--help` works without them. */
export const runAdmin = async readConfig => {
  const withServices =
    (action, checks) =>
    async (...args) => {
      const config = await readConfig();
      const db = await openCheckedDatabase(config, checks);
      try {
        await action({ db, config }, ...args);
      } catch (error) {
        throw isDatabaseDown(error) ? connectionLost() : error;
      } finally {
        await db.$client.end();
      }
    };

  const program = new Command('npm run admin --')
    .description("Manage Jarang's accounts and directory.")
    .configureOutput({ outputError: printAsOneLine });
  for (const addCommands of COMMAND_GROUPS) addCommands(program, withServices);
  outliveReaders();
  await program.parseAsync();
};
