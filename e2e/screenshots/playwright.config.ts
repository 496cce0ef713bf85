import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// One project per language and one test per screen: `--project de --grep invoices`.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  // The tests of a file share their pages.
  fullyParallel: false,
  globalSetup: ['../support/globalSetup.ts', './demoAccounts.ts'],
  webServer: {
    ...baseConfig.webServer,
    command: `npm run -s build:dashboard && ${baseConfig.webServer.command}`,
    cwd: '../..',
  },
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'de', use: { locale: 'de-DE' } },
    { name: 'ar', use: { locale: 'ar-AE' } },
  ],
});
