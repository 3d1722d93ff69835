import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/node/chromium';

const TIME_ZONE = 'Asia/Dhaka';
process.env.TZ = TIME_ZONE;

/** Tests tagged `@tour` visit every screen, and run again in each other language and size. */
const tours = { grep: /@tour/ };

export default defineConfig<{ language: 'bn' | 'en'; textScale: number }>({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/serve.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'bn' },
    { name: 'en', ...tours, use: { language: 'en' } },
    { name: 'bn-small', ...tours, use: { viewport: { width: 320, height: 568 }, textScale: 1.3 } },
    {
      name: 'en-small',
      ...tours,
      use: { language: 'en', viewport: { width: 320, height: 568 }, textScale: 1.3 },
    },
    {
      name: 'tablet-dark',
      ...tours,
      use: { viewport: { width: 820, height: 1100 }, colorScheme: 'dark' },
    },
  ],
});
