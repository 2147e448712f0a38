import { Refusal } from '@jarang/shared/errors.js';
import { messageSchema, threadIdOf, uuidOf } from '@jarang/shared/messages.js';
import { eq } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createBatches } from './batches.js';
import { createDelivery } from './delivery.js';
import { prepareStore, sendersCopy } from './store.js';
import { messages } from './tables.js';
import { notFound } from '../http/errors.js';
import { validate } from '../http/validate.js';

// Far above what a person can queue offline, so that only a runaway meets it.
const SEND_RATE = { points: 1000, duration: 10 };

const refuseRate = ({ msBeforeNext }) => {
  throw new Refusal(
    'rate_limited',
    `A user may send ${SEND_RATE.points} messages in ${SEND_RATE.duration} seconds.`,
    { status: 429, retryAfter: Math.ceil(msBeforeNext / 1000) }
  );
};

const hexSha256 = name => hash('sha256', name);

/** One draft for a message, and one for each recipient of a forward. */
export const draftsOf = (senderId, input) => {
  const message = validate(messageSchema, input);
  const id = message.id.toLowerCase();
  const forwardedFromId = message.forwardedFromId?.toLowerCase();
  const recipientIds = message.recipientIds.map(each => each.toLowerCase());
  const others = [...new Set(recipientIds)].filter(each => each !== senderId);
  if (others.length === 0) {
    throw new Refusal('invalid_request', 'recipientIds must name a colleague');
  }
  const audiences = forwardedFromId
    ? others.map(other => [other])
    : [others.sort()];
  return audiences.map((audience, index) => ({
    id: index === 0 ? id : uuidOf(id + audience[0]),
    threadId: threadIdOf([senderId, ...audience], hexSha256),
    senderId,
    recipientIds: audience,
    body: forwardedFromId ? undefined : message.body.toWellFormed(),
    forwardedFromId
  }));
};

/** Gives `send(senderId, input, socketId)`, for both HTTP and the socket. */
export const createSender = (services, pages) => {
  const { db, onClose } = services;
  const rate = new RateLimiterMemory(SEND_RATE);
  const batches = createBatches({
    storeDrafts: prepareStore(db),
    onStored: createDelivery(services)
  });
  onClose(batches.close);

  // A repeat gets the message that it stored before. Anything else is refused.
  const answerLeftOut = async ({ id, senderId, forwardedFromId }) => {
    const stored = await pages.findMessage(senderId, id);
    if (stored?.senderId === senderId) return stored;
    if (await db.$count(messages, eq(messages.id, id))) {
      throw new Refusal('id_taken', 'Another message has this id.', {
        status: 409
      });
    }
    if (
      forwardedFromId &&
      !(await pages.findMessage(senderId, forwardedFromId))
    ) {
      throw notFound('message to forward');
    }
    throw new Refusal(
      'unknown_recipient',
      'A recipient has no account, or their account is disabled.',
      { status: 422 }
    );
  };

  const sendDraft = (draft, socketId) =>
    batches.add(draft, socketId).then(outcome => {
      if (!outcome) return answerLeftOut(draft);
      const [, step] = outcome.steps.find(([id]) => id === draft.senderId);
      return sendersCopy(outcome.message, socketId && step);
    });

  return async (senderId, input, socketId) => {
    const drafts = draftsOf(senderId, input);
    await rate.consume(senderId, drafts.length).catch(refuseRate);
    const first = sendDraft(drafts.shift(), socketId);
    if (drafts.length > 0) {
      await Promise.all([first, ...drafts.map(draft => sendDraft(draft))]);
    }
    return first;
  };
};
