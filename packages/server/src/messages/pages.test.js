import { INBOX_ID, SENT_ID } from '@jarang/shared/messages.js';
import { sql } from 'drizzle-orm';
import { map, range, times } from 'lodash';

import { changes, copies, mailboxes, messages } from './tables.js';
import { draftTo } from '../../../../test/support/messagingDevice.js';
import { setUpOffice } from '../../../../test/support/office.js';

const office = setUpOffice();
const { ask, catchUp, connect, request, send } = office;

const numbers = (...bounds) => range(...bounds).map(String);

const sendAll = async (sender, recipient, bodies) => {
  const phone = await connect(sender);
  return Promise.all(
    bodies.map(body => phone.ask('message:send', draftTo(recipient, body)))
  );
};

test('gap: 250 missed messages and one sent during catch-up come once each, in order', async () => {
  const { aziz, dilnoza } = office;
  await send(aziz, dilnoza, 'Seen before');
  const { cursor } = await catchUp(dilnoza);
  await sendAll(aziz, dilnoza, numbers(250));

  const phone = await connect(dilnoza);
  const first = await phone.ask('message:catch-up', { since: cursor });
  await send(aziz, dilnoza, '250');
  await phone.hear('message:new');
  const second = await phone.ask('message:catch-up', { since: first.cursor });

  const { step } = phone.heard('message:new')[0];
  expect(step.after).not.toBe(first.cursor);
  expect(first).toMatchObject({ more: true, reset: false });
  expect(second).toMatchObject({ more: false, cursor: step.cursor });
  expect(map([...first.messages, ...second.messages], 'body')).toEqual(
    numbers(251)
  );
  expect(await catchUp(dilnoza, second.cursor)).toMatchObject({
    messages: [],
    threads: [],
    cursor: second.cursor,
    unreadCounts: { [INBOX_ID]: 252 }
  });
});

test('a new device gets the newest threads of a category, and older ones on demand', async () => {
  const { aziz, dilnoza, server } = office;
  const others = await Promise.all(
    times(34, () => server.addUser({ password: null }))
  );
  const asked = await send(aziz, dilnoza, 'Asked');
  for (const [n, other] of others.entries()) await send(aziz, other, `${n}`);
  await send(dilnoza, aziz, 'Answered');
  const list = query => ask(aziz, `GET /messages/threads?${query}`);

  const inbox = await list(`categoryId=${INBOX_ID}`);
  expect(inbox).toMatchObject({
    more: false,
    cursor: (await catchUp(aziz)).cursor,
    unreadCounts: { [INBOX_ID]: 1 },
    threads: [
      {
        id: asked.threadId,
        participantIds: [aziz.id, dilnoza.id].sort(),
        unreadCount: 1,
        latest: { [INBOX_ID]: { body: 'Answered' }, [SENT_ID]: asked }
      }
    ]
  });
  expect((await list('categoryId=&before=')).threads[0]).toEqual(
    inbox.threads[0]
  );

  const first = await list(`categoryId=${SENT_ID}`);
  const { order } = first.threads.at(-1).latest[SENT_ID];
  const second = await list(`categoryId=${SENT_ID}&before=${order}`);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(
    map([...first.threads, ...second.threads], it => it.latest[SENT_ID].body)
  ).toEqual([...numbers(33, -1), 'Asked']);
});

test('a thread loads backwards, 50 messages at a time', async () => {
  const { aziz, dilnoza } = office;
  const [{ threadId }] = await sendAll(aziz, dilnoza, numbers(100));
  const route = `GET /messages/threads/${threadId}`;

  const newer = await ask(dilnoza, route);
  const older = await ask(
    dilnoza,
    `${route}?before=${newer.messages[0].order}`
  );

  expect([map(newer.messages, 'body'), newer.more]).toEqual([
    numbers(50, 100),
    true
  ]);
  expect([map(older.messages, 'body'), older.more]).toEqual([
    numbers(50),
    false
  ]);
});

