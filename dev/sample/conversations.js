// What the invented ministry's sample accounts have written to each other.
import { accounts } from '@jarang/server/src/accounts/tables.js';
import { moveMessage } from '@jarang/server/src/messages/categories.js';
import { createReadMarker } from '@jarang/server/src/messages/marks.js';
import { draftsOf } from '@jarang/server/src/messages/sending.js';
import { prepareStore } from '@jarang/server/src/messages/store.js';
import {
  categories,
  messages,
  templates
} from '@jarang/server/src/messages/tables.js';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { sampleLogins } from './people.js';

const HOUR = 60;
const DAY = 24 * HOUR;
const UNREAD_FOR_MINUTES = 45;
const EVERYONE = sampleLogins.map(login => login.username).join(' ');

// Minutes ago, sender, recipients, and the text or the line that it forwards.
const LINES = [
  [
    3 * DAY,
    'staff2100',
    EVERYONE,
    'Шанба куни 09:00 дан 12:00 гача серверларда техник ишлар бўлади. Ҳужжатларни жума куни сақлаб қўйинг.'
  ],
  [3 * DAY - 12, 'sardor', `staff2100 ${EVERYONE}`, 'Telefonlar ishlaydimi?'],
  [3 * DAY - 15, 'staff2100', EVERYONE, 'Ҳа, алоқа узилмайди.'],
  [
    2 * DAY,
    'staff2103',
    'dilnoza',
    'Таътил жадвалини ойнинг 20-санасигача кадрлар бўлимига топширинг.'
  ],
  [2 * DAY - 20, 'dilnoza', 'aziz olga sardor', { forwards: 3 }],
  [
    DAY + 2 * HOUR,
    'olga',
    'aziz',
    'Азиз, добрый день. Договор с поставщиком уже согласован?'
  ],
  [
    DAY + 110,
    'aziz',
    'olga',
    'Добрый день! Юристы вернули с двумя замечаниями, исправлю сегодня.'
  ],
  [DAY + 105, 'olga', 'aziz', 'Спасибо, жду.'],
  [
    DAY,
    'dilnoza',
    'aziz',
    'Assalomu alaykum, Aziz aka. Choraklik hisobot qachon tayyor boʻladi?'
  ],
  [
    DAY - 6,
    'aziz',
    'dilnoza',
    'Va alaykum assalom. Ertaga tushgacha yuboraman, ikki viloyatdan maʼlumot kutyapmiz.'
  ],
  [5 * HOUR, 'sardor', 'olga', 'Ольга, пропуска для делегации готовы?'],
  [3 * HOUR, 'aziz', 'dilnoza', 'Hisobotni devonxonaga topshirdim.'],
  ...['aziz', 'dilnoza', 'olga', 'sardor'].map(name => [
    2 * HOUR,
    'malika',
    name,
    'Bugun joyimdaman. Savol boʻlsa, yozing yoki 2045 ga qoʻngʻiroq qiling.'
  ]),
  [40, 'olga', 'sardor', 'Готовы, можно забрать на первом этаже.'],
  [
    25,
    'sardor',
    'aziz dilnoza olga',
    'Yigʻilish kichik zalga koʻchirildi, vaqti oʻzgarmadi.'
  ],
  [9, 'dilnoza', 'aziz', 'Rahmat, oldim.'],
  [
    8,
    'dilnoza',
    'aziz',
    '3-jadval boʻyicha savolim bor. Boʻshaganingizda qoʻngʻiroq qilasizmi?'
  ]
];

const TEMPLATES = [
  {
    title: 'Yigʻilishdaman',
    body: 'Hozir yigʻilishdaman. Tugashi bilan qoʻngʻiroq qilaman.'
  },
  {
    title: 'Hujjat tayyor',
    body: 'Hujjat imzolandi, devonxonadan olib ketishingiz mumkin.'
  },
  {
    title: 'Перезвоните',
    body: 'Перезвоните мне, пожалуйста, когда освободитесь.'
  }
];

const writeLines = async (services, idOf) => {
  const storeDrafts = prepareStore(services.db);
  const markRead = createReadMarker(services);
  const ids = LINES.map(() => randomUUID());

  for (const [index, [minutesAgo, from, to, said]] of LINES.entries()) {
    const drafts = draftsOf(idOf(from), {
      id: ids[index],
      recipientIds: to.split(' ').map(idOf),
      ...(said.forwards
        ? { forwardedFromId: ids[said.forwards] }
        : { body: said })
    });
    for (const [id, { message }] of await storeDrafts(drafts)) {
      await services.db
        .update(messages)
        .set({ sentAt: new Date(Date.now() - minutesAgo * 60_000) })
        .where(eq(messages.id, id));
      if (minutesAgo < UNREAD_FOR_MINUTES) continue;
      for (const readerId of message.recipientIds) {
        await markRead(readerId, {
          threadId: message.threadId,
          upTo: message.order
        });
      }
    }
  }
  return ids;
};

export const seedConversations = async services => {
  const { db } = services;
  const users = await db.select().from(accounts);
  const idOf = name => users.find(user => user.username === name).id;
  const [noticeId] = await writeLines(services, idOf);

  for (const { username } of sampleLogins) {
    const userId = idOf(username);
    const categoryId = randomUUID();
    await db
      .insert(categories)
      .values({ userId, id: categoryId, name: 'Muhim' });
    await moveMessage(services, userId, { id: noticeId, categoryId });
    for (const template of TEMPLATES) {
      await db
        .insert(templates)
        .values({ userId, id: randomUUID(), ...template });
    }
  }
};
