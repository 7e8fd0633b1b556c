import { getToday } from '../../src/shared/utils/dates';
import { createUnusedLogin } from '../support/accountPages';
import type { AppPage } from '../support/AppPage';
import type { Login } from '../support/devServer';
import {
  captureScreen,
  captureStates,
  DEMO_CLEANER,
  DEMO_OWNER,
  test,
} from '../support/screenshots';

async function openMoreTab(app: AppPage, login: Login): Promise<void> {
  await app.signIn(login);
  await app.openTab(app.t('settings.more'));
}

test('more and own account', async ({ app }) => {
  const { t } = app;
  await openMoreTab(app, DEMO_OWNER);
  await captureScreen(app, 'more');
  await app.pressButton(new RegExp(t('settings.profile.title')));
  await captureScreen(app, 'profile');
  await app.pressButton(t('settings.password.change'));
  await app.fillFields({
    [t('settings.password.current')]: 'wrong',
    [t('settings.password.new')]: 'a longer password',
  });
  await app.pressButton(t('settings.password.save'));
  await app.getText(t('errors.reasons.wrong_password')).waitFor();
  await captureScreen(app, 'password-error');
});

test('more for an employee', async ({ app }) => {
  await openMoreTab(app, DEMO_CLEANER);
  await captureScreen(app, 'more-employee');
});

test('company', async ({ app, company, page }) => {
  const { t } = app;
  await company.sendRequest('PATCH', '/company', { cocNumber: '' });
  await openMoreTab(app, company.admin);
  const logo = await app.getText('Glashelder Zwolle').screenshot();
  await app.pressButton(new RegExp(t('settings.menu.CompanySettings.description')));
  await captureScreen(app, 'company');
  await app.fillFields({ [t('settings.company.iban')]: 'NL91ABNA0417164301' });
  await app.pressButton(t('settings.company.save'));
  await app.getText(t('errors.reasons.invalid_iban')).waitFor();
  await captureScreen(app, 'company-error');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton(t('settings.logo.add')),
  ]);
  await fileChooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: logo });
  await app.getControl('button', t('settings.logo.remove')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'company-logo');
  await captureStates(app, 'sample-invoice', /sample-invoice$/, () =>
    app.pressButton(t('settings.layout.viewSample')),
  );
});

test('employees', async ({ app, company }) => {
  const { t } = app;
  await company.createSeries(await company.createCustomer(), {
    startDate: getToday(),
    recurrence: 'week',
    interval: 4,
    weekday: 2,
  });
  await openMoreTab(app, company.admin);
  await app.pressButton(new RegExp(t('settings.menu.Employees.title')));
  await app.pressButton(t('settings.employees.invite'));
  await captureScreen(app, 'employee-invite');
  await app.fillFields({
    [t('settings.employees.name')]: 'Sem van den Heuvel-Bosman',
    [t('auth.email')]: createUnusedLogin('sem').email,
  });
  await app.pressButton(t('settings.employees.sendInvitation'));
  await captureStates(app, 'employee-invited', /^\/users\/[^/]+$/, () =>
    app.pressButton(/Sem van den/),
  );
  await app.pressButton(t('common.close'));

  await app.pressButton(/Daan Visser/);
  await app.pressButton(t('settings.deactivation.open'));
  await app.chooseOption(/Marit Kuipers/);
  await captureScreen(app, 'employee-deactivation');
  await app.pressButton(t('settings.deactivation.confirmWithHandover'));
  await app.getControl('button', t('settings.employees.reactivate')).waitFor();
  await captureScreen(app, 'employee-deactivated');
  await app.pressButton(t('common.close'));
  await captureScreen(app, 'employees');
});

test('categories', async ({ app }) => {
  const { t } = app;
  await openMoreTab(app, DEMO_OWNER);
  await app.pressButton(new RegExp(t('settings.menu.Categories.title')));
  await captureScreen(app, 'categories');
  await app.pressButton(/^Glas \d/);
  await app.pressButton(t('settings.categories.delete'));
  await captureScreen(app, 'category-delete');
});
