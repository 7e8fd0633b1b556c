import type { AppPage } from '../support/AppPage';
import type { Login } from '../support/devServer';
import { openBelgianBatch, openBelgianInvoiceMenu } from '../support/eInvoices';
import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';

async function openAccounting(app: AppPage, login: Login): Promise<void> {
  await app.signIn(login);
  await app.openTab(app.t('settings.more'));
  await app.pressButton(new RegExp(app.t('accounting.title')));
}

test('accounting with invoices', async ({ app }) => {
  const { t } = app;
  await captureStates(app, 'accounting', /^\/accounting\/summary/, () =>
    openAccounting(app, DEMO_OWNER),
  );
  await app.chooseOption(t('accounting.period.quarter'));
  await app.pressButton(t('accounting.period.previous'));
  await captureScreen(app, 'accounting-quarter');
  await app.chooseOption(t('accounting.period.custom'));
  await captureScreen(app, 'accounting-custom');
});

test('accounting of an empty company', async ({ app, company }) => {
  const { t } = app;
  await company.sendRequest('PATCH', '/company', { accountingLink: true });
  await openAccounting(app, company.admin);
  await captureScreen(app, 'accounting-empty');
  await app.pressButton(new RegExp(t('accounting.ledger.title')));
  await captureScreen(app, 'ledger-codes');
  await app.fillFields({ [t('accounting.ledger.accounts.revenue')]: '80 00' });
  await app.pressButton(t('accounting.ledger.save'));
  await app.getText(t('errors.reasons.invalid_ledger_code')).waitFor();
  await captureScreen(app, 'ledger-codes-error');
});

test('batch of a Belgian company', async ({ app }) => {
  await openBelgianBatch(app);
  await app.getText(app.t('accounting.ubl.peppolNotice')).waitFor();
  await captureScreen(app, 'e-invoice-batch');
});

test('e-invoice of a Belgian company', async ({ app }) => {
  await openBelgianInvoiceMenu(app);
  await captureScreen(app, 'e-invoice-menu');
  await app.pressButton(app.t('invoices.send.submit'));
  await app.getText(app.t('accounting.ubl.peppolNotice')).waitFor();
  await captureScreen(app, 'e-invoice-send');
});
