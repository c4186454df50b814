import { defineConfig } from '@playwright/test';

import { createBrowserConfig } from '../browserConfig';

/** An iPhone SE (1st generation), 14 and 15 Pro Max. `keyboardHeight` includes the suggestion bar. */
const PHONES = [
  { viewport: { width: 320, height: 568 }, top: 20, bottom: 0, keyboardHeight: 253 },
  { viewport: { width: 390, height: 844 }, top: 47, bottom: 34, keyboardHeight: 336 },
  { viewport: { width: 430, height: 932 }, top: 59, bottom: 34, keyboardHeight: 346 },
];

export default defineConfig(createBrowserConfig('dev', 4181), {
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  projects: PHONES.flatMap(({ viewport, ...metadata }) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      metadata,
      use: {
        viewport,
        colorScheme,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
});
