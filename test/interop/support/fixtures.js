import { startBaresip } from './baresip.js';
import { startLinphone } from './linphone.js';
import { startSipNetwork } from './network.js';
import { listenForReports } from './reports.js';
import { startSipp } from './sipp.js';
import { startSoftphone } from './softphone.js';
import { TONES } from '../../contract/support/phones.js';
import { test as base, expect } from '../../support/fixtures.js';
import { addColleagues } from '../../support/organisation.js';
import { startTestServer } from '../../support/server.js';

export { expect };

const HERTZ = { ...TONES, 2100: 660, 2101: 1060 };

export const test = base.extend({
  transport: ['udp', { option: true }],
  pbxSettings: [{}, { option: true }],

  network: async ({ transport, pbxSettings }, provide, testInfo) => {
    const network = await startSipNetwork({ transport, pbxSettings });
    await provide(network);
    await network.close();
    if (testInfo.status === 'passed') return;
    for (const { output } of Object.values(network.programs)) {
      console.log(output());
    }
  },

  organisation: async ({ network, settings }, provide) => {
    const server = await startTestServer({
      PORT: String(network.ports.server),
      GATEWAY_SECRET: network.gatewaySecret,
      SIP_PORT: String(network.link.port),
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

  reports: async ({ network }, provide) => {
    const { reports, close } = await listenForReports(network);
    await provide(reports);
    close();
  },

  // The gateway's certificate comes from a CA made for this run.
  newDevice: ({ newDevice }, provide) =>
    provide(options => newDevice({ ignoreHTTPSErrors: true, ...options })),

  softphone: ({ network, newDevice }, provide) =>
    provide(async extension => {
      const hertz = HERTZ[extension];
      const page = await newDevice({ hertz });
      const { port } = network.link;
      return { hertz, ...(await startSoftphone(page, { extension, port })) };
    }),

  /** Starts other makers' programs on the PBX, and ends them with the test. */
  others: async ({ network: { ports } }, provide, testInfo) => {
    const pbx = `sip:127.0.0.1:${ports.pbx};transport=udp`;
    const started = [];
    const keep = async starting => started[started.push(await starting) - 1];
    const phone = start => (extension, options) =>
      keep(start({ extension, hertz: HERTZ[extension], pbx, ...options }));
    await provide({
      baresip: phone(startBaresip),
      linphone: phone(startLinphone),
      sipp: (scenario, values) => keep(startSipp(scenario, ports, values))
    });
    for (const program of started) {
      if (testInfo.status !== 'passed') console.log(program.output());
      await program.close();
    }
  },

  deskPhone: async ({ others }, provide) =>
    provide(await others.baresip('2100'))
});
