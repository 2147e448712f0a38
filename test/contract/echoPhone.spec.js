import { SECRETS, test } from './support/fixtures.js';
import { TONES } from './support/phones.js';
import { startEchoPhone } from '../../dev/colleague/echoPhone.js';
import { expectToHear } from '../support/chromium.js';

test('the engine runs on Node’s WebRTC, through a hold and a network change', async ({
  aziz
}) => {
  const echo = startEchoPhone({
    sip: { ...aziz.account, username: '2045', secret: SECRETS[2045] },
    displayName: 'Echo'
  });
  await new Promise(resolve =>
    echo.on('registration', ({ state }) => state === 'registered' && resolve())
  );

  const id = await aziz.do('call', '2045');
  await aziz.expectCall(id, { state: 'active' });
  await expectToHear(aziz.page, TONES[2040]);
  await aziz.do('hold', id, true);
  await aziz.do('checkConnection', { hasNetworkChanged: true });
  await aziz.expectCall(id, { reconnecting: false });
  await aziz.do('hold', id, false);
  await expectToHear(aziz.page, TONES[2040]);
  await echo.unregister();
  await aziz.expectCall(id, { endReason: 'remote' });
});
