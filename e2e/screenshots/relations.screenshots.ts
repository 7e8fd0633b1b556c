import { captureScreen, DEMO_OWNER, test } from '../support/screenshots';

test('relations', async ({ app }) => {
  await app.signIn(DEMO_OWNER);
  await app.openTab(app.t('relations.title'));
  await captureScreen(app, 'relations');
  await app.pressButton(/^Bakkerij Van Loon/);
  await captureScreen(app, 'relation-objects');
  await app.pressButton(app.t('relations.order.add'));
  await app.pressButton(app.t('relations.order.save'));
  await captureScreen(app, 'order-editor-errors');
});
