import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromiumPath } from './chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export const repositoryRoot = path.resolve(__dirname, '../..');

/** Serves the exported preview to a phone-sized Chromium. */
export const previewConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  outputDir: path.join(repositoryRoot, 'test-results'),
  webServer: { command: `npx expo serve dev/dist --port ${port}`, cwd: repositoryRoot, port },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-quic'] },
  },
};
