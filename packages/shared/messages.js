import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { mixed, number, object, string } from 'yup';

import { text, trimmedText } from './fields.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PARTICIPANTS = 200;
export const MAX_TEMPLATE_TITLE_LENGTH = 60;
export const MAX_TEMPLATE_BODY_LENGTH = 1000;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_TEMPLATES = 200;
export const MAX_CATEGORIES = 50;

export const INBOX_ID = '00000000-0000-4000-8000-000000000001';
export const SENT_ID = '00000000-0000-4000-8000-000000000002';
export const SYSTEM_CATEGORIES = [
  { id: INBOX_ID, name: 'Inbox', system: true },
  { id: SENT_ID, name: 'Sent', system: true }
];

export const MESSAGE_EVENTS = {
  send: 'message:send',
  catchUp: 'message:catch-up',
  new: 'message:new',
  read: 'message:read',
  state: 'message:state',
  stale: 'message:stale',
  templatesChanged: 'templates:changed',
  categoriesChanged: 'categories:changed'
};

// Phones have no SHA-256 of their own. The server hands in Node's quicker one.
const portableSha256 = name => bytesToHex(sha256(utf8ToBytes(name)));

/** The same name always gives the same UUID (RFC 9562, version 8). */
export const uuidOf = (name, hexSha256 = portableSha256) => {
  const hex = hexSha256(name);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32)
  ].join('-');
};

/** A thread is its set of participants, the user included. */
export const threadIdOf = (participantIds, hexSha256) =>
  uuidOf([...new Set(participantIds)].sort().join(), hexSha256);

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const isUuid = id => typeof id === 'string' && UUID.test(id);

export const uuid = () =>
  string()
    .transform(value =>
      typeof value === 'string' ? value.toLowerCase() : value
    )
    .matches(UUID, ({ path }) => `${path} must be a UUID`);

export const messageOrder = () =>
  number().integer().min(0).max(Number.MAX_SAFE_INTEGER);

const idFault = (path, id) => {
  if (!id) return `${path} is a required field`;
  return isUuid(id) ? null : `${path} must be a UUID`;
};

const recipientsFault = ids => {
  if (!Array.isArray(ids)) return 'recipientIds has the wrong type';
  if (ids.length === 0) return 'recipientIds must name a colleague';
  if (ids.length >= MAX_PARTICIPANTS) {
    return `A thread has ${MAX_PARTICIPANTS} participants at most`;
  }
  return ids.map((id, at) => idFault(`recipientIds[${at}]`, id)).find(Boolean);
};

const contentFault = ({ body = '', forwardedFromId = null }) => {
  if (typeof body !== 'string') return 'body has the wrong type';
  if (body.length > MAX_MESSAGE_LENGTH) {
    return `body must be at most ${MAX_MESSAGE_LENGTH} characters`;
  }
  if (body.includes('\0')) return 'body must not hold a NUL character';
  if (forwardedFromId !== null)
    return idFault('forwardedFromId', forwardedFromId);
  return body.trim() ? null : 'body is a required field';
};

// One test for the whole: a schema for each field takes a sixth of the time that
// the server spends on a message.
export const messageSchema = mixed().test(
  'message',
  (input, { createError }) => {
    const fault =
      idFault('id', input?.id) ??
      recipientsFault(input.recipientIds ?? []) ??
      contentFault(input);
    return !fault || createError({ message: fault });
  }
);

export const templateSchema = object({
  title: trimmedText().required().max(MAX_TEMPLATE_TITLE_LENGTH),
  // Indents and line ends are the writer's, so a body is not trimmed.
  body: text()
    .max(MAX_TEMPLATE_BODY_LENGTH)
    .test('required', 'body is a required field', value =>
      Boolean(value?.trim())
    )
});

export const categorySchema = object({
  name: trimmedText().required().max(MAX_CATEGORY_NAME_LENGTH)
});
