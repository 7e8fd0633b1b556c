import type { Page } from '@playwright/test';

const MAX_LABEL_PERCENT = 115;

/**
 * Scales font sizes and line heights as a phone's text size setting does. Chromium applies this
 * only with isMobile. It ignores adjustsFontSizeToFit and maxFontSizeMultiplier, so the limits of
 * the tab bar, the stepper and the icons are repeated here, and other labels truncate sooner.
 */
export async function scaleText(page: Page, percent: number): Promise<void> {
  const styles = `
    body { text-size-adjust: ${percent}% }
    [role=tablist], [role=img] { text-size-adjust: ${Math.min(percent, MAX_LABEL_PERCENT)}% }
    [style*=MaterialDesignIcons] { text-size-adjust: 100% }`;
  await page.addInitScript(css => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, styles);
}
