import { startBaresip } from './baresip.js';
import { startSipNetwork } from './network.js';
import { test as base, expect } from '../../support/fixtures.js';
import { addColleagues } from '../../support/organisation.js';
import { startTestServer } from '../../support/server.js';

export { expect };

export const DESK = { extension: '2100', hertz: 660 };

export const test = base.extend({
  transport: ['udp', { option: true }],

  network: async ({ transport }, provide, testInfo) => {
    const network = await startSipNetwork({ transport });
    await provide(network);
    if (testInfo.status !== 'passed') console.log(network.logs());
    await network.close();
  },

  organisation: async ({ network, settings }, provide) => {
    const server = await startTestServer({
      SIP_PORT: String(network.appPort),
      SIP_TRANSPORT: 'wss',
      ...settings
    });
    const addUser = async ({ hertz, ...user }) => ({
      hertz,
      ...(await server.addUser({
        ...user,
        sipSecret: `secret-${user.extension}`
      }))
    });
    await provide({ server, addUser, ...(await addColleagues(addUser)) });
    await server.close();
  },

  // The gateway's certificate comes from a CA made for this run.
  newDevice: ({ newDevice }, provide) =>
    provide(options => newDevice({ ignoreHTTPSErrors: true, ...options })),

  deskPhone: async ({ network }, provide, testInfo) => {
    const phone = await startBaresip({ ...DESK, pbxPort: network.phonePort });
    await provide(phone);
    if (testInfo.status !== 'passed') console.log(phone.output());
    await phone.close();
  }
});
