import { INBOX_ID, SENT_ID, threadIdOf } from '@jarang/shared/messages.js';
import { eq } from 'drizzle-orm';
import { range, times } from 'lodash';
import { randomUUID } from 'node:crypto';

import { draftTo } from '../../../../test/support/messagingDevice.js';
import { setUpOffice } from '../../../../test/support/office.js';
import { accounts } from '../accounts/tables.js';

const office = setUpOffice();
const { ask, catchUp, connect, request, send } = office;

const bodiesOf = async user =>
  (await catchUp(user)).messages.map(message => message.body);

const refusalOf = async (user, draft) => {
  const { status, body } = await request(user, 'POST /messages', draft);
  return `${status} ${body.error?.code}`;
};

test('a message reaches every device of its participants, and nobody else', async () => {
  const { aziz, dilnoza, olga } = office;
  const [phone, tablet, recipient, outsider] = await Promise.all(
    [aziz, aziz, dilnoza, olga].map(user => connect(user))
  );
  const { cursor: before } = await catchUp(dilnoza);
  const draft = draftTo(dilnoza, '  Salom!\nҚалайсиз? 👋');

  const { step, ...sent } = await phone.ask('message:send', draft);

  expect(sent).toEqual({
    ...draft,
    threadId: threadIdOf([dilnoza.id, aziz.id]),
    senderId: aziz.id,
    order: expect.any(Number),
    sentAt: new Date(sent.sentAt).toISOString(),
    read: true,
    readByOthers: false,
    categoryId: SENT_ID,
    forwardedFromId: null,
    originalSenderId: null,
    state: 'sent'
  });
  const received = { ...sent, read: false, categoryId: INBOX_ID };
  expect(await tablet.hear('message:new')).toEqual([sent]);
  expect(await recipient.hear('message:new')).toEqual([received]);
  expect(await catchUp(aziz)).toMatchObject({
    messages: [sent],
    cursor: step.cursor
  });
  const { messages, cursor } = await catchUp(dilnoza);
  expect(messages).toEqual([received]);
  expect(recipient.heard('message:new')[0].step).toEqual({
    after: before,
    cursor
  });

  expect((await outsider.ask('message:catch-up', {})).messages).toEqual([]);
  expect(
    (await ask(olga, `GET /messages/threads/${sent.threadId}`)).messages
  ).toEqual([]);
  expect([
    ...outsider.heard('message:new'),
    ...phone.heard('message:new')
  ]).toEqual([]);
});

test('lost acknowledgement: a retry by HTTP adds nothing, and the same text again does', async () => {
  const { aziz, dilnoza } = office;
  const [phone, recipient] = await Promise.all([
    connect(aziz),
    connect(dilnoza)
  ]);
  const draft = draftTo(dilnoza, 'Keldingizmi?');
  phone.socket.emit('message:send', draft);
  const [{ order }] = await recipient.hear('message:new');
  phone.close();

  expect(await ask(aziz, 'POST /messages', draft)).toMatchObject({
    ...draft,
    order
  });
  expect(await bodiesOf(dilnoza)).toEqual([draft.body]);

  const second = await send(aziz, dilnoza, draft.body);
  expect(await bodiesOf(dilnoza)).toEqual([draft.body, draft.body]);
  expect(await recipient.hear('message:new', 2)).toMatchObject([
    { id: draft.id },
    { id: second.id }
  ]);
});

test('wrong clock: a reply dated ten minutes back still follows its question', async () => {
  const { aziz, dilnoza } = office;
  const question = await send(aziz, dilnoza, 'Question');
  const reply = await send(dilnoza, aziz, 'Reply', {
    sentAt: new Date(Date.now() - 600_000),
    order: 0
  });

  expect(reply.order).toBeGreaterThan(question.order);
  expect(reply.sentAt >= question.sentAt).toBe(true);
  expect(await bodiesOf(aziz)).toEqual(['Question', 'Reply']);
  expect(await bodiesOf(dilnoza)).toEqual(['Question', 'Reply']);
});

test('a burst keeps its order and its steps, whatever is refused or repeated in it', async () => {
  const { aziz, dilnoza } = office;
  const [phone, recipient] = await Promise.all([
    connect(aziz),
    connect(dilnoza)
  ]);
  const good = [
    'half \ud83d',
    `'); drop table messages; --`,
    '\\u0000 {"a",NULL}',
    'я'.repeat(4000)
  ].map(body => draftTo(dilnoza, body));
  const burst = good.flatMap(draft => [
    draft,
    draftTo(dilnoza, 'a\0b'),
    draftTo({ id: randomUUID() }, 'To nobody')
  ]);

  const answers = await Promise.all(
    [...burst, good[0]].map(draft => phone.ask('message:send', draft))
  );

  expect(answers.map(answer => answer.status ?? answer.id)).toEqual([
    ...good.flatMap(({ id }) => [id, 400, 422]),
    good[0].id
  ]);
  const bodies = ['half \ufffd', ...good.slice(1).map(draft => draft.body)];
  expect(await bodiesOf(dilnoza)).toEqual(bodies);
  expect((await recipient.hear('message:new', 4)).map(it => it.body)).toEqual(
    bodies
  );
  const steps = recipient.heard('message:new').map(event => event.step);
  expect(steps.slice(1).map(step => step.after)).toEqual(
    steps.slice(0, -1).map(step => step.cursor)
  );
});

