import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './tests/support/find-chromium';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 1),
  fullyParallel: true,
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${previewPort} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    port: previewPort,
  },
});
