import {
  createUnusedLogin,
  openEmailedLink,
  submitAccountPage,
  submitSignUp,
} from '../support/accountPages';
import { captureScreen, test } from '../support/screenshots';

test('sign-in', async ({ app, page }) => {
  await page.goto('/app/');
  await app.getControl('button', app.t('auth.signIn')).waitFor();
  await captureScreen(app, 'sign-in');
  await app.submitSignIn({ email: 'info@glashelder.example', password: 'any password' });
  await app.getText(app.t('errors.codes.unknown_account')).waitFor();
  await captureScreen(app, 'sign-in-unknown-account');
});

test('account pages', async ({ app, company, page }) => {
  const owner = createUnusedLogin('noor');
  await page.goto('/signup');
  await captureScreen(app, 'page-sign-up');
  await submitSignUp(page, company.admin);
  await captureScreen(app, 'page-sign-up-error');
  await submitSignUp(page, owner);
  await captureScreen(app, 'page-sign-up-sent');
  await openEmailedLink(page, owner.email, '/confirm-email');
  await captureScreen(app, 'page-confirmation');
  await submitAccountPage(page);
  await captureScreen(app, 'page-confirmation-done');
  await openEmailedLink(page, owner.email, '/confirm-email');
  await captureScreen(app, 'page-link-used');

  await page.goto('/forgot-password');
  await captureScreen(app, 'page-forgot-password');
  await submitAccountPage(page, { email: owner.email });
  await openEmailedLink(page, owner.email, '/reset-password');
  await captureScreen(app, 'page-reset-password');

  const { email } = createUnusedLogin('sem');
  await company.sendRequest('POST', '/users', { name: 'Sem Bos', email, role: 'employee' });
  await openEmailedLink(page, email, '/invitation');
  await captureScreen(app, 'page-invitation');
});
