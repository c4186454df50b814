import { defineConfig } from '@playwright/test';

import { createBrowserConfig } from './browserConfig';

export default defineConfig(createBrowserConfig('dev', 4180), { testMatch: '*.spec.ts' });
