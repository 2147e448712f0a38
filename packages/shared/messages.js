import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { array, number, object, string } from 'yup';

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

/** The same name always gives the same UUID (RFC 9562, version 8). */
export const uuidOf = name => {
  const hex = bytesToHex(sha256(utf8ToBytes(name)).subarray(0, 16));
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20)
  ].join('-');
};

/** A thread is its set of participants, the user included. */
export const threadIdOf = participantIds =>
  uuidOf([...new Set(participantIds)].sort().join());

export const uuid = () =>
  string()
    .transform(value =>
      typeof value === 'string' ? value.toLowerCase() : value
    )
    .matches(
      /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
      ({ path }) => `${path} must be a UUID`
    );

export const messageOrder = () =>
  number().integer().min(0).max(Number.MAX_SAFE_INTEGER);

// Indents and line ends are the writer's, so a body is not trimmed.
const body = maxLength =>
  text()
    .max(maxLength)
    .test(
      'required',
      ({ path }) => `${path} is a required field`,
      (value, { parent }) => Boolean(value?.trim() || parent?.forwardedFromId)
    );

export const messageSchema = object({
  id: uuid().required(),
  recipientIds: array(uuid().required())
    .required()
    .min(1)
    .max(
      MAX_PARTICIPANTS - 1,
      `A thread has ${MAX_PARTICIPANTS} participants at most`
    ),
  body: body(MAX_MESSAGE_LENGTH),
  forwardedFromId: uuid().nullable()
});

export const templateSchema = object({
  title: trimmedText().required().max(MAX_TEMPLATE_TITLE_LENGTH),
  body: body(MAX_TEMPLATE_BODY_LENGTH)
});

export const categorySchema = object({
  name: trimmedText().required().max(MAX_CATEGORY_NAME_LENGTH)
});
