import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');

export const API_PORT = 4183;

function findChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    console.error(`Cannot find "${command}": put Chromium on PATH or set CHROMIUM_PATH.`);
    process.exit(1);
  }
  return executablePath;
}

/** A phone-sized Chromium on a production build of the page in `pageDirectory`. */
export function createBrowserConfig(pageDirectory, port): PlaywrightTestConfig {
  const viteArguments = `${pageDirectory} --config dev/vite.config.mts --outDir dist/${port}`;
  return {
    outputDir: path.join(APP_DIRECTORY, 'test-results', String(port)),
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: { width: 390, height: 844 },
      launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    },
    webServer: {
      command: `vite build ${viteArguments} --emptyOutDir && vite preview ${viteArguments} --port ${port}`,
      cwd: APP_DIRECTORY,
      env: { PORT: String(API_PORT) },
      port,
      timeout: 180_000,
    },
  };
}
