import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// Runs the simulation alone, which needs neither Metro nor the demo company.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: undefined,
  reporter: 'dot',
  webServer: { ...baseConfig.webServer, command: 'npm run -s dev:server -- --no-seed' },
});
