import type { Locator } from '@playwright/test';
import type { AppPage } from '../support/AppPage';
import { expect, test, TODAY } from '../support/fixtures';
import type { Customer, TestCompany } from '../support/TestCompany';

const VISIT_COUNT = 60;

/** Opens a planning with more visits than fit on the screen. */
async function openLongPlanning(app: AppPage, company: TestCompany): Promise<Customer> {
  const customer = await company.createCustomer();
  for (let index = 0; index < VISIT_COUNT; index++) {
    await company.createSeries(customer, { startDate: TODAY, minutes: 5 });
  }
  await app.signIn(company.admin);
  await expect(getMountedVisits(app).first()).toBeVisible();
  return customer;
}

function getMountedVisits({ page }: AppPage): Locator {
  return page.locator('button', { hasText: /Fam\. Mulder.*5\smin/ });
}

async function openRelations(app: AppPage): Promise<void> {
  await app.openTab('Relations');
  await expect(app.getControl('button', /Fam\. Mulder.*today/)).toBeVisible();
}

/** Renames the customer, and waits until the hidden planning has rendered the new name. */
async function renameCustomer(
  app: AppPage,
  company: TestCompany,
  { relation }: Customer,
): Promise<void> {
  await company.sendRequest('PATCH', `/relations/${relation.id}`, { name: 'Fam. Mulder-Visser' });
  await expect(getMountedVisits(app).first()).toContainText('Mulder-Visser');
}

test('a list on a hidden tab does not mount its other rows', async ({ app, company }) => {
  const customer = await openLongPlanning(app, company);
  await openRelations(app);

  // Pushing and popping a screen makes the hidden list measure its rows again.
  await app.pressButton(/Fam\. Mulder.*today/);
  await app.pressButton('Back');
  await renameCustomer(app, company, customer);

  expect(await getMountedVisits(app).count()).toBeLessThan(VISIT_COUNT / 2);
});

test('a list shows what changed while its tab was hidden', async ({ app, company }) => {
  const customer = await openLongPlanning(app, company);
  await openRelations(app);
  await renameCustomer(app, company, customer);

  await app.openTab('Planning');

  await expect(app.getControl('button', /Mulder-Visser.*5\smin/)).toBeInViewport();
});

test('a list that shrank while its tab was hidden shows its rows', async ({ app, company }) => {
  const { relation } = await openLongPlanning(app, company);
  await app.page.mouse.move(200, 500);
  await app.page.mouse.wheel(0, 2000);
  await openRelations(app);
  const otherCustomer = await company.createCustomer({ name: 'Fam. Visser' });
  await company.createSeries(otherCustomer, { startDate: TODAY, minutes: 5 });
  await company.sendRequest('DELETE', `/relations/${relation.id}`);
  await expect(getMountedVisits(app)).toHaveCount(0);

  await app.openTab('Planning');

  await expect(app.getControl('button', /Fam\. Visser.*5\smin/)).toBeInViewport();
});
