import countBy from 'lodash/countBy.js';

import { describe } from './identity.js';

const PRIVATE_FIELDS = {
  sealedSipSecret: 'SIP secret',
  recoveryMobile: 'recovery mobile'
};

const nameOf = field => PRIVATE_FIELDS[field] ?? field;

const describeColumns = ({ header, columns }) => {
  const used = Object.values(columns).flat();
  const quote = index => `"${header[index].trim()}"`;
  const read = Object.entries(columns).map(
    ([field, indexes]) => `${field}=${indexes.map(quote).join('+')}`
  );
  const ignored = [...header.keys()].filter(
    index => header[index].trim() && !used.includes(index)
  );
  return [
    `Columns read: ${read.join(', ')}`,
    ignored.length > 0 && `Columns ignored: ${ignored.map(quote).join(', ')}`
  ].filter(Boolean);
};

const describeChange = ({ before, after, fields }) => {
  const details = fields.map(
    field =>
      PRIVATE_FIELDS[field] ??
      `${field} "${before[field] ?? ''}" → "${after[field] ?? ''}"`
  );
  return `~ ${describe(before)}: ${details.join(', ')}`;
};

const listChanges = ({ added, changed, removed }) => [
  ...added.map(({ after }) => `+ ${describe(after)}`),
  ...changed.map(describeChange),
  ...removed.map(({ before }) => `- ${describe(before)}`)
];

const summarise = ({ added, changed, removed, unchangedCount, skipped }) => {
  const fieldCounts = Object.entries(
    countBy(changed.flatMap(({ fields }) => fields.map(nameOf)))
  ).map(entry => entry.join(' '));
  const accountCount = added.filter(({ after }) => after.username).length;
  return [
    `${added.length} added${added.length > 0 ? ` (${accountCount} with an account)` : ''}`,
    `${changed.length} changed${changed.length > 0 ? ` (${fieldCounts.join(', ')})` : ''}`,
    `${removed.length} removed`,
    `${unchangedCount} unchanged`,
    `${skipped.length} skipped.`
  ].join(', ');
};

/** What needs the administrator's attention, a line each. */
export const problemLines = ({ warned, skipped }) => [
  ...warned.flatMap(({ place, warnings }) =>
    warnings.map(warning => `${place}: warning: ${warning}`)
  ),
  ...skipped.map(({ place, fault }) => `${place}: skipped: ${fault}`)
];

export const resultLines = (plan, { dryRun }) => [
  ...(plan.isFromPbx
    ? ["This is a PBX's export, so only SIP secrets are read."]
    : plan.tables.flatMap(describeColumns)),
  ...(dryRun
    ? [...listChanges(plan), `Dry run, nothing saved: ${summarise(plan)}`]
    : [summarise(plan)])
];
