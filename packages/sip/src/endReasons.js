const STATUSES = {
  busy: [486, 600],
  declined: [603],
  no_answer: [408, 487],
  unknown_number: [404, 410, 484, 604],
  forbidden: [403, 401, 402, 407],
  media_failed: [488, 415, 606]
};

export const reasonForStatus = status =>
  Object.keys(STATUSES).find(reason => STATUSES[reason].includes(status)) ??
  'unavailable';

export const statusForReason = reason => STATUSES[reason]?.[0] ?? 480;

// RFC 3326's own, Asterisk's Q.850 cause, and the words of other PBXs.
const ELSEWHERE = [
  /\bSIP\s*;(?:[^,]*;)?\s*cause\s*=\s*200\b/i,
  /\bQ\.850\s*;(?:[^,]*;)?\s*cause\s*=\s*26\b/i,
  /(answered|completed)[ _]elsewhere|LOSE_RACE|PICKED_OFF/i
];

export const wasAnsweredElsewhere = request =>
  request
    .getHeaders('reason')
    .some(reason => ELSEWHERE.some(pattern => pattern.test(reason)));