test('acceptance 11: a forward goes to each colleague alone, and names the first author', async () => {
  const { aziz, dilnoza, olga, server } = office;
  const sardor = await server.addSignedInUser();
  const original = await send(aziz, dilnoza, 'Yigʻilish soat 15:00 da');
  const forward = draftTo([olga, sardor], 'Forged', {
    forwardedFromId: original.id
  });

  const first = await ask(dilnoza, 'POST /messages', forward);
  expect(await ask(dilnoza, 'POST /messages', forward)).toEqual(first);

  for (const colleague of [olga, sardor]) {
    expect((await catchUp(colleague)).messages).toMatchObject([
      {
        body: original.body,
        senderId: dilnoza.id,
        recipientIds: [colleague.id],
        forwardedFromId: original.id,
        originalSenderId: aziz.id
      }
    ]);
  }
  expect(
    await send(olga, sardor, undefined, { forwardedFromId: forward.id })
  ).toMatchObject({ body: original.body, originalSenderId: aziz.id });
});

test('someone else’s message can be neither forwarded nor fetched by its id', async () => {
  const { aziz, dilnoza, olga } = office;
  const { id } = await send(aziz, dilnoza, 'Private');

  expect(
    await refusalOf(olga, draftTo(aziz, 'x', { forwardedFromId: id }))
  ).toBe('404 not_found');
  expect(await refusalOf(olga, draftTo(aziz, 'x', { id }))).toBe(
    '409 id_taken'
  );
  expect(await refusalOf(dilnoza, draftTo(aziz, 'x', { id }))).toBe(
    '409 id_taken'
  );
  expect(await bodiesOf(aziz)).toEqual(['Private']);
});

test('each malformed message is refused by the name of its fault', async () => {
  const { aziz, dilnoza } = office;
  const phone = await connect(aziz);
  const faults = [
    [{ id: '42' }, 'id must be a UUID'],
    [{ id: undefined }, 'id is a required'],
    [{ body: ' \n ' }, 'body is a required'],
    [{ body: undefined }, 'body is a required'],
    [{ body: 7 }, 'body has the wrong type'],
    [{ body: 'x'.repeat(4001) }, 'at most 4000'],
    [{ body: 'a\0' }, 'NUL'],
    [{ recipientIds: [] }, 'recipientIds'],
    [{ recipientIds: [null] }, 'recipientIds[0]'],
    [{ recipientIds: dilnoza.id }, 'recipientIds has the wrong type'],
    [{ recipientIds: [aziz.id] }, 'must name a colleague'],
    [{ recipientIds: times(200, () => randomUUID()) }, '200 participants'],
    [{ forwardedFromId: 'x' }, 'forwardedFromId must be a UUID']
  ];

  for (const [fault, words] of faults) {
    const draft = draftTo(dilnoza, 'Salom', fault);
    const error = {
      code: 'invalid_request',
      message: expect.stringContaining(words)
    };
    expect(await request(aziz, 'POST /messages', draft)).toMatchObject({
      status: 400,
      body: { error }
    });
    expect(await phone.ask('message:send', draft)).toEqual({
      status: 400,
      error
    });
  }
  for (const payload of [null, 'text', [], Buffer.from('bytes')]) {
    expect((await phone.ask('message:send', payload)).status).toBe(400);
  }
  expect(await refusalOf(aziz, draftTo(dilnoza, 'x'.repeat(70_000)))).toBe(
    '413 too_large'
  );
  expect(await refusalOf({}, draftTo(dilnoza, 'Salom'))).toBe(
    '401 invalid_token'
  );
  expect(await bodiesOf(dilnoza)).toEqual([]);
});

test('a thread is the same in any order or letter case, and holds 200 people', async () => {
  const { aziz, dilnoza, server } = office;
  const others = await Promise.all(
    times(198, () => server.addUser({ password: null }))
  );

  const first = await send(aziz, [dilnoza, ...others], 'To all');
  const reply = await send(
    dilnoza,
    [...others, { id: aziz.id.toUpperCase() }],
    'Got it'
  );

  expect(reply.threadId).toBe(first.threadId);
  expect((await catchUp(aziz)).threads[0].participantIds).toHaveLength(200);
});

test('a group goes on without a leaver, who alone cannot be written to', async () => {
  const { aziz, dilnoza, olga, server } = office;
  const { db } = server.services;
  const { threadId } = await send(aziz, [dilnoza, olga], 'Before');
  const isOlga = eq(accounts.id, olga.id);

  for (const leaving of [
    db.update(accounts).set({ disabled: true }).where(isOlga),
    db.delete(accounts).where(isOlga)
  ]) {
    await leaving;
    expect(await send(aziz, [dilnoza, olga], 'After')).toMatchObject({
      threadId
    });
    expect(await refusalOf(aziz, draftTo(olga, 'Hello?'))).toBe(
      '422 unknown_recipient'
    );
  }
  expect(
    await refusalOf(aziz, draftTo([dilnoza, { id: randomUUID() }], 'Hello?'))
  ).toBe('422 unknown_recipient');
});

test('an outbox of 1,000 goes through, and one more is told to wait', async () => {
  const { aziz, dilnoza } = office;
  const phone = await connect(aziz);

  const answers = await Promise.all(
    range(1001).map(n => phone.ask('message:send', draftTo(dilnoza, `${n}`)))
  );

  expect(answers.pop()).toMatchObject({
    status: 429,
    error: { code: 'rate_limited', retryAfter: expect.any(Number) }
  });
  expect(await bodiesOf(dilnoza)).toEqual(range(1000).map(String));
  expect(await send(dilnoza, aziz, 'Enough')).toMatchObject({ state: 'sent' });
});
