import type { Page } from '@playwright/test';

const isApiUrl = (url: URL) => !url.pathname.startsWith('/app/');

/** Cuts the API off but leaves the preview reachable, so that the page can reload as a phone restarts. */
export async function blockApi(page: Page): Promise<() => Promise<void>> {
  await page.route(isApiUrl, route => route.abort());
  return () => page.unroute(isApiUrl);
}

/** Waits until the throttled write of the cache holds text. */
export async function waitForStoredCache(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    expected =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('persist:api:') && value.includes(expected),
      ),
    text,
  );
}
