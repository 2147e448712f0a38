import { Refusal } from '@jarang/shared/errors.js';
import { threadIdOf } from '@jarang/shared/messages.js';
import map from 'lodash/map';
import times from 'lodash/times';

import {
  startMessagingApp,
  until
} from '../../../../test/support/messagingApp.js';
import { setUpOffice } from '../../../../test/support/office.js';

const office = setUpOffice();

const bodiesOf = async user =>
  map((await office.catchUp(user)).messages, 'body');
const emptied = app => until(app.outbox, state => state.messages.length === 0);
const write = (app, user, body) => app.outbox.getState().send([user.id], body);

test('a lost acknowledgement leaves one copy, and the same text again is a second message', async () => {
  const { aziz, dilnoza } = office;
  const app = startMessagingApp(office, aziz);
  await app.connect();
  await new Promise(onStored => {
    app.intercept = (name, send) =>
      name === 'message:send'
        ? new Promise(() => send().then(onStored))
        : send();
    write(app, dilnoza, 'Keldim');
  });
  await app.close();

  const restarted = startMessagingApp(office, aziz, app.device);
  await restarted.connect();
  await emptied(restarted);
  expect(restarted.requests).toContain('POST /messages');
  expect(await bodiesOf(dilnoza)).toEqual(['Keldim']);

  await write(restarted, dilnoza, 'Keldim');
  await emptied(restarted);
  expect(await bodiesOf(dilnoza)).toEqual(['Keldim', 'Keldim']);
  expect(await restarted.read(threadIdOf([aziz.id, dilnoza.id]))).toEqual([
    'Keldim',
    'Keldim'
  ]);
});

test('what was written offline over several starts goes out in order', async () => {
  const { aziz, dilnoza } = office;
  // Within one page: a thread opens on its newest 50 messages.
  const bodies = times(40, String);
  let app = startMessagingApp(office, aziz);
  for (const batch of [bodies.slice(0, 20), bodies.slice(20)]) {
    await Promise.all(batch.map(body => write(app, dilnoza, body)));
    await app.close();
    app = startMessagingApp(office, aziz, app.device);
  }
  await app.connect();
  await emptied(app);

  expect(await bodiesOf(dilnoza)).toEqual(bodies);
  const threadId = threadIdOf([aziz.id, dilnoza.id]);
  expect(await app.read(threadId, 40)).toEqual(bodies);
});

test('time without a network uses no try, though the socket looks connected', async () => {
  const { aziz, dilnoza } = office;
  const app = startMessagingApp(office, aziz);
  await app.connect();
  app.device.network.set(false);
  await write(app, dilnoza, 'Liftdaman');
  expect(await bodiesOf(dilnoza)).toEqual([]);
  expect(app.outbox.getState().messages).toMatchObject([
    { state: 'sending', tries: 0 }
  ]);

  app.device.network.set(true);
  await emptied(app);
  expect(await bodiesOf(dilnoza)).toEqual(['Liftdaman']);
});

test('a message that can never go fails at once, holds up no other, and is kept', async () => {
  const { aziz, dilnoza } = office;
  const nobody = { id: '00000000-0000-4000-8000-00000000dead' };
  const app = startMessagingApp(office, aziz);
  await write(app, nobody, 'To nobody');
  await write(app, dilnoza, 'To Dilnoza');
  await app.connect();
  await until(app.outbox, state => state.messages.length === 1);

  expect(await bodiesOf(dilnoza)).toEqual(['To Dilnoza']);
  expect(app.notices.getState().notice.key[0]).toBe(
    'messages.failures.unknown_recipient'
  );
  await app.close();
  const { outbox } = startMessagingApp(office, aziz, app.device);
  const { messages } = await until(outbox, state => state.messages.length > 0);
  expect(messages).toMatchObject([{ body: 'To nobody', state: 'failed' }]);
});

test('a message that got through stops being shown as failed', async () => {
  const { aziz, dilnoza } = office;
  const app = startMessagingApp(office, aziz);
  await app.connect();
  app.intercept = async (name, send) => {
    const reply = await send();
    if (name !== 'message:send') return reply;
    throw new Refusal('unreachable', 'A proxy timed out', { status: 408 });
  };
  await write(app, dilnoza, 'Keldim');
  await until(app.outbox, state => state.messages[0].state === 'failed');

  await office.send(dilnoza, aziz, 'Yaxshi');
  await emptied(app);
  expect(await app.read(threadIdOf([aziz.id, dilnoza.id]))).toEqual([
    'Keldim',
    'Yaxshi'
  ]);
});

test('a message that the device cannot store is refused, not half sent', async () => {
  const { aziz, dilnoza } = office;
  const app = startMessagingApp(office, aziz);
  app.device.storage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(write(app, dilnoza, 'Salom')).rejects.toThrow('Disk full');
  expect(app.outbox.getState().messages).toEqual([]);
});
