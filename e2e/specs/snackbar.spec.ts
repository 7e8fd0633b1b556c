import type { Locator } from '@playwright/test';
import type { AppPage } from '../support/AppPage';
import { expect, test, TODAY } from '../support/fixtures';
import { issueInvoice } from '../support/invoices';
import type { TestCompany } from '../support/TestCompany';

const EXPECTED_GAP = 16;

async function markInvoicePaid(app: AppPage, company: TestCompany): Promise<void> {
  await issueInvoice(company, await company.createCustomer(), TODAY);
  await app.signIn(company.admin);
  await app.openTab('Invoices');
  await app.pressButton(/F0001/);
  await app.pressButton('Mark paid');
  await app.pressButton(/^Record .* as paid/);
}

function getTop(locator: Locator): Promise<number> {
  return locator.evaluate(element => element.getBoundingClientRect().top);
}

function getSnackbarBottom({ page }: AppPage): Promise<number> {
  return page.getByRole('status').evaluate(element => element.getBoundingClientRect().bottom);
}

test('the snackbar is at the bottom of a screen without a footer', async ({ app, company }) => {
  await markInvoicePaid(app, company);

  const expectedBottom = app.page.viewportSize()!.height - EXPECTED_GAP;
  await expect.poll(() => getSnackbarBottom(app)).toBe(expectedBottom);
});

test('the snackbar moves above the tab bar of the next screen', async ({ app, company }) => {
  await markInvoicePaid(app, company);

  await app.pressButton('Back');

  const raisedButtonTop = await getTop(app.getControl('button', 'New assignment'));
  await expect.poll(() => getSnackbarBottom(app)).toBeLessThan(raisedButtonTop);
});
