import { defineConfig } from '@playwright/test';

import { BUILDS } from './e2e/builds';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: Object.values(BUILDS).map(({ folder, port, url }) => ({
    command: `npx sirv ${folder} --host 127.0.0.1 --port ${port} --quiet`,
    url,
  })),
});
