import { afterAll, afterEach, beforeAll, beforeEach } from '@jest/globals';

import { catchUp, connectDevice, draftTo } from './messagingDevice.js';
import { startTestServer } from './server.js';

/** One server for a Jest file, and three new colleagues for each test. */
export const setUpOffice = () => {
  const devices = [];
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
    catchUp: (user, since) => catchUp(office.server.request, user, since),
    connect: async (user, { url } = office.server) => {
      const device = await connectDevice(url, user);
      devices.push(device);
      return device;
    }
  };

  beforeAll(async () => {
    office.server = await startTestServer();
  });
  beforeEach(async () => {
    [office.aziz, office.dilnoza, office.olga] = await Promise.all(
      [1, 2, 3].map(() => office.server.addSignedInUser())
    );
  });
  afterEach(() => devices.splice(0).forEach(device => device.close()));
  afterAll(() => office.server.close());
  return office;
};
