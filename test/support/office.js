import { afterAll, afterEach, beforeAll, beforeEach } from '@jest/globals';

import { startFragileServer } from './fragileServer.js';
import { catchUp, connectDevice, draftTo } from './messagingDevice.js';
import { httpClient, startTestServer } from './server.js';

/** One server for a Jest file, and three new colleagues for each test. */
export const setUpOffice = () => {
  const opened = [];
  const closeLater = thing => {
    opened.push(thing);
    return thing;
  };
  const office = {
    request: ({ token }, route, body) =>
      office.server.request(route, { token, body }),
    /** Gives the body of a reply that must be a success. */
    ask: async (user, route, body) => {
      const reply = await office.request(user, route, body);
      if (reply.status >= 300) throw new Error(JSON.stringify(reply.body));
      return reply.body;
    },
    send: (sender, ...draft) =>
      office.ask(sender, 'POST /messages', draftTo(...draft)),
    catchUp: (user, since, { url } = office.server) =>
      catchUp(httpClient(url), user, since),
    connect: (user, { url } = office.server) =>
      connectDevice(url, user).then(closeLater),
    /** Another server process, by default on the same database. */
    addProcess: (settings = office.server.settings) =>
      startFragileServer(settings).then(closeLater)
  };

  beforeAll(async () => {
    office.server = await startTestServer();
  });
  beforeEach(async () => {
    [office.aziz, office.dilnoza, office.olga] = await Promise.all(
      [1, 2, 3].map(() => office.server.addSignedInUser())
    );
  });
  afterEach(() => Promise.all(opened.splice(0).map(thing => thing.close())));
  afterAll(() => office.server.close());
  return office;
};
