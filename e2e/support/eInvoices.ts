import type { AppPage } from './AppPage';
import { TODAY } from './fixtures';
import { issueInvoice } from './invoices';
import { TestCompany } from './TestCompany';

/** Signs in to a Belgian company and opens the menu of its invoice to a Belgian business. */
export async function openBelgianInvoiceMenu(app: AppPage): Promise<void> {
  const company = await TestCompany.create('BE');
  const customer = await company.createCustomer({
    postcode: '9000',
    city: 'Gent',
    vatNumber: 'BE0123456749',
  });
  await issueInvoice(company, customer, TODAY);
  await app.signIn(company.admin);
  await app.openTab(app.t('invoices.title'));
  await app.pressButton(/F0001/);
  await app.getControl('button', app.t('invoices.payment.markPaid')).waitFor();
  await app.pressButton(app.t('common.moreActions'));
}
