import { captureScreen, DEMO_CLEANER, DEMO_OWNER, test } from '../support/screenshots';

const VIEWPORTS_BY_PHONE_WIDTH: Record<number, { width: number; height: number }> = {
  390: { width: 1440, height: 900 },
  320: { width: 1024, height: 768 },
};

// Each project adds one wide size to its phone size.
test.beforeEach(({ page, viewport }) =>
  page.setViewportSize(VIEWPORTS_BY_PHONE_WIDTH[viewport!.width]),
);

test('the owner’s wide layout', async ({ app }) => {
  const { t } = app;
  await app.signIn(DEMO_OWNER);
  await captureScreen(app, 'wide-planning');
  await app.pressButton(t('assignments.new'));
  await captureScreen(app, 'wide-assignment-editor');

  await app.openTab(t('relations.title'));
  await captureScreen(app, 'wide-relations');
  await app.pressButton(/^Bakkerij Van Loon/);
  await captureScreen(app, 'wide-relation');

  await app.openTab(t('invoices.title'));
  await app.pressButton(/F0\d+/);
  await captureScreen(app, 'wide-invoice');

  await app.openTab(t('settings.more'));
  await app.pressButton(new RegExp(`^${t('statistics.title')}`));
  await captureScreen(app, 'wide-statistics');
});

test('the cleaner’s wide layout', async ({ app }) => {
  await app.signIn(DEMO_CLEANER);
  await app.openTab(app.t('common.week'));
  await captureScreen(app, 'wide-work-list');
});
