import { randomInt, randomUUID } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { issueCertificates } from './certificates.js';
import { startLink } from './link.js';
import { freePort, startProcess } from '../../support/processes.js';
import { findProgram } from '../../support/programs.js';
import { scratchFolder } from '../../support/tones.js';

const PORT_NAMES = 'apps gateway pbx pbxStream media server trunk'.split(' ');

const here = name => fileURLToPath(new URL(name, import.meta.url));
const deployed = name => here(`../../../deploy/gateway/${name}`);

const startKamailio = async (file, settings) => {
  const kamailio = startProcess(
    findProgram('kamailio'),
    ['-DD', '-E', '-n', '1', '-N', '1', '-f', file, '-Y', scratchFolder()],
    { env: { ...process.env, ...settings } }
  );
  await kamailio.waitFor(/is ready/);
  return kamailio;
};

const startRtpengine = async port => {
  const firstMediaPort = 10_000 + randomInt(20) * 1000;
  const rtpengine = startProcess(findProgram('rtpengine'), [
    `--config-file=${deployed('rtpengine.conf')}`,
    '--interface=127.0.0.1',
    `--listen-ng=127.0.0.1:${port}`,
    `--port-min=${firstMediaPort}`,
    `--port-max=${firstMediaPort + 999}`,
    '--foreground',
    '--log-stderr'
  ]);
  await rtpengine.waitFor(/Startup complete/);
  return rtpengine;
};

const countMediaLegs = async port => {
  const socket = dgram.createSocket('udp4').bind(0, '127.0.0.1');
  socket.send(`${randomUUID()} {"command":"list"}`, port, '127.0.0.1');
  const [reply] = await once(socket, 'message');
  socket.close();
  return JSON.parse(reply.subarray(reply.indexOf(' '))).calls.length;
};

const writeTlsConfig = certificates => {
  const file = `${certificates}/tls.cfg`;
  const text = readFileSync(deployed('tls.cfg'), 'utf8');
  writeFileSync(file, text.replaceAll('/etc/jarang', certificates));
  return file;
};

/**
 * The gateway as it is deployed, in front of a plain PBX, all on loopback. Apps
 * reach it through `link`, and it reports to a server on `ports.server`.
 */
export const startSipNetwork = async ({
  transport = 'udp',
  pbxSettings
} = {}) => {
  const ports = {};
  for (const name of PORT_NAMES) ports[name] = await freePort();
  const certificates = issueCertificates();
  const TLS_CONFIG = writeTlsConfig(certificates);
  const gatewaySecret = randomUUID();
  const isUdp = transport === 'udp';
  const pbxPort = isUdp ? ports.pbx : ports.pbxStream;

  const starters = {
    rtpengine: () => startRtpengine(ports.media),
    pbx: () =>
      startKamailio(here('pbx.cfg'), {
        TLS_CONFIG,
        PHONE_SOCKET: `udp:127.0.0.1:${ports.pbx}`,
        TRUNK_PORT: ports.trunk,
        ...(!isUdp && {
          GATEWAY_SOCKET: `${transport}:127.0.0.1:${ports.pbxStream}`
        }),
        ...pbxSettings
      }),
    gateway: () =>
      startKamailio(deployed('kamailio.cfg'), {
        TLS_CONFIG,
        APP_SOCKET: `tls:127.0.0.1:${ports.apps}`,
        PBX_SOCKET: `${transport}:127.0.0.1:${ports.gateway}`,
        PBX_IP: '127.0.0.1',
        PBX_PORT: pbxPort,
        RTPENGINE_SOCKET: `udp:127.0.0.1:${ports.media}`,
        SERVER_URL: `http://127.0.0.1:${ports.server}`,
        SERVER_CA: `${certificates}/ca.pem`,
        GATEWAY_SECRET: gatewaySecret,
        no_proxy: '*'
      })
  };
  const programs = {};
  const start = async (...names) => {
    for (const name of names) programs[name] = await starters[name]();
  };
  const stop = (...names) =>
    Promise.all(names.map(name => programs[name].stop()));

  await start(...Object.keys(starters));
  const link = await startLink(ports.apps);

  return {
    ports,
    pbx: `sip:127.0.0.1:${pbxPort};transport=${transport}`,
    link,
    programs,
    certificates,
    gatewaySecret,
    start,
    stop,
    mediaLegs: () => countMediaLegs(ports.media),
    close: () => {
      link.close();
      return stop(...Object.keys(programs));
    }
  };
};
