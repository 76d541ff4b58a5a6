import {defineConfig} from '@playwright/test';
import {PHONE} from './e2e/support/AppPage.js';
import {launchOptions} from './scripts/browser.js';

const PORT = process.env.E2E_PORT ?? '8181';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL,
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
  webServer: {
    command: 'node scripts/web.js',
    env: {PORT},
    url: baseURL,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 2000},
  },
});
