import { captureScreen, DEMO_OWNER, test } from '../support/screenshots';

test('invoices', async ({ app }) => {
  await app.signIn(DEMO_OWNER);
  await app.openTab(app.t('invoices.title'));
  await captureScreen(app, 'invoices');
  await app.pressButton(/F0\d+/);
  await app.page.waitForTimeout(2000);
  await captureScreen(app, 'invoice-detail');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('invoices.new'));
  await app.pressButton(/^Bakkerij Van Loon/);
  await captureScreen(app, 'invoice-builder-work');
});
