import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

// The address bar's pop-ups cost half a second a test. Chromium heeds only the last such list, so this one repeats what
// matters here of Playwright's: steady navigation, and no calls to other hosts.
const featuresOff = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testMatch: '*.test.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // With neither, Playwright looks for the browser that `playwright install chromium` fetches.
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? onPath,
      args: [`--disable-features=${featuresOff}`],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Seven hours behind the condominium, so a date read off the browser's clock shows up as wrong.
    timezoneId: 'Pacific/Honolulu',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
