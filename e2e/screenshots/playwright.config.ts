import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = (process.env.LOCALES ?? 'en-US,de-DE,ar-AE').split(',');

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
  projects: LOCALES.map((locale) => ({ name: new Intl.Locale(locale).language, use: { locale } })),
});
