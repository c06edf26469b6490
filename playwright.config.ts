import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: '__tests__/browser',
  tsconfig: './tsconfig.json',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  webServer: { command: `tsx dev/scripts/servePreview.ts ${port}`, url: baseURL },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  // A *.tour.ts file takes screenshots in every project. A *.spec.ts file runs once.
  projects: [
    { name: 'light', testMatch: /\.(spec|tour)\.ts$/, use: { locale: 'en-US' } },
    { name: 'dark', testMatch: /\.tour\.ts$/, use: { locale: 'en-US', colorScheme: 'dark' } },
    {
      name: 'spanish',
      testMatch: /\.tour\.ts$/,
      use: { locale: 'es-US', viewport: { width: 320, height: 568 } },
    },
  ],
});
