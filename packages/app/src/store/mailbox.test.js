import { INBOX_ID, SENT_ID } from '@jarang/shared/messages.js';
import map from 'lodash/map';
import sum from 'lodash/sum';
import times from 'lodash/times';

import { runSql } from '../../../../dev/database.js';
import {
  startMessagingApp,
  until
} from '../../../../test/support/messagingApp.js';
import { setUpOffice } from '../../../../test/support/office.js';
import { floorOf, unreadCountsOf } from '../rules/mailbox';

const office = setUpOffice();

const unreadOf = state => sum(Object.values(unreadCountsOf(state)));

const sendAll = async (sender, recipient, bodies) => {
  const sent = [];
  for (const body of bodies)
    sent.push(await office.send(sender, recipient, body));
  return sent;
};

/** Aziz's app, restarted and not connected, after one message from Dilnoza. */
const offlineApp = async () => {
  const { aziz, dilnoza } = office;
  const first = await office.send(dilnoza, aziz, 'First');
  const app = startMessagingApp(office, aziz);
  await app.connect();
  await app.read(first.threadId);
  await until(app.categories, state => state.tag !== null);
  await until(app.templates, state => state.tag !== null);
  await app.mailbox.getState().loadEarlier(first.threadId);
  await app.close();
  expect(app.alerts).toEqual([]);
  return { app: startMessagingApp(office, aziz, app.device), ...first };
};

test('250 messages missed and one more during catch-up arrive once each, in order', async () => {
  const { aziz, dilnoza } = office;
  const { app, threadId } = await offlineApp();
  const missed = times(250, String);
  await sendAll(dilnoza, aziz, missed);
  app.intercept = async (name, send) => {
    const reply = await send();
    if (reply.more) await office.send(dilnoza, aziz, 'Live');
    return reply;
  };
  const shown = app.read(threadId, 252);
  await app.connect();

  expect(await shown).toEqual(['First', ...missed, 'Live']);
  await office.send(dilnoza, aziz, 'Last');
  await app.read(threadId, 253);
  expect(app.alerts).toEqual([...missed, 'Live', 'Last']);
  expect(unreadOf(app.mailbox.getState())).toBe(253);
});

test('a thread that gets a message during the first fetch is kept whole for reading offline', async () => {
  const { aziz, dilnoza } = office;
  const { threadId } = await office.send(dilnoza, aziz, 'Earlier');
  const app = startMessagingApp(office, aziz);
  app.intercept = async (name, send) => {
    const reply = await send();
    if (name === 'GET /messages/threads') {
      await app.outbox.getState().send([dilnoza.id], 'Meanwhile');
      await until(app.outbox, state => state.messages[0].state === 'sent');
    }
    return reply;
  };
  await app.connect();

  expect(await app.read(threadId, 2)).toEqual(['Earlier', 'Meanwhile']);
});

test('a reconnection costs one request, and a live message none', async () => {
  const { app, threadId } = await offlineApp();
  await app.connect();
  await app.mailbox.getState().loadEarlier(threadId);
  await sendAll(office.dilnoza, office.aziz, ['Second', 'Third']);

  expect(await app.read(threadId, 3)).toEqual(['First', 'Second', 'Third']);
  expect(app.requests).toEqual(['message:catch-up']);
  expect(app.mailbox.getState().threads[threadId].unreadCount).toBe(3);
});

test('reading offline reaches the user’s other device, and spares later messages', async () => {
  const { app, threadId, order } = await offlineApp();
  await app.read(threadId);
  app.mailbox.getState().markRead(threadId, order);
  expect(unreadOf(app.mailbox.getState())).toBe(0);
  await office.send(office.dilnoza, office.aziz, 'Unseen');
  const tablet = startMessagingApp(office, office.aziz);
  expect(unreadOf(await tablet.connect())).toBe(2);

  await app.connect();
  await until(tablet.mailbox, state => unreadOf(state) === 1);
  const settled = await until(app.mailbox, state => !state.reads[threadId]);
  expect(map(settled.histories[threadId].messages, 'read')).toEqual([
    true,
    false
  ]);
});

