import { startTestServer } from './server.js';
import { startPbx } from '../../dev/pbx/index.js';
import { reportCallsTo } from '../../dev/pbx/reporter.js';

/** A server and a stand-in PBX, with three colleagues who each hum a tone. */
export const startOrganisation = async (settings, handedIn) => {
  const secrets = new Map();
  const secretOf = extension => secrets.get(extension);
  const secret = settings?.GATEWAY_SECRET;
  const reportCall = secret && reportCallsTo(() => server.url, secret);
  const pbx = await startPbx({ secretOf, reportCall });
  const server = await startTestServer(
    { SIP_PORT: String(pbx.port), ...settings },
    handedIn
  );

  const addUser = async ({ hertz = 440, ...details } = {}) => {
    const user = await server.addUser(details);
    secrets.set(user.extension, user.sipSecret);
    return { ...user, hertz };
  };

  const organisation = {
    server,
    pbx,
    secrets,
    addUser,
    ...(await addColleagues(addUser)),
    startPbxAgain: async () => {
      organisation.pbx = await startPbx({
        port: pbx.port,
        secretOf,
        reportCall
      });
    },
    close: () => Promise.all([server.close(), organisation.pbx.close()])
  };
  return organisation;
};

export const addColleagues = async addUser => {
  const [aziz, dilnoza, olga] = await Promise.all(
    [
      ['aziz', 'Aziz Rahimov', '2040', 440],
      ['dilnoza', 'Dilnoza Karimova', '2045', 880],
      ['olga', 'Ольга Петрова', '2042', 1240]
    ].map(([username, fullName, extension, hertz]) =>
      addUser({ username, fullName, extension, hertz })
    )
  );
  return { aziz, dilnoza, olga };
};
