// An account's line on the PBX: its extension and that extension's SIP secret.
import { describe } from './identity.js';
import { openSecret, sealSecret } from '../accounts/sipSecrets.js';

// In a FreePBX file, this asks FreePBX to make a secret up.
const MAKE_ONE_UP = 'REGEN';

/** The extension that an enabled account registers, which no other may. */
const lineOf = employee =>
  (employee?.username && !employee.disabled && employee.extension) || null;

const holdersAmong = employees =>
  new Map(
    employees.filter(lineOf).map(employee => [employee.extension, employee])
  );

/**
 * Faults each row that would put a second account on an extension. All who
 * move let go first, so that colleagues can swap.
 */
export const settleExtensions = (rows, staying) => {
  const moves = rows.filter(row => lineOf(row.next) !== lineOf(row.employee));
  const moving = new Set(moves.map(row => row.employee));
  const holders = holdersAmong(staying.filter(other => !moving.has(other)));
  const granted = new Map();
  const refused = [];

  for (const row of moves.filter(({ next }) => lineOf(next))) {
    const { extension } = row.next;
    const holder = holders.get(extension) ?? granted.get(extension)?.next;
    if (holder) refused.push([row, holder]);
    else granted.set(extension, row);
  }
  // Whoever cannot move keeps their extension, and so blocks its next taker.
  for (const [row, holder] of refused) {
    row.fault = `extension ${row.next.extension} belongs to ${describe(holder)}`;
    const kept = lineOf(row.employee);
    if (granted.has(kept)) refused.push([granted.get(kept), row.employee]);
    granted.delete(kept);
  }
};

const holdsSecret = (key, sealed, secret) =>
  Boolean(sealed) && openSecret(key, sealed) === secret;

const takeSecret = ({ values: { sipSecret }, next, warnings }, key) => {
  if (sipSecret.toUpperCase() === MAKE_ONE_UP) {
    warnings.push(
      `${MAKE_ONE_UP} is a keyword, not the SIP secret of extension ${next.extension}; export it from the PBX again`
    );
  } else if (!holdsSecret(key, next.sealedSipSecret, sipSecret)) {
    next.sealedSipSecret = sealSecret(key, sipSecret);
  }
};

/**
 * A secret belongs to its extension, so it passes between colleagues who
 * change places. A leaver knows theirs, so that one passes to nobody.
 */
export const settleSecrets = (rows, key) => {
  const moves = rows.filter(
    ({ employee, next }) =>
      employee?.username && employee.extension !== next.extension
  );
  const before = holdersAmong(
    moves.filter(row => !row.next.disabled).map(row => row.employee)
  );
  for (const { employee, next, values, warnings } of moves) {
    next.sealedSipSecret = before.get(lineOf(next))?.sealedSipSecret ?? null;
    if (
      employee.sealedSipSecret &&
      !next.sealedSipSecret &&
      !values.sipSecret
    ) {
      warnings.push(
        `${next.username} leaves extension ${employee.extension} and its SIP secret; import the PBX's export again`
      );
    }
  }
  for (const row of rows) {
    if (row.values.sipSecret && row.next.username) takeSecret(row, key);
  }
};

/** A PBX's export sets the secret of each extension's account, and no more. */
export const applyPbxRows = (rows, stored, key) => {
  const holders = holdersAmong(stored);
  const secrets = new Map();
  for (const row of rows.filter(({ fault }) => !fault)) {
    const { extension, sipSecret } = row.values;
    if (!holders.has(extension)) {
      row.warnings.push(`no account has extension ${extension}`);
    } else if (!sipSecret) {
      row.warnings.push(`extension ${extension} has no SIP secret`);
    } else if (!secrets.has(extension)) {
      secrets.set(extension, sipSecret);
      row.employee = holders.get(extension);
      row.next = { ...row.employee };
      takeSecret(row, key);
    } else if (secrets.get(extension) !== sipSecret) {
      row.fault = `an earlier row has another secret for extension ${extension}`;
    }
  }
};
