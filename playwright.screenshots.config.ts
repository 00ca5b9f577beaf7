import { defineConfig } from '@playwright/test';
import e2eConfig from './playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  outputDir: 'build/screenshot-results',
  timeout: 600_000,
  expect: { timeout: 45_000 },
  use: { ...e2eConfig.use, actionTimeout: 45_000 },
});
