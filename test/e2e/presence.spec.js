import { expect, test } from '../support/fixtures.js';
import { button, connectCall, openTab, toggle } from '../support/screens.js';

test('the Directory shows who is free, and nothing while the server is away', async ({
  openApp,
  organisation: { aziz, dilnoza, olga, server }
}) => {
  const page = await openApp(aziz);
  const expectHer = (...word) =>
    expect(
      button(page, ['Dilnoza Karimova', '2045', ...word].join(', '))
    ).toBeVisible();
  await openTab(page, 'Directory');
  await expectHer('Offline');

  const [hers, other] = await Promise.all([openApp(dilnoza), openApp(olga)]);
  await expectHer('Available');
  await connectCall(hers, other, olga.extension);
  await expectHer('On a call');

  await server.stop();
  await expectHer();
  await server.startAgain();
  await expectHer('On a call');

  await button(hers, 'End').click();
  await expectHer('Available');

  await button(hers, 'Settings').click();
  await toggle(hers, 'Do not disturb');
  await expectHer('Do not disturb');
});
