import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import net from 'node:net';

import { WAV_HEADER_BYTES } from '@jarang/shared/wav.js';

import { freePort, startProcess } from '../../support/processes.js';
import { scratchFolder, writeToneFile } from '../../support/tones.js';

const SAMPLE_RATE = 8000;

/** An ordinary extension: baresip on plain UDP and G.711, humming a tone. */
export const startBaresip = async ({ extension, hertz, pbxPort }) => {
  const folder = scratchFolder();
  const controlPort = await freePort();
  const tone = writeToneFile(hertz, { sampleRate: SAMPLE_RATE, seconds: 120 });
  writeFileSync(
    `${folder}/config`,
    `sip_listen 127.0.0.1:0
net_interface 127.0.0.1
dns_server 127.0.0.1:9
audio_source aufile,${tone}
audio_player aubridge,speaker
audio_alert aubridge,bell
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
ctrl_tcp_listen 127.0.0.1:${controlPort}
snd_path ${folder}
`
  );
  writeFileSync(
    `${folder}/accounts`,
    `<sip:${extension}@127.0.0.1:${pbxPort}>;auth_pass=secret-${extension}\n`
  );

  const baresip = startProcess('baresip', ['-4', '-f', folder]);
  await baresip.waitFor(/200 OK/);
  const control = net.connect(controlPort, '127.0.0.1').resume();
  await once(control, 'connect');

  return {
    waitFor: baresip.waitFor,
    output: baresip.output,
    command: (command, params) => {
      const json = JSON.stringify({ command, params });
      control.write(`${json.length}:${json},`);
    },
    heard: () => {
      const dump = readdirSync(folder).findLast(it => it.endsWith('-dec.wav'));
      const bytes = dump ? readFileSync(`${folder}/${dump}`) : Buffer.alloc(0);
      const samples = [];
      for (let at = WAV_HEADER_BYTES; at + 1 < bytes.length; at += 2) {
        samples.push(bytes.readInt16LE(at) / 32768);
      }
      return { samples, sampleRate: SAMPLE_RATE };
    },
    close: () => {
      control.destroy();
      return baresip.stop('SIGKILL');
    }
  };
};
