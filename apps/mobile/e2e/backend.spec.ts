import { expect } from '@playwright/test';

import { startTestServer } from '../../server/test/support/testServer';
import { API_PORT } from './browserConfig';
import { pressLabels, selectOption, test } from './learner';

let server;

test.beforeEach(async () => {
  server = await startTestServer({ port: API_PORT });
});

test.afterEach(() => server.stop());

test('feedback written offline reaches the inbox after reconnecting', async ({ page, context }) => {
  const text = 'ありがとう 🐕 More words, please';
  await page.goto('/');
  await pressLabels(page, 'Settings', 'Send feedback');
  await context.setOffline(true);
  await page.getByLabel('Your feedback').fill(text);
  await pressLabels(page, 'Send');
  await expect(page.getByText('Will send when online')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  await expect
    .poll(() => server.mailbox.messages.map(message => message.text))
    .toEqual([expect.stringContaining(text)]);
});

test('feedback whose response was lost is stored once', async ({ page }) => {
  await page.route(
    '**/api/feedback',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto('/');
  await pressLabels(page, 'Settings', 'Send feedback');
  await page.getByLabel('Your feedback').fill('😀'.repeat(1000));
  await pressLabels(page, 'Send');
  await expect(page.getByText('Will send when online')).toBeVisible();

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  expect(await server.database.countRows('feedback')).toBe(1);
});

test('a finished session reaches the diagnostics table at the next launch', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('start-quiz').click();
  await selectOption(page, { correct: true });
  await pressLabels(page, 'Finish');
  await page.reload();

  await expect.poll(() => server.database.countRows('diagnostic_events')).toBe(1);
});
