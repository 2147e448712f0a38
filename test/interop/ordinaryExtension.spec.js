import { expect, test } from './support/fixtures.js';
import { expectAudioBothWays } from './support/hearing.js';
import { expectToHear } from '../support/chromium.js';
import { button, connectCall, dial } from '../support/screens.js';

for (const transport of ['udp', 'tcp', 'tls']) {
  test.describe(`with the PBX on ${transport}`, () => {
    test.use({ transport });

    test('the app calls a plain G.711 phone, and each hears the other', async ({
      openApp,
      organisation: { aziz },
      deskPhone
    }) => {
      const page = await openApp(aziz);
      await dial(page, deskPhone.extension);
      await deskPhone.waitFor(/Incoming call from: Aziz Rahimov/);
      deskPhone.answer();
      await expectAudioBothWays({ page, ...aziz }, deskPhone);

      await button(page, 'End').click();
      await deskPhone.waitFor(/terminated/);
    });

    test('a plain G.711 phone calls the app, and each hears the other', async ({
      openApp,
      organisation: { aziz },
      deskPhone
    }) => {
      const page = await openApp(aziz);
      deskPhone.dial(aziz.extension);
      await button(page, 'Accept').click();
      await expectAudioBothWays({ page, ...aziz }, deskPhone);

      deskPhone.hangUp();
      await expect(button(page, 'End')).toBeHidden();
    });
  });
}

test('two apps call each other through the gateway', async ({
  network,
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [caller, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await connectCall(caller, callee, dilnoza.extension);
  await expectToHear(caller, dilnoza.hertz);
  await expectToHear(callee, aziz.hertz);

  await button(callee, 'End').click();
  await expect(button(caller, 'End')).toBeHidden();
  expect(await network.mediaLegs()).toBe(0);
});