test('after a restored backup the device shows what the server has, and keeps its own', async () => {
  const { aziz, dilnoza, server } = office;
  const { app, threadId } = await offlineApp();
  const onTables = statementFor =>
    runSql(
      server.settings.DATABASE_URL,
      ['mailboxes', 'messages', 'message_copies', 'mailbox_changes']
        .map(statementFor)
        .join(';')
    );
  await onTables(table => `create table backup_${table} as table ${table}`);
  await app.connect();
  await sendAll(dilnoza, aziz, ['Lost', 'Lost too']);
  await app.read(threadId, 3);
  app.drafts
    .getState()
    .write({ id: threadId, recipientIds: [dilnoza.id] }, 'Draft');
  await app.mailbox.getState().loadEarlier(threadId);
  await app.close();

  await onTables(
    table => `delete from ${table};
      insert into ${table} overriding system value table backup_${table}`
  );
  await office.send(dilnoza, aziz, 'After');
  const restarted = startMessagingApp(office, aziz, app.device);
  expect(await restarted.read(threadId)).toEqual(['First', 'Lost', 'Lost too']);
  await restarted.outbox.getState().send([dilnoza.id], 'Unsent');
  await restarted.connect();
  await until(restarted.outbox, state => state.messages.length === 0);

  expect(await restarted.read(threadId, 3)).toEqual([
    'First',
    'After',
    'Unsent'
  ]);
  expect(restarted.drafts.getState().drafts[threadId].text).toBe('Draft');
});

test('a message that could not be stored is caught up again after a restart', async () => {
  const { app, threadId } = await offlineApp();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { setItem } = app.device.storage;
  app.device.storage.setItem = (key, text) =>
    key.includes(threadId)
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, text);
  await app.connect();
  await office.send(office.dilnoza, office.aziz, 'Second');
  expect(await app.read(threadId, 2)).toEqual(['First', 'Second']);
  await app.mailbox.getState().loadEarlier(threadId);
  await app.close();
  warn.mockRestore();

  app.device.storage.setItem = setItem;
  const restarted = startMessagingApp(office, office.aziz, app.device);
  await restarted.connect();
  expect(await restarted.read(threadId, 2)).toEqual(['First', 'Second']);
});

test('a device stores a bounded part of a large mailbox, and pages in the rest', async () => {
  const { aziz, dilnoza, server } = office;
  const others = await Promise.all(times(7, () => server.addUser()));
  const groupOf = number => others.filter((_, bit) => number & (1 << bit));
  const oldest = await office.send(aziz, others[0], 'Sent long ago');
  await Promise.all(
    times(120, number =>
      office.send(dilnoza, [aziz, ...groupOf(number + 1)], 'Hi')
    )
  );
  const long = times(120, number => String(number).padEnd(4000, 'ў'));
  const [{ threadId }] = await sendAll(dilnoza, aziz, long);

  const app = startMessagingApp(office, aziz);
  expect(Object.keys((await app.connect()).threads)).toHaveLength(30);
  const pageThrough = async ({ mailbox }, categoryId) => {
    while (floorOf(mailbox.getState(), categoryId) > 0) {
      await mailbox.getState().loadMoreThreads(categoryId);
    }
    return Object.keys(mailbox.getState().threads);
  };
  expect(await pageThrough(app, SENT_ID)).toContain(oldest.threadId);
  for (const id of await pageThrough(app, INBOX_ID)) {
    await app.mailbox.getState().loadEarlier(id);
  }
  await app.close();
  const stored = [...app.device.storage.values];
  expect(stored.filter(([key]) => key.includes('/history/'))).toHaveLength(100);
  expect(Math.max(...map(stored, '1.length'))).toBeLessThan(150_000);
  expect(app.mailbox.getState().histories).toEqual({});

  const restarted = startMessagingApp(office, aziz, app.device);
  expect(Object.keys((await restarted.connect()).threads)).toHaveLength(100);
  expect(await pageThrough(restarted, INBOX_ID)).toHaveLength(121);
  const whole = restarted.read(threadId, 120);
  times(3, () => restarted.mailbox.getState().loadEarlier(threadId));
  expect(await whole).toEqual(long);
});
