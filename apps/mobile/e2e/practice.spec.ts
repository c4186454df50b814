import { expect } from '@playwright/test';

import { getPromptKeys, pressLabels, selectOption, sendReply, test } from './learner';

test('a quiz ends in a summary of its answers', async ({ page }) => {
  await page.goto('/?api=accept');
  await page.getByTestId('start-quiz').click();
  for (const correct of [true, true, true, false]) {
    await selectOption(page, { correct });
  }
  await pressLabels(page, 'Finish');

  await expect(page.getByLabel('Answers: 4')).toBeVisible();
  await expect(page.getByLabel('Accuracy: 75%')).toBeVisible();
  await expect(page.getByLabel('Best streak: 3')).toBeVisible();
});

test('a katakana chat keeps the field focused from reply to reply', async ({ page }) => {
  await page.goto('/?api=accept');
  await page.getByTestId('script-katakana').click();
  await page.getByTestId('start-chat').click();

  for (const expectedStreak of ['1', '2', '3']) {
    await page.keyboard.type((await getPromptKeys(page)).toUpperCase());
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('stats-streak')).toHaveText(expectedStreak);
  }
});

test('the open prompt stays in view after many incorrect replies', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await page.goto('/?api=accept');
  await page.getByTestId('start-chat').click();
  for (let index = 0; index < 12; index += 1) {
    await sendReply(page, 'kaka');
  }

  await expect(page.getByTestId('chat-prompt')).toBeInViewport({ ratio: 1 });
});

test('the thread returns to the newest prompt after scrolling up', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await page.goto('/?api=accept');
  await page.getByTestId('start-chat').click();
  for (let index = 0; index < 4; index += 1) {
    await sendReply(page, await getPromptKeys(page));
  }
  await page.getByText('Text it back').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('chat-prompt')).not.toBeInViewport();

  await sendReply(page, await getPromptKeys(page));

  await expect(page.getByTestId('chat-prompt')).toBeInViewport();
});

test('an unlock survives a restart in mid-session', async ({ page }) => {
  await page.goto('/?api=accept&profile=almost-unlocked');
  await page.getByTestId('start-chat').click();
  await sendReply(page, await getPromptKeys(page));
  await page.reload();

  await expect(page.getByText('71 of 71 unlocked')).toBeVisible();
});

test('dragging a sheet down by its handle closes it', async ({ page }) => {
  await page.goto('/?api=accept');
  await pressLabels(page, 'Start with あいうえお');
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('sheet-handle')).toBeHidden();
});
