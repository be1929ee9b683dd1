import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // A test of offline use allows the service worker; the rest skip its download of the whole build.
  use: { ...PHONE, launchOptions, serviceWorkers: 'block', actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
