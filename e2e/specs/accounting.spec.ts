import { readFile } from 'node:fs/promises';
import type { AppPage } from '../support/AppPage';
import { openBelgianBatch, openBelgianInvoiceMenu } from '../support/eInvoices';
import { expect, test, TODAY } from '../support/fixtures';
import { issueInvoice } from '../support/invoices';

async function downloadExport(app: AppPage, buttonName: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('the owner switches the link on, changes a ledger code and exports', async ({
  app,
  company,
}) => {
  const { t } = app;
  await issueInvoice(company, await company.createCustomer(), TODAY);
  await app.signIn(company.admin);
  await app.openTab(t('settings.more'));
  await app.pressButton(new RegExp(t('accounting.title')));

  await app.getControl('switch', t('accounting.journal.link')).click();
  await app.pressButton(new RegExp(t('accounting.ledger.title')));
  await app.fillFields({ [t('accounting.ledger.accounts.revenue')]: '8100' });
  await app.pressButton(t('accounting.ledger.save'));

  expect(await downloadExport(app, t('accounting.journal.export'))).toContain(';8100;0,00;40,00;');
  expect(await downloadExport(app, t('accounting.archive.export'))).toContain('F0001.pdf');
});

test('an invoice to a business is exported as UBL', async ({ app }) => {
  await openBelgianInvoiceMenu(app);

  expect(await downloadExport(app, app.t('accounting.ubl.export'))).toContain(
    '<cbc:ID>F0001</cbc:ID>',
  );
});

test('a batch with a Belgian business shows the Peppol notice', async ({ app }) => {
  await openBelgianBatch(app);

  await expect(app.getText(app.t('accounting.ubl.peppolNotice'))).toBeVisible();
});
