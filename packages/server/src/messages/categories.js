import { Refusal } from '@jarang/shared/errors.js';
import {
  categorySchema,
  INBOX_ID,
  MAX_CATEGORIES,
  MESSAGE_EVENTS,
  SYSTEM_CATEGORIES
} from '@jarang/shared/messages.js';
import { and, eq, sql } from 'drizzle-orm';

import { announceChanges, moveAllToInbox, moveCopy } from './marks.js';
import { listRoutes } from './ownedRows.js';
import { categories, mailboxes } from './tables.js';
import { notFound } from '../http/errors.js';

const isSystem = id => SYSTEM_CATEGORIES.some(category => category.id === id);

const sameLetters = new Intl.Collator('en', { sensitivity: 'accent' });

const checkCategory = ({ id, name = '' }, others) => {
  if (isSystem(id)) {
    throw new Refusal(
      'system_category',
      'Inbox and Sent cannot be renamed or deleted.',
      { status: 403 }
    );
  }
  const isNamesake = other => sameLetters.compare(other.name, name) === 0;
  if ([...SYSTEM_CATEGORIES, ...others].some(isNamesake)) {
    throw new Refusal('category_exists', 'A category has this name already.', {
      status: 409
    });
  }
};

const announceMove = (io, categoryId, moved) =>
  announceChanges(io, MESSAGE_EVENTS.state, { categoryId }, moved);

export const categoryRoutes = services =>
  listRoutes(services, {
    singular: 'category',
    plural: 'categories',
    table: categories,
    columns: { id: categories.id, name: categories.name, system: sql`false` },
    schema: categorySchema,
    limit: MAX_CATEGORIES,
    event: MESSAGE_EVENTS.categoriesChanged,
    fixed: SYSTEM_CATEGORIES,
    check: checkCategory,
    onDelete: async (tx, userId, categoryId) => {
      const moved = await moveAllToInbox(tx, { userId, categoryId });
      return () => announceMove(services.io, INBOX_ID, moved);
    }
  });

export const moveMessage = async ({ db, io }, userId, { id, categoryId }) => {
  const moved = await db.transaction(async tx => {
    // Under the mailbox's lock the category cannot be deleted meanwhile.
    await tx
      .select()
      .from(mailboxes)
      .where(eq(mailboxes.userId, userId))
      .for('update');
    const isOwn = and(
      eq(categories.userId, userId),
      eq(categories.id, categoryId)
    );
    if (!isSystem(categoryId) && !(await tx.$count(categories, isOwn))) {
      throw notFound('category');
    }
    return moveCopy(tx, { userId, id, categoryId });
  });
  if (moved.length === 0) throw notFound('message');
  announceMove(io, categoryId, moved);
};
