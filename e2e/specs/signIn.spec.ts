import { expect, test } from '../support/fixtures';

test('acceptance 1: an unknown account is told to create the account online', async ({ app }) => {
  await app.submitSignIn({ email: 'nobody@example.com', password: 'any password' });

  await expect(app.getText('Create the account online first')).toBeVisible();
});

test('the session survives a restart', async ({ app, company, page }) => {
  await app.signIn(company.admin);

  await page.reload();

  await expect(app.getControl('tab', 'Planning')).toBeVisible();
});
