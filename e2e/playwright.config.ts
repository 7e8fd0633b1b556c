import { defineConfig } from '@playwright/test';
import { buildBaseConfig } from './support/environment';

export default defineConfig(buildBaseConfig({ isSeeded: false }), { testDir: './specs' });
