import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = 8194;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, url: BASE_URL },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'tests/bench', testMatch: '*.spec.ts', workers: 1, timeout: 600_000 },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: 'captureScreenshots.ts' },
  ],
});
