import { defineConfig } from '@playwright/test';
import { buildBaseConfig } from './support/environment';
import type { Fixtures } from './support/fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const VIEWPORTS = [{ width: 390, height: 844 }, SMALL_VIEWPORT];

export default defineConfig<Pick<Fixtures, 'textSizePercent'>>(
  buildBaseConfig({ isSeeded: true }),
  {
    testDir: './screenshots',
    testMatch: '*.screenshots.ts',
    // A test captures up to 20 screens and runs axe on each.
    timeout: 300_000,
    projects: [
      ...['nl-NL', 'en-GB'].flatMap(locale =>
        VIEWPORTS.map(viewport => ({
          name: `${locale.slice(0, 2)}-${viewport.width}`,
          use: { locale, viewport },
        })),
      ),
      {
        name: 'nl-320-large-text',
        testIgnore: ['wide.*', 'states.*'],
        use: { locale: 'nl-NL', viewport: SMALL_VIEWPORT, isMobile: true, textSizePercent: 130 },
      },
    ],
  },
);
