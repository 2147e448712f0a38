import orderBy from 'lodash/orderBy';

import { withDayHeadings } from './times';

export const FILTERS = {
  all: () => true,
  missed: record => record.status === 'missed'
};

/** The newest `count` calls that pass a filter, under day headings. */
export const listCalls = (records, filter, count) => {
  const page = [];
  for (const record of records) {
    if (page.length === count) break;
    if (FILTERS[filter](record)) page.push(record);
  }
  // Calls are stored as they end, and those missed while away come later still.
  const ordered = orderBy(page, 'startedAt', 'desc');
  return withDayHeadings(ordered, record => record.startedAt);
};
