import { INBOX_ID } from '@jarang/shared/messages.js';

import { ECHO_EXTENSION, sampleLogins } from './people.js';
import { seedSampleOrganisation } from './seed.js';
import { connectDevice, draftTo } from '../../test/support/messagingDevice.js';
import { startTestServer } from '../../test/support/server.js';
import { startReplying } from '../colleague/replies.js';

test('a sample account starts with threads and templates, and 2045 replies', async () => {
  const server = await startTestServer();
  await seedSampleOrganisation(server.services);
  const echo = sampleLogins.find(login => login.extension === ECHO_EXTENSION);
  const { body: malika } = await server.logIn(echo);
  const { body: aziz } = await server.logIn(sampleLogins[0]);
  const colleague = startReplying(server.url, malika);
  await new Promise(resolve => colleague.once('connect', resolve));
  const phone = await connectDevice(server.url, aziz);

  try {
    const { body: first } = await server.request('GET /messages/threads', aziz);
    expect(first.threads).toHaveLength(5);
    expect(first.unreadCounts).toEqual({ [INBOX_ID]: 3 });
    expect(
      (await server.request('GET /templates', aziz)).body.templates
    ).toHaveLength(3);

    const { id, threadId } = await phone.ask(
      'message:send',
      draftTo(malika, 'Salom')
    );
    expect(await phone.hear('message:read')).toMatchObject([{ ids: [id] }]);
    expect(await phone.hear('message:new')).toMatchObject([
      { threadId, senderId: malika.id }
    ]);
  } finally {
    colleague.close();
    phone.close();
    await server.close();
  }
});
