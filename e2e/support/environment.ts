import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const API_PORT = Number(process.env.E2E_PORT ?? 8180);
const PREVIEW_PORT = API_PORT + 1;
const STARTUP_TIMEOUT_MS = 300_000;

export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const SERVER_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  env: { PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) },
  timeout: STARTUP_TIMEOUT_MS,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

/** Starts two instances of the dev server on one temporary database, and the preview. */
export function buildBaseConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  return {
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    // The server's fake clock is shared by all tests.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: `http://localhost:${PREVIEW_PORT}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Amsterdam',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        ...SERVER_OPTIONS,
        command: `go -C server run ./dev -temporary -instances=2 -seed=${isSeeded}`,
        url: `${API_URL}/healthz`,
      },
      {
        ...SERVER_OPTIONS,
        command: 'npm run preview -- --no-hot --no-live-reload',
        url: `http://localhost:${PREVIEW_PORT}/app/`,
      },
    ],
  };
}
