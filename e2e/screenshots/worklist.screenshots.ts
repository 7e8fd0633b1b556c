import { captureStates, DEMO_CLEANER, test } from '../support/screenshots';

test('work list', async ({ app }) => {
  await captureStates(app, 'worklist-today', /^\/assignments$/, () => app.signIn(DEMO_CLEANER));
});
