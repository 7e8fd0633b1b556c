import { test as base, expect } from '@playwright/test';
import { chooseLanguage, i18n } from '../../src/i18n';
import { AppPage } from './AppPage';
import { setServerClock } from './devServer';
import { TestCompany } from './TestCompany';
import { scaleText } from './textSize';

/** A Friday. */
export const TODAY = '2027-01-08';

export interface Fixtures {
  /** The instant at which the server and the browser start; null is the real time. */
  now: string | null;
  /** False against the production binary, which has no control routes. */
  hasFakeClock: boolean;
  textSizePercent: number;
  app: AppPage;
  company: TestCompany;
}

export const test = base.extend<Fixtures & { setClocks: void }>({
  now: [`${TODAY}T09:00:00Z`, { option: true }],

  hasFakeClock: [true, { option: true }],

  textSizePercent: [100, { option: true }],

  setClocks: [
    async ({ context, now, hasFakeClock }, provide) => {
      if (hasFakeClock) {
        await setServerClock(now);
      }
      if (now) {
        await context.clock.setSystemTime(now);
      }
      await provide();
    },
    { auto: true },
  ],

  app: async ({ page, locale, textSizePercent }, provide) => {
    if (textSizePercent !== 100) {
      await scaleText(page, textSizePercent);
    }
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium itself logs each refused or interrupted request, which tests cause on purpose.
      if (
        message.type() === 'error' &&
        !/^(Failed to load resource|WebSocket connection to)/.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await provide(new AppPage(page, i18n.getFixedT(chooseLanguage([String(locale).slice(0, 2)]))));
    expect(errors, 'console errors').toEqual([]);
  },

  company: async ({}, provide) => provide(await TestCompany.create()),
});

export { expect };
