import path from 'node:path';

import { test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/**
 * Opens the preview with `query`, lets `arrange` reach a state, and saves it as a PNG.
 * The page's clock is paused, so time passes only through `page.clock`.
 */
export function captureScene(name, { query = '', hasKeyboard = false }, arrange?) {
  test(name, async ({ page, context, viewport }, { project }) => {
    const { top, bottom, keyboardHeight } = project.metadata;
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top, bottom: hasKeyboard ? 0 : bottom },
    });
    if (hasKeyboard) {
      await page.setViewportSize({ ...viewport, height: viewport.height - keyboardHeight });
    }
    await page.clock.pauseAt(Date.now());
    const overrides = Object.fromEntries(new URLSearchParams(query));
    await page.goto(`/?${new URLSearchParams({ api: 'accept', random: 'seeded', ...overrides })}`);
    await page.getByTestId('start-quiz').waitFor();
    await arrange?.(page);
    await page.clock.runFor(200);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
  });
}
