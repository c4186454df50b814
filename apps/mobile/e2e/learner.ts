import { expect, test as baseTest } from '@playwright/test';
import { toHiragana } from 'wanakana';

/** Fails a test whose page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function pressLabels(page, ...labels) {
  for (const label of labels) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
  }
}

/** The keys that type a romaji label: "di" for "ji (di)", and "nn" for "n". */
function getRomajiKeys(label) {
  return label.replace(/.*\((.+)\)/, '$1').replace(/^n$/, 'nn');
}

/** Reads a kana or a romaji label with wanakana, independently of the app's own data. */
export function readAsHiragana(label) {
  return toHiragana(getRomajiKeys(label), { IMEMode: true });
}

export async function findOption(page, { correct }) {
  await expect(page.getByTestId('quiz-correct-icon')).toBeHidden();
  const prompt = await page.getByTestId('quiz-prompt').textContent();
  const options = page.getByTestId('quiz-option');
  const labels = await options.allTextContents();
  return options.nth(
    labels.findIndex(label => (readAsHiragana(label) === readAsHiragana(prompt)) === correct),
  );
}

export async function selectOption(page, { correct }) {
  await (await findOption(page, { correct })).click();
}

export async function getPromptKeys(page) {
  return getRomajiKeys(await page.getByTestId('chat-prompt').textContent());
}

export async function sendReply(page, keys) {
  await page.getByTestId('chat-input').fill(keys);
  await page.getByTestId('chat-send').click();
}
