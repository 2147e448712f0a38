// What templates and categories share: each is a short list of one user's.
import { Refusal } from '@jarang/shared/errors.js';
import { uuid } from '@jarang/shared/messages.js';
import { and, eq } from 'drizzle-orm';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { object } from 'yup';

import { mailboxes } from './tables.js';
import { newStamp } from './versions.js';
import { requireToken } from '../auth/requireToken.js';
import { notFound } from '../http/errors.js';
import { validate } from '../http/validate.js';
import { userRoom } from '../realtime/sockets.js';

const idSchema = object({ id: uuid().default(() => randomUUID()) });

/** Runs `change(tx)` under the mailbox's lock, and renews its `listsTag`. */
const changeLists = (db, userId, change) =>
  db.transaction(async tx => {
    const set = { listsTag: newStamp() };
    await tx
      .insert(mailboxes)
      .values({ userId, ...set })
      .onConflictDoUpdate({ target: mailboxes.userId, set });
    return change(tx);
  });

/**
 * GET, POST, PUT and DELETE for `/${plural}`. `fixed` items come first and are
 * not stored. `check(item, others)` may refuse a change to an item, and
 * `onDelete(tx, userId, id)` may give a function to call after the commit.
 */
export const listRoutes = (services, list) => {
  const { db, io } = services;
  const { singular, plural, table, columns, schema, limit, event } = list;
  const { fixed = [], check, onDelete } = list;

  const selectOwn = (from, userId) =>
    from
      .select(columns)
      .from(table)
      .where(eq(table.userId, userId))
      .orderBy(table.createdAt, table.id);
  const isItem = (userId, id) =>
    and(eq(table.userId, userId), eq(table.id, id));

  /** Checks `item`, then runs `write(tx, stored, others)` and tells devices. */
  const change = async (userId, item, write) => {
    const result = await changeLists(db, userId, async tx => {
      const items = await selectOwn(tx, userId);
      const others = items.filter(({ id }) => id !== item.id);
      check?.(item, others);
      return write(
        tx,
        items.find(({ id }) => id === item.id),
        others
      );
    });
    io.to(userRoom(userId)).emit(event);
    return result;
  };

  const create = (userId, item) =>
    change(userId, item, async (tx, stored, others) => {
      if (stored) return stored;
      if (others.length >= limit) {
        throw new Refusal(
          `too_many_${plural}`,
          `A user may have ${limit} ${plural} at most.`,
          { status: 409 }
        );
      }
      const row = { userId, ...item };
      return (await tx.insert(table).values(row).returning(columns))[0];
    });

  const update = (userId, item) =>
    change(userId, item, async (tx, stored) => {
      if (!stored) throw notFound(singular);
      const query = tx.update(table).set(item).where(isItem(userId, item.id));
      return (await query.returning(columns))[0];
    });

  const remove = (userId, item) =>
    change(userId, item, async (tx, stored) => {
      if (!stored) throw notFound(singular);
      await tx.delete(table).where(isItem(userId, item.id));
      return onDelete?.(tx, userId, item.id);
    });

  const itemOf = (holderOfId, body) => ({
    ...validate(schema, body),
    ...validate(idSchema, holderOfId)
  });

  return Router()
    .use(`/${plural}`, requireToken(services))
    .get(`/${plural}`, async ({ user }, response) => {
      response.json({
        [plural]: [...fixed, ...(await selectOwn(db, user.id))]
      });
    })
    .post(`/${plural}`, async ({ user, body }, response) => {
      response.status(201).json(await create(user.id, itemOf(body, body)));
    })
    .put(`/${plural}/:id`, async ({ user, params, body }, response) => {
      response.json(await update(user.id, itemOf(params, body)));
    })
    .delete(`/${plural}/:id`, async ({ user, params }, response) => {
      const afterCommit = await remove(user.id, validate(idSchema, params));
      afterCommit?.();
      response.status(204).end();
    });
};
