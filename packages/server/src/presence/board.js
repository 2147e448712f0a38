import { OFFLINE, PRESENCE_STATES } from '@jarang/shared/presence.js';

export const strongestOf = states =>
  PRESENCE_STATES.find(state => states.includes(state)) ?? OFFLINE;

/** Everyone's state, from what each server process reports of its own users. */
export const createBoard = onChange => {
  const reports = new Map();

  const stateOf = userId =>
    strongestOf([...reports.values()].map(report => report.get(userId)));

  /** `entries` are `[userId, state]`. */
  const update = (processId, entries) => {
    const report = reports.get(processId) ?? new Map();
    reports.set(processId, report);
    const changed = [];
    for (const [userId, state] of entries) {
      const before = stateOf(userId);
      if (state === OFFLINE) report.delete(userId);
      else report.set(userId, state);
      const after = stateOf(userId);
      if (after !== before) changed.push([userId, after]);
    }
    if (report.size === 0) reports.delete(processId);
    onChange(changed);
  };

  const entriesOf = processId => [...(reports.get(processId) ?? [])];

  const replace = (processId, entries) => {
    const left = entriesOf(processId).map(([userId]) => [userId, OFFLINE]);
    update(processId, new Map([...left, ...entries]));
  };

  return { stateOf, entriesOf, update, replace };
};
