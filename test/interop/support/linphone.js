import { mkdirSync, writeFileSync } from 'node:fs';

import { SAMPLE_RATE, samplesIn } from './hearing.js';
import { startProcess } from '../../support/processes.js';
import { scratchFolder, writeToneFile } from '../../support/tones.js';

// No STUN server, provisioning address or update check is named. Its network
// monitor would take it offline on a machine that has nothing but loopback.
const settingsFor = (extension, pbx) => `[sip]
bind_address=127.0.0.1
sip_port=-1
sip_tcp_port=-1
sip_tls_port=0
use_ipv6=0
auto_net_state_mon=0
register_only_when_network_is_up=0
default_proxy=0
[rtp]
bind_address=127.0.0.1
audio_rtp_port=-1
[net]
firewall_policy=0
dns_srv_enabled=0
[misc]
add_missing_audio_codecs=0
[audio_codec_0]
mime=PCMU
rate=8000
channels=1
enabled=1
[sound]
echocancellation=0
[auth_info_0]
username=${extension}
passwd=secret-${extension}
[proxy_0]
reg_proxy=<${pbx}>
reg_route=<${pbx};lr>
reg_identity=sip:${extension}@127.0.0.1
reg_sendregister=1
publish=0
`;

/** linphonec as an ordinary extension, with files for microphone and speaker. */
export const startLinphone = async ({ extension, hertz, pbx }) => {
  const folder = scratchFolder();
  const tone = writeToneFile(hertz, { sampleRate: SAMPLE_RATE, seconds: 120 });
  mkdirSync(`${folder}/.local/share/linphone`, { recursive: true });
  writeFileSync(`${folder}/linphonerc`, settingsFor(extension, pbx));

  const linphone = startProcess('linphonec', ['-c', `${folder}/linphonerc`], {
    env: { PATH: process.env.PATH, HOME: folder }
  });
  const command = line => linphone.child.stdin.write(`${line}\n`);
  command('soundcard use files');
  command(`play ${tone}`);
  command(`record ${folder}/heard.wav`);
  // It says nothing of its registration unless asked.
  const asking = setInterval(command, 200, 'status register');
  await linphone
    .waitFor(/registered, identity/)
    .finally(() => clearInterval(asking));

  return {
    extension,
    hertz,
    command,
    waitFor: linphone.waitFor,
    output: linphone.output,
    dial: number => command(`call ${number}`),
    ringing: from => linphone.waitFor(/Receiving new incoming call/, from),
    answer: () => command('answer'),
    hangUp: () => command('terminate'),
    hold: () => {
      command('pause');
      return linphone.waitFor(/is now paused/, linphone.output().length);
    },
    heard: () => samplesIn(`${folder}/heard.wav`),
    close: () => linphone.stop('SIGKILL')
  };
};
