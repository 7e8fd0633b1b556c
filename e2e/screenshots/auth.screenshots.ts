import { captureScreen, test } from '../support/screenshots';

test('sign-in', async ({ app }) => {
  await app.submitSignIn({ email: 'info@glashelder.example', password: 'any password' });
  await app.getText(app.t('errors.codes.unknown_account')).waitFor();
  await captureScreen(app, 'sign-in-unknown-account');
});
