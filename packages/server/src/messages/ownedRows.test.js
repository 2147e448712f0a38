import {
  INBOX_ID,
  SENT_ID,
  SYSTEM_CATEGORIES
} from '@jarang/shared/messages.js';
import { countBy, times } from 'lodash';
import { randomUUID } from 'node:crypto';

import { setUpOffice } from '../../../../test/support/office.js';

const office = setUpOffice();
const { ask, catchUp, connect, request, send } = office;

const outcomeOf = async (...details) => {
  const { status, body } = await request(...details);
  return body.error ? `${status} ${body.error.code}` : status;
};

test('templates follow their owner to other devices, and leave sent messages alone', async () => {
  const { aziz, dilnoza } = office;
  const tablet = await connect(aziz);
  const { listsTag } = await catchUp(aziz);
  const draft = {
    id: randomUUID(),
    title: ' Yigʻilish ',
    body: 'Soat 10:00 da'
  };

  const made = await ask(aziz, 'POST /templates', draft);
  expect(made).toEqual({
    ...draft,
    title: 'Yigʻilish',
    updatedAt: expect.any(String)
  });
  expect(await ask(aziz, 'POST /templates', draft)).toEqual(made);
  await tablet.hear('templates:changed');
  expect((await catchUp(aziz)).listsTag).not.toBe(listsTag);

  const edited = await ask(aziz, `PUT /templates/${made.id}`, {
    title: 'Majlis \ud83d',
    body: 'Ertaga'
  });
  expect(edited).toMatchObject({ id: made.id, title: 'Majlis \ufffd' });
  expect(edited.updatedAt > made.updatedAt).toBe(true);
  expect(await ask(aziz, 'GET /templates')).toEqual({ templates: [edited] });
  expect(await ask(dilnoza, 'GET /templates')).toEqual({ templates: [] });

  await send(aziz, dilnoza, edited.body);
  expect(await outcomeOf(aziz, `DELETE /templates/${made.id}`)).toBe(204);
  expect(await ask(aziz, 'GET /templates')).toEqual({ templates: [] });
  expect((await catchUp(dilnoza)).messages).toMatchObject([{ body: 'Ertaga' }]);
});

test('a move is the user’s alone, and deleting the category moves its messages to Inbox', async () => {
  const { aziz, dilnoza } = office;
  const tablet = await connect(aziz);
  const { id: categoryId } = await ask(aziz, 'POST /categories', {
    name: 'Muhim'
  });
  await ask(aziz, `PUT /categories/${categoryId}`, { name: 'MUHIM' });
  expect((await ask(aziz, 'GET /categories')).categories).toEqual([
    ...SYSTEM_CATEGORIES,
    { id: categoryId, name: 'MUHIM', system: false }
  ]);
  const sent = await send(aziz, dilnoza, 'Hisobot');

  const moved = await ask(aziz, `PUT /messages/${sent.id}`, { categoryId });

  expect(moved).toEqual({ ...sent, categoryId });
  expect(await tablet.hear('message:state')).toEqual([
    { ids: [sent.id], categoryId }
  ]);
  const { threads, cursor } = await ask(
    aziz,
    `GET /messages/threads?categoryId=${categoryId}`
  );
  expect(threads.map(thread => thread.latest)).toEqual([
    { [categoryId]: moved }
  ]);
  expect((await catchUp(dilnoza)).messages).toMatchObject([
    { categoryId: INBOX_ID }
  ]);

  await ask(aziz, `DELETE /categories/${categoryId}`);

  expect((await tablet.hear('message:state', 2))[1]).toEqual({
    ids: [sent.id],
    categoryId: INBOX_ID
  });
  expect((await catchUp(aziz, cursor)).messages).toEqual([
    { ...sent, categoryId: INBOX_ID }
  ]);
  expect((await ask(aziz, 'GET /categories')).categories).toEqual(
    SYSTEM_CATEGORIES
  );
});

test('no message is left in a category that is deleted amid moves', async () => {
  const { aziz, dilnoza } = office;
  const { id: categoryId } = await ask(aziz, 'POST /categories', {
    name: 'Arxiv'
  });
  const sent = await Promise.all(times(20, n => send(dilnoza, aziz, `${n}`)));
  const requests = sent.map(({ id }) => [
    `PUT /messages/${id}`,
    { categoryId }
  ]);
  requests.splice(10, 0, [`DELETE /categories/${categoryId}`]);

  await Promise.all(requests.map(details => request(aziz, ...details)));

  expect(countBy((await catchUp(aziz)).messages, 'categoryId')).toEqual({
    [INBOX_ID]: 20
  });
});

test('what breaks a rule, or is someone else’s, is refused', async () => {
  const { aziz, dilnoza, olga } = office;
  const text = { title: 'Title', body: 'Body' };
  const template = await ask(dilnoza, 'POST /templates', text);
  const category = await ask(dilnoza, 'POST /categories', { name: 'Hers' });
  const hers = await send(dilnoza, olga, 'Hers');
  const his = await send(aziz, olga, 'His');
  await ask(aziz, 'POST /categories', { name: 'Муҳим' });

  for (const [outcome, route, body] of [
    ['400 invalid_request', 'POST /templates'],
    ['400 invalid_request', 'POST /templates', { ...text, title: ' ' }],
    [
      '400 invalid_request',
      'POST /templates',
      { ...text, title: 'x'.repeat(61) }
    ],
    [
      '400 invalid_request',
      'POST /templates',
      { ...text, body: 'x'.repeat(1001) }
    ],
    ['400 invalid_request', 'POST /templates', { ...text, body: '\0' }],
    [
      '400 invalid_request',
      'POST /templates',
      { title: 'Title', forwardedFromId: his.id }
    ],
    ['400 invalid_request', 'POST /categories', { name: 'x'.repeat(31) }],
    ['400 invalid_request', 'DELETE /categories/7'],
    ['403 system_category', `DELETE /categories/${INBOX_ID}`],
    ['403 system_category', `PUT /categories/${SENT_ID}`, { name: 'Out' }],
    ['403 system_category', 'POST /categories', { id: SENT_ID, name: 'Out' }],
    ['409 category_exists', 'POST /categories', { name: ' МУҲИМ' }],
    ['404 not_found', `PUT /templates/${template.id}`, text],
    ['404 not_found', `DELETE /templates/${template.id}`],
    ['404 not_found', `DELETE /categories/${category.id}`],
    ['404 not_found', `PUT /messages/${his.id}`, { categoryId: category.id }],
    ['404 not_found', `PUT /messages/${hers.id}`, { categoryId: INBOX_ID }]
  ]) {
    expect([route, body, await outcomeOf(aziz, route, body)]).toEqual([
      route,
      body,
      outcome
    ]);
  }
  expect(await outcomeOf({}, 'GET /templates')).toBe('401 invalid_token');
});

test('the limit on categories holds when many are made at once', async () => {
  const outcomes = await Promise.all(
    times(53, n => outcomeOf(office.aziz, 'POST /categories', { name: `${n}` }))
  );
  expect(countBy(outcomes)).toEqual({ 201: 50, '409 too_many_categories': 3 });
});
