import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../dev/tools/findChromium';

const PREVIEW_URL = 'http://localhost:8082';
const PROJECT_ROOT = path.join(__dirname, '..');

export default defineConfig({
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  // The first request bundles the app, and headless Chromium draws with a software GPU.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: '../dev/tools/benchmark/preview', testMatch: '*.bench.ts' },
  ],
  webServer: {
    command: 'npm start -w @tambour/preview',
    cwd: PROJECT_ROOT,
    url: PREVIEW_URL,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
