const { defineConfig } = require('@playwright/test');
const { getChromiumOptions } = require('./dev/node/chromium');

const port = process.env.PREVIEW_PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 240000,
  expect: { timeout: 30000 },
  use: {
    baseURL,
    actionTimeout: 45000,
    launchOptions: getChromiumOptions(),
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 900000, use: { isMobile: true } },
  ],
  webServer: {
    command: 'npm run dev',
    env: { PREVIEW_PORT: port, NO_HMR: '1' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 120000,
  },
});
