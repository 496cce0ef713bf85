import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './dev/chromium';
import { getUrl } from './dev/urls';
import { PORT_BASE } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: 'tsx dev/start.ts --no-dev',
    env: { PORT_BASE: String(PORT_BASE), TEMPORARY_DATA: '1' },
    url: `${getUrl('api', PORT_BASE)}/health`,
    timeout: 300_000,
    // With PORT_BASE set, the tests use the servers that are already running there.
    reuseExistingServer: process.env.PORT_BASE !== undefined,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
