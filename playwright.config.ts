import { defineConfig } from '@playwright/test';
import { API_URL, findChromium, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: [
    {
      command: 'npm run dev:api',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    { command: 'npm run dev:worker', env: SERVER_ENVIRONMENT },
    {
      // A development build: it loads faster than Vite's dev server and keeps React's warnings.
      command: 'npm run preview -- build && npm run preview -- preview',
      env: { ...SERVER_ENVIRONMENT, NODE_ENV: 'development' },
      url: `${PREVIEW_URL}/phone.html`,
      timeout: 180_000,
    },
  ],
});
