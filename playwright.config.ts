import { defineConfig } from '@playwright/test';
import { getChromiumPath } from './scripts/getChromiumPath.mts';
import { PREVIEW_PORT, SERVER_PORT } from './test/helpers/browserPorts';

const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  globalSetup: './test/helpers/setUpBrowserServer.ts',
  testMatch: '*.spec.ts',
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${PREVIEW_PORT} --strictPort`,
    env: { VITE_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}` },
    url: baseURL,
    timeout: 180_000,
  },
});
