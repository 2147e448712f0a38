import path from 'node:path';
import { createInterface } from 'node:readline';

import { printLines } from './terminal.js';

const SKIPPED_ROWS_EXIT_CODE = 2;

const collect = (value, earlier = []) => [...earlier, value];

const askToRemove = async ({ removed, headcount }) => {
  console.error(
    `--prune would remove ${removed.length} of ${headcount} people. Go on? (yes/no)`
  );
  const answers = createInterface({ input: process.stdin });
  const { value = '' } = await answers[Symbol.asyncIterator]().next();
  answers.close();
  return /^y(es)?$/i.test(value.trim());
};

const runImport = async (services, file, options) => {
  // Loaded here, so that the other commands start without the parsers.
  const { importFile } = await import('../import/importFile.js');
  const { problemLines, resultLines } = await import('../import/report.js');
  // npm runs a script in the project's root, wherever it was typed.
  const fullPath = path.resolve(process.env.INIT_CWD ?? '', file);
  // Typed without the "--" after "admin", the option goes to npm instead of us.
  const dryRun = options.dryRun || process.env.npm_config_dry_run === 'true';
  const plan = await importFile(services, fullPath, {
    ...options,
    dryRun,
    confirmRemoval: options.yes ? () => true : askToRemove,
    onProgress: step => console.log(`${step}…`)
  });
  printLines(problemLines(plan), console.error);
  printLines(resultLines(plan, { dryRun }));
  if (plan.skipped.length > 0) process.exitCode = SKIPPED_ROWS_EXIT_CODE;
};

export const addImportCommand = (program, withServices) =>
  program
    .command('import <file>')
    .description('load a staff list or a PBX export, as CSV or XLSX')
    .option('--dry-run', 'list the changes and save nothing')
    .option('--prune', 'remove the people who are not in the file')
    .option('--yes', 'let --prune remove over a fifth without asking')
    .option('--encoding <name>', "a CSV file's encoding", 'utf-8')
    .option('--column <field=header>', 'read a field from a column', collect)
    .option('--sheet <name>', 'read this sheet of a workbook', collect)
    .action(withServices(runImport));
