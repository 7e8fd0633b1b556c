import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';
import type { AppPage } from './AppPage';
import { ROOT_DIRECTORY } from './environment';
import { expect, test as base } from './fixtures';
import { findTextFitProblems } from './textFit';

export const DEMO_OWNER = { email: 'marit@glashelder.example', password: 'zeemplan-dev' };
export const DEMO_CLEANER = { email: 'daan@glashelder.example', password: 'zeemplan-dev' };

const ANIMATION_MS = 300;
/** A PNG of the PDF viewer before it has drawn the page compresses to less than this. */
const MIN_RENDERED_PDF_BYTES = 4000;

/** The demo company is seeded around the real date. */
export const test = base.extend({ now: null });

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { code: 'internal_error', message: '', fields: [] } });
}

/** The browser's PDF viewer reports nothing to the page, so this looks at its pixels. */
async function waitForPdfRendering(page: Page): Promise<void> {
  for (const frame of await page.locator('iframe').filter({ visible: true }).all()) {
    // A snackbar over the frame would count as content.
    const captureFrame = () => frame.screenshot({ style: '[role=status] { display: none }' });
    await expect
      .poll(async () => (await captureFrame()).length, { message: 'the PDF is rendered' })
      .toBeGreaterThan(MIN_RENDERED_PDF_BYTES);
  }
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .exclude('iframe')
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

async function saveScreenshot({ page }: AppPage, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`),
  });
  await checkAccessibility(page, name);
  if (test.info().project.name.endsWith('large-text')) {
    expect.soft(await findTextFitProblems(page), `text fit of ${name}`).toEqual([]);
  }
}

/** Waits for the data, saves screenshots/<project>/<name>.png and checks its accessibility. */
export async function captureScreen(app: AppPage, name: string): Promise<void> {
  await app.page.waitForTimeout(ANIMATION_MS);
  await expect(app.page.getByRole('progressbar', { name: app.t('common.loading') })).toHaveCount(0);
  await waitForPdfRendering(app.page);
  await saveScreenshot(app, name);
}

/**
 * Captures the loading, error, loaded and offline states of the screen that openScreen reaches.
 * apiPath matches the path of the request that fills it, which must not have been loaded before.
 */
export async function captureStates(
  app: AppPage,
  name: string,
  apiPath: RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  const { page, t } = app;
  const heldRoutes: Route[] = [];
  const matchesUrl = (url: URL) => apiPath.test(url.pathname);
  await page.route(matchesUrl, route => heldRoutes.push(route));
  await openScreen();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await saveScreenshot(app, `${name}-loading`);

  // A background refetch must fail too, or it would replace the error state.
  await page.route(matchesUrl, failRequest);
  await Promise.all(heldRoutes.map(failRequest));
  await app.getControl('button', t('common.retry')).waitFor();
  await saveScreenshot(app, `${name}-error`);

  await page.unroute(matchesUrl);
  await app.pressButton(t('common.retry'));
  await captureScreen(app, name);
  await expect(app.getText(t('common.loadFailed'))).toBeHidden();

  await page.context().setOffline(true);
  await saveScreenshot(app, `${name}-offline`);
  await page.context().setOffline(false);
}
