import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import net from 'node:net';

import { SAMPLE_RATE, samplesIn } from './hearing.js';
import { freePort, startProcess } from '../../support/processes.js';
import { scratchFolder, writeToneFile } from '../../support/tones.js';

/**
 * An ordinary extension: baresip on plain SIP and G.711, humming a tone. Its
 * output holds every SIP message.
 */
export const startBaresip = async ({
  extension,
  hertz,
  pbx,
  answerMode = 'manual'
}) => {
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
    `<sip:${extension}@127.0.0.1>;outbound="${pbx}";auth_pass=secret-${extension};answermode=${answerMode}\n`
  );

  const baresip = startProcess('baresip', ['-4', '-s', '-f', folder]);
  await baresip.waitFor(/\[\d bindings?\]/);
  let events = '';
  const control = net.connect(controlPort, '127.0.0.1').setNoDelay();
  control.setEncoding('utf8').on('data', text => (events += text));
  await once(control, 'connect');

  const command = (command, params) => {
    const json = JSON.stringify({ command, params });
    control.write(`${json.length}:${json},`);
  };

  return {
    extension,
    hertz,
    command,
    waitFor: baresip.waitFor,
    output: baresip.output,
    dial: number => command('dial', number),
    ringing: from => baresip.waitFor(/Incoming call from/, from),
    answer: () => command('accept'),
    hangUp: () => command('hangup'),
    keysHeard: () =>
      [...events.matchAll(/CALL_DTMF_START.*?"param":"(.)"/g)]
        .map(([, key]) => key)
        .join(''),
    heard: () =>
      readdirSync(folder)
        .filter(name => name.endsWith('-dec.wav'))
        .flatMap(name => samplesIn(`${folder}/${name}`)),
    close: () => {
      control.destroy();
      return baresip.stop('SIGKILL');
    }
  };
};
