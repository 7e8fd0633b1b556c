import {
  createUnusedLogin,
  openEmailedLink,
  submitAccountPage,
  submitSignUp,
} from '../support/accountPages';
import { expect, test, TODAY } from '../support/fixtures';
import { TestCompany } from '../support/TestCompany';

test('a new business gets from sign-up to its employee’s work list', async ({ app, page }) => {
  const owner = createUnusedLogin('noor');
  const employee = createUnusedLogin('sem');
  await page.goto('/signup');
  await submitSignUp(page, owner);
  await openEmailedLink(page, owner.email, '/confirm-email');
  await submitAccountPage(page);

  await app.signIn(owner);
  await app.openTab('More');
  await app.pressButton(/Employees/);
  await app.pressButton('Invite employee');
  await app.fillFields({ Name: 'Sem Bos', 'E-mail': employee.email });
  await app.pressButton('Send invitation');
  await app.getControl('button', /Sem Bos.*Invited/).waitFor();
  await app.pressButton('Back');
  await app.signOut();

  const company = await TestCompany.connect(owner, employee);
  await company.createSeries(await company.createCustomer(), { startDate: TODAY });
  await openEmailedLink(page, employee.email, '/invitation');
  await submitAccountPage(page, { password: employee.password });
  await app.signIn(employee);

  await expect(app.getText('Fam. Mulder')).toBeVisible();
});

test('a forgotten password is reset from the sign-in screen', async ({ app, company, page }) => {
  const login = { email: company.employee.email, password: 'another password' };
  await page.goto('/app/');
  const [browserPage] = await Promise.all([
    page.context().waitForEvent('page'),
    app.pressButton('Forgot password?'),
  ]);
  await submitAccountPage(browserPage, { email: login.email });
  await openEmailedLink(browserPage, login.email, '/reset-password');
  await submitAccountPage(browserPage, { password: login.password });

  await app.signIn(login);

  await expect(app.getControl('tab', 'Today')).toBeVisible();
});
