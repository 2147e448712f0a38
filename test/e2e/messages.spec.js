import { expect, test } from '../support/fixtures.js';
import {
  bubble,
  expectAbove,
  openThread,
  pick,
  send,
  startThread,
  threadRow,
  writerFor
} from '../support/messageScreens.js';
import { alert, button, field, openTab } from '../support/screens.js';

const manage = async (page, list) => {
  await openTab(page, 'Messages');
  await button(page, 'Templates and categories').click();
  await button(page, list).click();
};

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('acceptance 11: a template is edited, sent and forwarded to two colleagues', async ({
  openApp,
  organisation: { aziz, dilnoza, olga }
}) => {
  const [page, ...colleagues] = await Promise.all(
    [aziz, dilnoza, olga].map(user => openApp(user))
  );
  await manage(page, 'Templates');
  await button(page, 'New template').click();
  await field(page, 'Title').fill('Yigʻilish');
  await field(page, 'Body').fill('Yigʻilish boshlanadi');
  await button(page, 'Save').click();
  await expect(button(page, 'Yigʻilish, Yigʻilish boshlanadi')).toBeVisible();
  await button(page, 'Back').click();

  await startThread(page, dilnoza);
  await button(page, 'Insert a template').click();
  await button(page, 'Yigʻilish, Yigʻilish boshlanadi').click();
  await expect(field(page, 'Message')).toHaveValue('Yigʻilish boshlanadi');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type(' <b>3-xonada</b>');
  await page.keyboard.press('Enter');
  const text = 'Yigʻilish boshlanadi <b>3-xonada</b>';

  await bubble(page, `You, ${text}`, 'Sent').click({ delay: 700 });
  await button(page, 'Forward').click();
  await pick(page, [dilnoza, olga]);
  await button(page, 'Forward').click();

  await expect(tab(colleagues[0], 'Messages')).toHaveAccessibleDescription(
    '2 unread'
  );
  await expect(tab(colleagues[1], 'Messages')).toHaveAccessibleDescription(
    '1 unread'
  );
  for (const colleague of colleagues) {
    await openThread(colleague, aziz);
    await expect(
      bubble(colleague, `Aziz Rahimov, Forwarded from Aziz Rahimov, ${text}`)
    ).toContainText('Forwarded from Aziz Rahimov');
    await button(colleague, 'Back').click();
    await expect(tab(colleague, 'Messages')).toBeVisible();
  }
  await expect(bubble(page, `You, ${text}`, 'Read')).toBeVisible();
});

test('a reply from a slow clock stands after its question on both phones', async ({
  openApp,
  organisation: { aziz, dilnoza }
}) => {
  const [asker, replier] = await Promise.all([openApp(aziz), openApp(dilnoza)]);
  await replier.clock.setSystemTime(Date.now() - 10 * 60_000);
  await startThread(asker, dilnoza);
  await send(asker, 'Tayyormi');
  await openThread(replier, aziz);
  await send(replier, 'Ha');

  await expectAbove(
    bubble(asker, 'You, Tayyormi', 'Read'),
    bubble(asker, 'Dilnoza Karimova, Ha')
  );
  await expectAbove(
    bubble(replier, 'Aziz Rahimov, Tayyormi'),
    bubble(replier, 'You, Ha', 'Read')
  );
});

test('a message is copied and filed, and returns to Inbox when its category goes', async ({
  openApp,
  organisation: { server, aziz, olga }
}) => {
  const write = await writerFor(server, olga);
  await write(aziz, 'Приказ подписан');
  const page = await openApp(aziz, {
    permissions: ['clipboard-read', 'clipboard-write']
  });
  await openThread(page, olga);
  const message = bubble(page, 'Ольга Петрова, Приказ подписан');

  await message.press('Enter');
  await button(page, 'Copy').press('Enter');
  await expect(alert(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Приказ подписан'
  );

  await message.click({ button: 'right' });
  await button(page, 'Move to category').click();
  await button(page, 'New category').click();
  await field(page, 'Name').fill(' inbox ');
  await button(page, 'Save').click();
  await expect(alert(page, 'already have a category')).toBeVisible();
  await field(page, 'Name').fill('Приказы');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.reload();
  await openTab(page, 'Messages');
  await openTab(page, 'Приказы');
  await expect(threadRow(page, olga)).toBeVisible();

  await manage(page, 'Categories');
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
  await button(page, 'Приказы').click();
  await field(page, 'Name').fill('Buyruqlar');
  await button(page, 'Save').click();
  await button(page, 'Delete Buyruqlar').click();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'Inbox')).toHaveAttribute('aria-selected', 'true');
  await expect(threadRow(page, olga)).toBeVisible();
});

test('a long thread opens at its end on a tablet, and keeps the reader’s place', async ({
  openApp,
  organisation: { server, aziz, dilnoza, olga }
}) => {
  const write = await writerFor(server, olga);
  const group = [aziz, dilnoza];
  for (let line = 1; line <= 120; line++) await write(group, `Строка ${line}`);
  const page = await openApp(aziz, { viewport: { width: 1024, height: 768 } });
  const line = number => bubble(page, `Ольга Петрова, Строка ${number}`);
  await openThread(page, dilnoza);
  await expect(line(120)).toBeInViewport({ ratio: 1 });
  await write(group, 'Строка 121');
  await expect(line(121)).toBeInViewport({ ratio: 1 });
  await expect(tab(page, 'Messages')).toBeVisible();

  await line(121).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(line(1)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await write(group, 'Строка 122');
  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('1 unread');
  await expect(line(1)).toBeInViewport();
  await button(page, 'Go to the newest message').click();
  await expect(line(122)).toBeInViewport({ ratio: 1 });
  await expect(tab(page, 'Messages')).toBeVisible();
});
