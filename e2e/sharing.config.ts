import { defineConfig } from '@playwright/test';

import previewConfig from './playwright.config';

/** Runs the `*.emulator.ts` flows. Only they need the Firebase emulators and the mail inbox. */
export default defineConfig(
  { ...previewConfig, projects: [{ name: 'emulator', testMatch: '*.emulator.ts' }] },
  {
    timeout: 240_000,
    // The emulator starts a process for each function's first call, and another for a concurrent one.
    workers: 1,
    expect: { timeout: 45_000 },
    use: { actionTimeout: 45_000 },
    webServer: {
      command: 'npx tsx dev/scripts/serve-backend.ts',
      cwd: '..',
      wait: { stdout: /Backend ready/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      timeout: 300_000,
    },
  },
);