test('reading reaches the reader’s other devices and the sender, not the rest of a group', async () => {
  const { aziz, dilnoza, olga } = office;
  const [{ id, threadId, order }] = await sendAll(
    aziz,
    [dilnoza, olga],
    ['Read', 'Not yet']
  );
  const cursors = map(
    await Promise.all([aziz, dilnoza, olga].map(it => catchUp(it))),
    'cursor'
  );
  const [sender, phone, tablet] = await Promise.all(
    [aziz, dilnoza, dilnoza].map(it => connect(it))
  );

  await phone.ask('message:read', { threadId, upTo: order });

  const event = { threadId, ids: [id], readerId: dilnoza.id };
  expect(await sender.hear('message:read')).toEqual([event]);
  expect(await tablet.hear('message:read')).toEqual([event]);
  const senders = await catchUp(aziz, cursors[0]);
  expect(senders.messages).toMatchObject([{ id, readByOthers: true }]);
  expect(await catchUp(dilnoza, cursors[1])).toMatchObject({
    messages: [{ id, read: true, readByOthers: false }],
    threads: [{ unreadCount: 1 }],
    unreadCounts: { [INBOX_ID]: 1 }
  });
  expect(await catchUp(olga, cursors[2])).toMatchObject({
    messages: [],
    unreadCounts: { [INBOX_ID]: 2 }
  });

  await ask(olga, 'POST /messages/read', { threadId, upTo: order });
  expect((await catchUp(aziz, senders.cursor)).messages).toEqual([]);
});

test('a long unread thread is read whole, and each message is still listed once', async () => {
  const { aziz, dilnoza } = office;
  const { threadId, order } = (await sendAll(aziz, dilnoza, numbers(700))).at(
    -1
  );

  await ask(dilnoza, 'POST /messages/read', { threadId, upTo: order });

  const all = await catchUp(dilnoza);
  expect(all.unreadCounts).toEqual({});
  expect(map(all.messages, 'body')).toEqual(numbers(700));
});

test('a cursor from after a restored backup is reset, also once the database has moved on', async () => {
  const { aziz, dilnoza, server } = office;
  const { db } = server.services;
  const tables = [mailboxes, messages, copies, changes];
  await send(aziz, dilnoza, 'In the backup');
  const early = await catchUp(dilnoza);
  const backupOf = table => sql.identifier(`backup_${tables.indexOf(table)}`);
  for (const table of tables) {
    await db.execute(sql`create table ${backupOf(table)} as table ${table}`);
  }
  await send(aziz, dilnoza, 'Lost');
  const { cursor } = await catchUp(dilnoza);

  for (const table of tables) {
    await db.delete(table);
    await db.execute(
      sql`insert into ${table} overriding system value table ${backupOf(table)}`
    );
  }

  const bodies = ['In the backup'];
  for (const next of ['Level with the cursor', 'Past the cursor', 'Further']) {
    const reply = await catchUp(dilnoza, cursor);
    expect([reply.reset, map(reply.messages, 'body')]).toEqual([true, bodies]);
    bodies.push((await send(aziz, dilnoza, next)).body);
  }
  const unharmed = await catchUp(dilnoza, early.cursor);
  expect([unharmed.reset, map(unharmed.messages, 'body')]).toEqual([
    false,
    bodies.slice(1)
  ]);
});

test('text that is no cursor starts again, and other bad input is refused', async () => {
  const { aziz } = office;
  for (const since of ['2027-01-07T10:00:00Z', `1.${'9'.repeat(30)}`, '0.5']) {
    expect(await catchUp(aziz, since)).toMatchObject({
      reset: true,
      more: false
    });
  }
  for (const [route, body] of [
    ['GET /messages?since=1&since=2'],
    ['GET /messages?since=%00'],
    ['GET /messages/threads?categoryId=inbox'],
    ['GET /messages/threads?before=1e30'],
    ['GET /messages/threads/%ff'],
    [`GET /messages/threads/${aziz.id}?before=1.5`],
    ['POST /messages/read', { threadId: aziz.id }],
    ['PUT /messages/1', { categoryId: INBOX_ID }]
  ]) {
    expect([route, (await request(aziz, route, body)).status]).toEqual([
      route,
      400
    ]);
  }
});
