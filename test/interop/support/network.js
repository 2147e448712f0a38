import { randomInt } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { issueCertificates } from './certificates.js';
import { freePort, startProcess } from '../../support/processes.js';
import { findProgram } from '../../support/programs.js';
import { scratchFolder } from '../../support/tones.js';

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

/** The gateway as it is deployed, in front of a plain PBX, all on loopback. */
export const startSipNetwork = async ({ transport = 'udp' } = {}) => {
  const [appPort, trunkPort, phonePort, streamPort, mediaPort] =
    await Promise.all(Array.from({ length: 5 }, freePort));
  const certificates = issueCertificates();
  const TLS_CONFIG = `${certificates}/tls.cfg`;
  writeFileSync(
    TLS_CONFIG,
    readFileSync(deployed('tls.cfg'), 'utf8').replaceAll(
      '/etc/jarang',
      certificates
    )
  );

  const isUdp = transport === 'udp';
  const [pbx, rtpengine] = await Promise.all([
    startKamailio(here('pbx.cfg'), {
      TLS_CONFIG,
      PHONE_SOCKET: `udp:127.0.0.1:${phonePort}`,
      ...(!isUdp && { GATEWAY_SOCKET: `${transport}:127.0.0.1:${streamPort}` })
    }),
    startRtpengine(mediaPort)
  ]);
  const gateway = await startKamailio(deployed('kamailio.cfg'), {
    TLS_CONFIG,
    APP_SOCKET: `tls:127.0.0.1:${appPort}`,
    PBX_SOCKET: `${transport}:127.0.0.1:${trunkPort}`,
    PBX_IP: '127.0.0.1',
    PBX_PORT: isUdp ? phonePort : streamPort,
    RTPENGINE_SOCKET: `udp:127.0.0.1:${mediaPort}`
  });

  const programs = [gateway, pbx, rtpengine];
  return {
    appPort,
    phonePort,
    certificates,
    logs: () => programs.map(program => program.output()).join('\n'),
    close: () => Promise.all(programs.map(program => program.stop()))
  };
};
