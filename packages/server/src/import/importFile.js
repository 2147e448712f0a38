import { Refusal } from '@jarang/shared/errors.js';
import { TransactionRollbackError } from 'drizzle-orm';

import { planImport } from './plan.js';
import { selectEveryone, writeChanges } from './queries.js';
import { readTables } from './readTables.js';
import { readRows } from './rows.js';
import { isPbxExport } from './table.js';
import { changeDirectory } from '../directory/queries.js';

const refuse = message => new Refusal('invalid_request', message);

/** Plans under the directory's lock, and saves the plan if `maySave` it. */
const planAndSave = async (db, makePlan, maySave, onProgress) => {
  let plan;
  try {
    await changeDirectory(db, async (tx, stamp) => {
      plan = makePlan(await selectEveryone(tx));
      const changes = [...plan.added, ...plan.changed, ...plan.removed];
      if (changes.length === 0 || !maySave(plan)) tx.rollback();
      await writeChanges(tx, stamp, changes, onProgress);
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return plan;
};

const removesMany = ({ removed, headcount }) => removed.length > headcount / 5;

/** The question is asked between two transactions, so it holds up nobody. */
const saveWithConsent = async (attempt, confirmRemoval) => {
  const first = await attempt(plan => !removesMany(plan));
  if (!removesMany(first)) return first;
  if (!(await confirmRemoval(first))) {
    throw refuse(
      'Nothing was imported. Answer "yes", or add --yes, to remove that many.'
    );
  }
  const isAgreed = plan => plan.removed.length <= first.removed.length;
  const second = await attempt(isAgreed);
  if (isAgreed(second)) return second;
  throw refuse('Nothing was imported: the directory has changed meanwhile.');
};

/** Imports a staff list or a PBX's export in one transaction. Gives the plan. */
export const importFile = async ({ db, config }, file, options = {}) => {
  const { dryRun, prune, confirmRemoval, onProgress = () => {} } = options;
  await onProgress('Reading the file');
  const tables = await readTables(file, options);
  const isFromPbx = tables.some(isPbxExport);
  if (isFromPbx && (prune || !tables.every(isPbxExport))) {
    throw refuse(
      "A PBX's export sets only SIP secrets. Import it alone, without --prune."
    );
  }

  await onProgress('Checking the rows');
  const { country } = config.dialPlan;
  const rows = tables.flatMap(table =>
    readRows(table, { country, namesSheet: tables.length > 1 })
  );
  const { secretKey } = config;
  const makePlan = stored =>
    planImport(rows, stored, { isFromPbx, prune, secretKey });
  const attempt = maySave => planAndSave(db, makePlan, maySave, onProgress);

  await onProgress(`Comparing ${rows.length} rows with the directory`);
  const plan = await (dryRun
    ? attempt(() => false)
    : saveWithConsent(attempt, confirmRemoval));
  return { ...plan, tables, isFromPbx };
};
