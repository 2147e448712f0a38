import { randomUUID } from 'node:crypto';

import {
  startMessagingApp,
  until
} from '../../../../test/support/messagingApp.js';
import { setUpOffice } from '../../../../test/support/office.js';

const office = setUpOffice();

test('templates follow the user to another device, and stay readable offline', async () => {
  const app = startMessagingApp(office, office.aziz);
  await app.connect();
  const template = { title: 'Band', body: 'Hozir bandman.' };
  await office.ask(office.aziz, 'POST /templates', template);
  await until(app.templates, state => state.items.length === 1);
  await app.close();

  const { templates } = startMessagingApp(office, office.aziz, app.device);
  const { items } = await until(templates, state => state.tag !== null);
  expect(items).toMatchObject([template]);
});

test('saving again after a lost answer leaves one template, in its last wording', async () => {
  const id = randomUUID();
  await office.ask(office.aziz, 'POST /templates', {
    id,
    title: 'Band',
    body: 'Hozir'
  });
  const { templates } = startMessagingApp(office, office.aziz);
  const reworded = { id, title: 'Band', body: 'Hozir bandman.' };
  await templates.getState().add(reworded);

  expect(await office.ask(office.aziz, 'GET /templates')).toMatchObject({
    templates: [reworded]
  });
});
