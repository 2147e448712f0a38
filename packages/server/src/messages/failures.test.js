import { map, range, sortBy, sortedUniq, times } from 'lodash';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import { draftTo } from '../../../../test/support/messagingDevice.js';
import { setUpOffice } from '../../../../test/support/office.js';
import {
  createTestSettings,
  httpClient
} from '../../../../test/support/server.js';

const office = setUpOffice();
const { addProcess, catchUp, connect } = office;

const USERS = 8;
const EACH_SENDS = 60;

const progress = new EventEmitter().setMaxListeners(0);
const until = async isDone => {
  while (!isDone()) await once(progress, 'change');
};

/** Keeps a mailbox as the contract says, catching up only when it is told to. */
const connectPhone = async (user, server) => {
  const device = await connect(user, server);
  const phone = { user, held: new Map(), acknowledged: [], refusals: [] };
  let cursor;
  let turn = Promise.resolve();

  const insist = async (event, payload) => {
    for (;;) {
      await device.until(() => device.socket.connected);
      const answer = await device.ask(event, payload).catch(() => null);
      if (answer && !answer.error) return answer;
      phone.refusals.push(answer?.status ?? 'disconnected');
      progress.emit('change');
      await pause(20);
    }
  };
  const keep = page => {
    for (const message of page.messages) phone.held.set(message.id, message);
    ({ cursor } = page);
    progress.emit('change');
    return page;
  };
  const update = (message, step) => {
    turn = turn.then(async () => {
      if (step && step.after === cursor)
        return keep({ ...step, messages: [message] });
      while (keep(await insist('message:catch-up', { since: cursor })).more);
    });
  };
  for (const event of ['connect', 'message:stale', 'message:new']) {
    device.socket.on(event, update);
  }
  update();

  phone.send = async draft => {
    const { step, ...message } = await insist('message:send', draft);
    phone.acknowledged.push(message);
    update(message, step);
  };
  return phone;
};

const FAULTS = {
  'is killed': async server => {
    await server.stop('SIGKILL');
    return server.startAgain;
  },
  'loses its database': ({ link }) => {
    link.cut();
    return link.mend;
  }
};

describe.each([1, 2])('of %i server processes', count => {
  afterEach(() => office.server.startAgain());

  test.each(Object.keys(FAULTS))(
    'one %s amid sends, and nothing is lost, doubled or reordered',
    async fault => {
      const users = await Promise.all(
        times(USERS, () => office.server.addSignedInUser())
      );
      await office.server.stop();
      const servers = await Promise.all(times(count, () => addProcess()));
      const phones = await Promise.all(
        users.map((user, index) => connectPhone(user, servers[index % count]))
      );
      const all = key => phones.flatMap(phone => phone[key]);

      let isTroubled = true;
      const sending = phones.map(async (phone, index) => {
        for (let n = 0; isTroubled || n < EACH_SENDS; n++) {
          const others = range(1, 2 + (n % 3)).map(
            far => users[(index + far) % USERS]
          );
          await phone.send(draftTo(others, `${n}`));
          // Those on the sound process would reach the send rate otherwise.
          if (n > EACH_SENDS) await pause(20);
        }
      });
      for (let round = 0; round < 2; round++) {
        const { acknowledged, refusals } = phones[0];
        const enough = acknowledged.length + 15;
        await until(() => acknowledged.length >= enough);
        const refused = refusals.length;
        const repair = await FAULTS[fault](servers[0]);
        await until(() => refusals.length > refused);
        await repair();
      }
      isTroubled = false;
      await Promise.all(sending);

      const sent = sortBy(all('acknowledged'), 'order');
      expect(sortedUniq(map(sent, 'order'))).toHaveLength(sent.length);
      expect([503, 'disconnected']).toEqual(
        expect.arrayContaining(all('refusals'))
      );
      for (const { user, held, acknowledged } of phones) {
        const own = sent.filter(it =>
          [it.senderId, ...it.recipientIds].includes(user.id)
        );
        await until(() => held.size >= own.length);
        const stored = await catchUp(user, '', servers[0]);
        expect(map(stored.messages, 'id')).toEqual(map(own, 'id'));
        expect(sortBy([...held.values()], 'order')).toEqual(stored.messages);
        expect(stored.messages.filter(it => it.senderId === user.id)).toEqual(
          acknowledged
        );
      }
    }
  );
});

test('a commit whose answer is cut off reaches its recipient once the link is back', async () => {
  const { aziz, dilnoza } = office;
  await office.server.stop();
  const server = await addProcess();
  const [sender, recipient] = await Promise.all(
    [aziz, dilnoza].map(it => connect(it, server))
  );
  const draft = draftTo(dilnoza, 'Stored in silence');

  server.link.cutAtAnswer(draft.id);
  expect(await sender.ask('message:send', draft)).toMatchObject({
    status: 503
  });
  server.link.mend();

  await recipient.hear('message:stale');
  await office.server.startAgain();
  const { messages } = await recipient.ask('message:catch-up', {});
  expect(messages).toMatchObject([draft]);
  expect(await sender.ask('message:send', draft)).toMatchObject({
    order: messages[0].order
  });
  expect(await server.stop('SIGTERM')).toMatchObject({ code: 0 });
});

test('SIGTERM acknowledges whatever it has stored', async () => {
  const { aziz, dilnoza } = office;
  const server = await addProcess();
  const phone = await connect(aziz, server);
  const answers = range(900).map(n =>
    phone.ask('message:send', draftTo(dilnoza, `${n}`)).catch(() => ({}))
  );
  await answers[0];

  expect(await server.stop('SIGTERM')).toMatchObject({ code: 0 });

  const acknowledged = map(await Promise.all(answers), 'id').filter(Boolean);
  expect(map((await catchUp(dilnoza)).messages, 'id')).toEqual(acknowledged);
});

test('long and short messages cross to another process in order', async () => {
  const { aziz, dilnoza } = office;
  const recipient = await connect(dilnoza);
  await recipient.ask('presence:follow', { ids: [aziz.id] });
  const sender = await connect(aziz, await addProcess());
  await recipient.hear('presence:changed');
  const drafts = range(40).map(n =>
    draftTo(dilnoza, 'я'.repeat(n % 2 ? 1 : 3620 + n * 10))
  );

  for (const draft of drafts) await sender.ask('message:send', draft);

  expect(await recipient.hear('message:new', 40)).toMatchObject(drafts);
});

test('processes that start at once on an empty database all come up', async () => {
  const { settings, dropDatabase } = await createTestSettings();
  try {
    const servers = await Promise.all(times(3, () => addProcess(settings)));
    for (const { url } of servers) {
      expect((await httpClient(url)('GET /health')).status).toBe(200);
    }
  } finally {
    await dropDatabase();
  }
});
