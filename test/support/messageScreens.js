import { expect } from '@playwright/test';

import { draftTo } from './messagingDevice.js';
import { button, field, openTab } from './screens.js';

/** Rows are named "Aziz Rahimov, Salom, 14:05, 2 unread". */
export const threadRow = (page, { fullName }) =>
  page.getByRole('button', { name: new RegExp(`^${fullName}, .*\\d:\\d\\d`) });

/** Bubbles are named "You, Forwarded from Aziz Rahimov, Salom, 14:05, Read". */
export const bubble = (page, start, mark) =>
  page.getByRole('button', {
    name: new RegExp(`^${start}, \\d\\d:\\d\\d${mark ? `, ${mark}` : ''}$`)
  });

export const pick = async (page, people) => {
  for (const { fullName } of people) {
    await page.getByRole('checkbox', { name: fullName }).click();
  }
};

export const startThread = async (page, ...people) => {
  await openTab(page, 'Messages');
  await button(page, 'New message').click();
  await pick(page, people);
  await button(page, 'Write').click();
};

export const openThread = async (page, person, category = 'Inbox') => {
  await openTab(page, 'Messages');
  await openTab(page, category);
  await threadRow(page, person).click();
};

export const send = async (page, text) => {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
};

export const expectAbove = async (upper, lower) => {
  const top = async locator => (await locator.boundingBox()).y;
  await expect
    .poll(async () => (await top(lower)) - (await top(upper)))
    .toBeGreaterThan(0);
};

/** Gives `write(recipients, body)` for a colleague who has no browser open. */
export const writerFor = async (server, user) => {
  const { token } = (await server.logIn(user)).body;
  return (recipients, body) =>
    server.request('POST /messages', {
      token,
      body: draftTo(recipients, body)
    });
};
