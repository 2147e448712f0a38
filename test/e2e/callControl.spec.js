import {
  expectNotToHear,
  expectToHear,
  soundingTones
} from '../support/chromium.js';
import { expect, test } from '../support/fixtures.js';
import {
  alert,
  button,
  connectCall,
  dial,
  historyRows,
  openTab,
  status
} from '../support/screens.js';

const party = (page, { fullName }) =>
  page.getByRole('heading', { name: fullName });

const transfer = async (page, mode, { fullName }) => {
  await button(page, 'Transfer').click();
  await openTab(page, mode);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: fullName })
    .click();
};

/** Dilnoza is talking to Aziz, and Olga's phone is idle. */
const openThreePhones = async (openApp, { aziz, dilnoza, olga }) => {
  const [page, caller, third] = await Promise.all(
    [aziz, dilnoza, olga].map(user => openApp(user))
  );
  await connectCall(caller, page, aziz.extension);
  return { page, caller, third };
};

test('acceptance 4: a call is held, resumed and listed as answered', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, callee] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await connectCall(page, callee, '2045');

  await button(page, 'Hold').click();
  await expect(status(page, 'On hold')).toBeVisible();
  await expect(status(callee, 'They put you on hold')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  await expectNotToHear(callee, aziz.hertz);

  await button(page, 'Minimise').click();
  await openTab(page, 'History');
  await button(page, /^Return to call, Dilnoza Karimova/).click();
  await button(page, 'Resume').click();
  await expect(status(page, 'Active')).toBeVisible();
  await expectToHear(callee, aziz.hertz);

  await button(page, 'End').click();
  await expect(historyRows(page)).toHaveAccessibleName(
    /Answered, \d\d:\d\d, 0:(?!00).*, Outgoing/
  );
});

test('acceptance 7: a blind transfer rings the colleague and ends our call, also after a failed one', async ({
  openApp,
  organisation
}) => {
  const { aziz, dilnoza, olga } = organisation;
  const { page, caller, third } = await openThreePhones(openApp, organisation);

  await button(page, 'Transfer').click();
  await page.getByRole('dialog').getByLabel('Search').fill(olga.extension);
  await button(page, `${olga.extension}, Use this number`).click();
  await button(third, 'Decline').click();
  await expect(alert(page, 'not transferred. The line is busy')).toBeVisible();
  await expect(status(page, 'Active')).toBeVisible();
  await expectToHear(caller, aziz.hertz);

  await transfer(page, 'Blind', olga);
  await expect(party(third, dilnoza)).toBeVisible();
  await button(third, 'Accept').click();
  await expect(alert(page, 'The call was transferred')).toBeVisible();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveAccessibleName(/Answered.*, Incoming/);
  await expectToHear(third, dilnoza.hertz);
});

test('an attended transfer can be cancelled, swapped and completed', async ({
  openApp,
  organisation
}) => {
  const { aziz, dilnoza, olga } = organisation;
  const { page, caller, third } = await openThreePhones(openApp, organisation);

  await transfer(page, 'Attended', olga);
  await expect(party(third, aziz)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(status(caller, 'Active')).toBeVisible();
  await expect(button(third, 'Accept')).toBeHidden();

  await transfer(page, 'Attended', olga);
  await button(third, 'Accept').click();
  await expectToHear(page, olga.hertz);
  await button(page, 'Swap').click();
  await expect(party(page, dilnoza)).toBeVisible();
  await expect(status(third, 'They put you on hold')).toBeVisible();

  await button(page, 'Complete transfer').click();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(3);
  await expect(historyRows(page).getByText('Answered')).toHaveCount(2);
  await Promise.all([
    expectToHear(caller, olga.hertz),
    expectToHear(third, dilnoza.hertz)
  ]);
});

test('a second call beeps, and is declined or taken while the first waits', async ({
  openApp,
  organisation
}) => {
  const { aziz, dilnoza, olga } = organisation;
  const { page, caller, third } = await openThreePhones(openApp, organisation);

  await dial(third, aziz.extension);
  await expect.poll(() => soundingTones(page)).toEqual(['waiting']);
  await button(page, 'Decline').click();
  await expect(status(page, 'Active')).toBeVisible();

  await dial(third, aziz.extension);
  await button(page, 'Accept').click();
  await expect(page.getByRole('group', { name: 'Other call' })).toHaveText(
    /Dilnoza Karimova.*On hold/
  );
  await expectToHear(page, olga.hertz);

  await button(page, 'End').click();
  await button(page, 'Resume').click();
  await Promise.all([
    expectToHear(page, dilnoza.hertz),
    expectToHear(caller, aziz.hertz)
  ]);
});
