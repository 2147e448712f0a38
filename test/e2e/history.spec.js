import { expect, test } from '../support/fixtures.js';
import { seedHistory } from '../support/longHistory.js';
import {
  alert,
  button,
  dial,
  historyRows,
  openTab
} from '../support/screens.js';

const swipeLeft = async (page, row) => {
  await expect(page.getByLabel('Delete').first()).toBeAttached();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
  await page.mouse.up();
};

test('History redials, filters, deletes and clears, and outlasts a restart', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [page, colleague] = await Promise.all([
    openApp(aziz),
    openApp(dilnoza)
  ]);
  await dial(page, '*21#');
  await expect(alert(page, 'no such number')).toBeVisible();
  await dial(colleague, aziz.extension);
  await expect(button(page, 'Accept')).toBeVisible();
  await button(colleague, 'End').click();

  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(historyRows(page)).toHaveCount(2);
  await openTab(page, 'Missed');
  await expect(historyRows(page)).toHaveCount(1);

  await historyRows(page).click();
  await button(colleague, 'Decline').click();
  await expect(alert(page, 'busy')).toBeVisible();

  await page.reload();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(3);
  await swipeLeft(page, historyRows(page).filter({ hasText: '*21#' }));
  await button(page, 'Delete').click();
  await expect(historyRows(page)).toHaveCount(2);

  await button(page, 'Clear all').click();
  await button(page.getByRole('dialog'), 'Clear all').click();
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('a long History scrolls on, and keeps its place under another screen', async ({
  openApp,
  organisation
}) => {
  const page = await openApp(organisation.aziz);
  await seedHistory(page, { callCount: 50_000, recordedSec: 1 });
  await page.reload();
  await openTab(page, 'History');

  const oldCall = historyRows(page).filter({ hasText: '4:11' }).first();
  await historyRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(oldCall).toBeAttached({ timeout: 50 });
    // While the list catches up, the row's view may go to another call.
    await oldCall.scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(oldCall).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0] });

  await button(page, 'Settings').click();
  await button(page, 'Back').click();
  await expect(oldCall).toBeInViewport();
  expect(await historyRows(page).count()).toBeLessThan(100);
});
