import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // The walk through every screen takes over two minutes on two busy cores.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
