import { defineConfig } from '@playwright/test';
import { buildBaseConfig } from './support/environment';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(buildBaseConfig({ isSeeded: true }), {
  testDir: './screenshots',
  testMatch: '*.screenshots.ts',
  projects: ['nl-NL', 'en-GB'].flatMap(locale =>
    VIEWPORTS.map(viewport => ({
      name: `${locale.slice(0, 2)}-${viewport.width}`,
      use: { locale, viewport },
    })),
  ),
});
