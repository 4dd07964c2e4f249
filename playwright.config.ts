import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8091;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run build:preview && npx sirv dist/preview --single --quiet --port ${PORT}`,
    // An empty URL selects the fixture guide.
    env: { EXPO_PUBLIC_GUIDE_URL: '' },
    port: PORT,
    timeout: 600_000,
  },
});
