import { defineConfig } from '@playwright/test';
import { API_PORT, buildBaseConfig, SERVER_OPTIONS } from './support/environment';

const PRODUCTION_PORT = API_PORT + 2;

export default defineConfig({
  ...buildBaseConfig({ isSeeded: false }),
  testDir: './desktop',
  projects: [
    {
      use: {
        baseURL: `http://localhost:${PRODUCTION_PORT}`,
        viewport: { width: 1440, height: 900 },
      },
    },
  ],
  webServer: {
    ...SERVER_OPTIONS,
    // listMessages reads the captured mail from API_PORT.
    command: `go -C server run ./dev/staging -port ${PRODUCTION_PORT} -inbox-port ${API_PORT}`,
    url: `http://127.0.0.1:${PRODUCTION_PORT}/healthz`,
  },
});
