import type { AppPage } from './AppPage';
import { TODAY } from './fixtures';
import { issueInvoice } from './invoices';
import { TestCompany, type Customer } from './TestCompany';

async function createBelgianParties(): Promise<{ company: TestCompany; customer: Customer }> {
  const company = await TestCompany.create('BE');
  const customer = await company.createCustomer({
    postcode: '9000',
    city: 'Gent',
    vatNumber: 'BE0123456749',
  });
  return { company, customer };
}

/** Signs in to a Belgian company and opens the batch that would invoice a Belgian business. */
export async function openBelgianBatch(app: AppPage): Promise<void> {
  const { company, customer } = await createBelgianParties();
  await company.createDoneAssignment(customer, TODAY);
  await app.signIn(company.admin);
  await app.openTab(app.t('invoices.title'));
  await app.pressButton(app.t('common.moreActions'));
  await app.pressButton(app.t('invoices.batch.title'));
}

/** Signs in to a Belgian company and opens the menu of its invoice to a Belgian business. */
export async function openBelgianInvoiceMenu(app: AppPage): Promise<void> {
  const { company, customer } = await createBelgianParties();
  await issueInvoice(company, customer, TODAY);
  await app.signIn(company.admin);
  await app.openTab(app.t('invoices.title'));
  await app.pressButton(/F0001/);
  await app.getControl('button', app.t('invoices.payment.markPaid')).waitFor();
  await app.pressButton(app.t('common.moreActions'));
}
