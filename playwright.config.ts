import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  RUNNING_APP_URL,
  findChromium,
} from './test/e2e/support/environment';

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

const appServer: WebServer = {
  command: `expo export dev --platform web && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
  url: APP_URL,
  timeout: 600_000,
};

const apiServer: WebServer = {
  command: `.venv/bin/python -m scripts.serve_test_api --port ${API_PORT}`,
  cwd: 'server',
  url: `${API_URL}/health`,
  // The default, SIGKILL, would leave the temporary database behind.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
};

export default defineConfig({
  // Runs that use different API ports can share a checkout.
  outputDir: `test-results/${API_PORT}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.spec.ts', timeout: 1_200_000 },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.ts',
      testIgnore: '**/support/**',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: RUNNING_APP_URL ? [apiServer] : [appServer, apiServer],
});
