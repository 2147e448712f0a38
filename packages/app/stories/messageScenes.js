import { Refusal } from '@jarang/shared/errors.js';
import { MESSAGE_EVENTS, threadIdOf } from '@jarang/shared/messages.js';

import { settle } from './scenes';
import { otherStaff, people } from '../../../dev/scripted/people.js';

const { aziz, dilnoza, olga } = people;
const [sardor, ulugbek, gulchehra] = otherStaff;

const hoursAgo = hours => new Date(Date.now() - hours * 3600_000).toISOString();

const threadWith = (...colleagues) => {
  const recipientIds = colleagues.map(colleague => colleague.id);
  return { id: threadIdOf([aziz.id, ...recipientIds]), recipientIds };
};

export const withDilnoza = threadWith(dilnoza);
export const withGroup = threadWith(olga, sardor);

// Sender, recipients, hours ago, text and other fields.
const MESSAGES = [
  [gulchehra, [aziz], 120, 'Delegatsiya dasturi tasdiqlandi.', { read: true }],
  [ulugbek, [aziz], 28, 'Сафар харажатлари ҳисоботи тайёр.', { read: true }],
  [dilnoza, [aziz], 26, 'Assalomu alaykum! Smeta tayyormi?', { read: true }],
  [
    aziz,
    [dilnoza],
    25,
    'Vaalaykum assalom. Ertaga ertalab yuboraman.',
    { readByOthers: true }
  ],
  [aziz, [olga, sardor], 4, 'Yigʻilish soat 15:00 da.', { readByOthers: true }],
  [olga, [aziz, sardor], 3.2, 'Договор согласован, замечаний нет.'],
  [olga, [aziz, sardor], 3.1, 'Принесу два экземпляра.'],
  [sardor, [aziz, olga], 3, 'Proyektorni ulab qoʻyaman.'],
  [
    aziz,
    [dilnoza],
    2,
    'Договор согласован, замечаний нет.',
    { originalSenderId: olga.id }
  ],
  [dilnoza, [aziz], 0.2, 'Rahmat! Toʻlovni bugun oʻtkazamiz.']
];

export const TEMPLATES = [
  {
    id: 'meeting',
    title: 'Yigʻilishdaman',
    body: 'Hozir yigʻilishdaman. Tugashi bilan oʻzim qoʻngʻiroq qilaman.'
  },
  {
    id: 'signature',
    title: 'На подпись',
    body: 'Документы готовы. Прошу подписать их сегодня до 17:00.'
  }
];

export const addConversations = async ({ session, writeToAziz }) => {
  await session.categories.getState().add({ id: 'orders', name: 'Buyruqlar' });
  await Promise.all(TEMPLATES.map(session.templates.getState().add));
  return MESSAGES.map(([sender, recipients, age, body, fields]) =>
    writeToAziz(sender, body, {
      recipientIds: recipients.map(recipient => recipient.id),
      sentAt: hoursAgo(age),
      ...fields
    })
  );
};

/** One message to Dilnoza is refused, and the next waits for a connection. */
export const goOfflineWithUnsent = async ({ server, session, runtime }) => {
  const { send } = session.outbox.getState();
  server.answers[MESSAGE_EVENTS.send] = () => {
    throw new Refusal('invalid_request', 'Refused', { status: 400 });
  };
  await send(withDilnoza.recipientIds, 'Hisob raqami oʻzgardi.');
  await settle();
  runtime.notices.getState().dismiss();
  server.setReachable(false);
  await send(withDilnoza.recipientIds, 'Yangisini hozir yozaman.');
};
