import { Command } from 'commander';

import { addAccountCommands } from './accountCommands.js';
import { addImportCommand } from './importCommand.js';
import { addLifecycleCommands } from './lifecycleCommands.js';
import { openDatabase } from '../db/connect.js';

const COMMAND_GROUPS = [
  addAccountCommands,
  addImportCommand,
  addLifecycleCommands
];

/** Settings are read late, so that `--help` works without them. */
export const runAdmin = async readConfig => {
  const withServices =
    action =>
    async (...args) => {
      const config = await readConfig();
      const db = await openDatabase(config.databaseUrl);
      try {
        await action({ db, config }, ...args);
      } finally {
        await db.$client.end();
      }
    };

  const program = new Command('npm run admin --').description(
    "Manage Jarang's accounts and directory."
  );
  for (const addCommands of COMMAND_GROUPS) addCommands(program, withServices);
  await program.parseAsync();
};
