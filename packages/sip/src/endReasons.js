const STATUSES = {
  busy: [486, 600],
  declined: [603],
  no_answer: [408, 487],
  unknown_number: [404, 410, 484, 604],
  forbidden: [401, 402, 403, 407],
  media_failed: [415, 488, 606]
};

export const reasonForStatus = status =>
  Object.keys(STATUSES).find(reason => STATUSES[reason].includes(status)) ??
  'unavailable';
