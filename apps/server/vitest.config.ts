import { defineConfig } from 'vitest/config';

// The timeouts only end a stuck test, so they allow for a heavily loaded machine.
export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
