import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';

test('planning', async ({ app }) => {
  await captureStates(app, 'planning-week', /^\/assignments$/, () => app.signIn(DEMO_OWNER));
  await app.pressButton(app.t('assignments.new'));
  await app.pressButton(new RegExp(`^${app.t('assignments.relation')}:`));
  await captureScreen(app, 'relation-picker');
  await app.pressButton(/^Bakkerij Van Loon/);
  await captureScreen(app, 'assignment-editor');
});
