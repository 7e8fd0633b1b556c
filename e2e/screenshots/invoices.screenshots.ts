import type { Invoice } from '../../src/services/api';
import type { AppPage } from '../support/AppPage';
import { requestJson, setServerClock } from '../support/devServer';
import { expect, TODAY } from '../support/fixtures';
import { issueInvoice } from '../support/invoices';
import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';
import type { TestCompany } from '../support/TestCompany';

function matchText(text: string): RegExp {
  return new RegExp(text.replace(/[.*+?()]/g, '\\$&'));
}

function waitForPdf({ page }: AppPage): Promise<void> {
  return page.locator('iframe').waitFor();
}

/** Sends the invoice while e-mail fails, and waits until that failure is recorded. */
async function failDelivery(company: TestCompany, invoiceId: string): Promise<void> {
  const getInvoice = () => company.sendRequest<Invoice>('GET', `/invoices/${invoiceId}`);
  await requestJson('PUT', '/dev/failing-channel', { channel: 'email' });
  try {
    await company.sendRequest('POST', `/invoices/${invoiceId}/send`, {});
    await expect.poll(async () => (await getInvoice()).deliveryError).not.toBeNull();
  } finally {
    await requestJson('PUT', '/dev/failing-channel', { channel: '' });
  }
}

function closeSheet(app: AppPage): Promise<void> {
  return app.page.keyboard.press('Escape');
}

async function openInvoices(app: AppPage, company: TestCompany): Promise<void> {
  await app.signIn(company.admin);
  await app.openTab(app.t('invoices.title'));
}

async function chooseMenuAction(app: AppPage, label: string): Promise<void> {
  await app.pressButton(app.t('common.moreActions'));
  await app.page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test('invoice list', async ({ app }) => {
  const { t } = app;
  await app.signIn(DEMO_OWNER);
  await captureStates(app, 'invoices', /^\/invoices$/, () => app.openTab(t('invoices.title')));
  await app.pressButton(t('invoices.search'));
  await app.page.getByRole('searchbox').fill('xyz');
  await app.getText(t('common.noResults')).waitFor();
  await captureScreen(app, 'invoices-no-results');
  await app.pressButton(t('invoices.closeSearch'));
  await app.chooseOption(matchText(t('common.status.overdue')));
  await captureScreen(app, 'invoices-overdue');
  await app.pressButton(/herinnering|reminder/);
  await captureScreen(app, 'invoices-selection');
  await app.pressButton(t('invoices.reminder.short'));
  await captureScreen(app, 'invoices-reminders');
  await app.pressButton(t('invoices.reminder.editTemplate'));
  await captureScreen(app, 'invoices-reminder-template');
  await app.getControl('button', t('invoices.reminder.restore')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'invoices-reminder-template-end');
});

test.describe('with its own company', () => {
  test.use({ now: `${TODAY}T09:00:00Z` });

  test('invoice builder', async ({ app, company }) => {
    const { t } = app;
    const customer = await company.createCustomer({
      name: 'Vereniging van Eigenaars Residentie Lindenhof',
    });
    for (const date of ['2026-12-01', '2026-12-15', '2027-01-05']) {
      const { id } = await company.createDoneAssignment(customer, date);
      if (date === '2026-12-15') {
        await company.sendRequest('PATCH', `/assignments/${id}`, {
          completionNote: 'Achterzijde niet bereikbaar, poort zat op slot.',
        });
      }
    }
    await openInvoices(app, company);
    await captureScreen(app, 'invoices-empty');
    await captureStates(app, 'invoice-builder-relation', /uninvoiced/, () =>
      app.pressButton(t('invoices.new')),
    );
    await captureStates(app, 'invoice-builder-work', /uninvoiced-work$/, () =>
      app.pressButton(/Lindenhof/),
    );
    await app.pressButton(t('invoices.builder.changePeriod'));
    await captureScreen(app, 'invoice-builder-period');
    await app.chooseOption(matchText(t('invoices.allWork')));
    await captureScreen(app, 'invoice-builder-months');
    await app.pressButton(t('invoices.manual.add'));
    await app.fillFields({
      [t('invoices.manual.description')]: 'Hoogwerker',
      [t('invoices.manual.price')]: '85',
    });
    await captureScreen(app, 'invoice-builder-line');
    await app.pressButton(t('invoices.manual.save'));
    await app.getControl('button', t('invoices.manual.add')).scrollIntoViewIfNeeded();
    await captureScreen(app, 'invoice-builder-lines');
    await app.pressButton(t('common.next'));
    await captureScreen(app, 'invoice-builder-recipient');
    await app.chooseOption(matchText(t('common.vatMode.reverseCharge')));
    await app.fillFields({ [t('invoices.builder.gAccountPercent')]: '30' });
    await captureScreen(app, 'invoice-builder-blocked');
    await app.pressButton(matchText(t('invoices.missing.fillIn')));
    await app.fillFields({ [t('invoices.missing.fields.vatNumber')]: 'NL123' });
    await app.pressButton(t('common.save'));
    await captureScreen(app, 'invoice-builder-missing-detail');
    await app.fillFields({ [t('invoices.missing.fields.vatNumber')]: 'NL002455799B11' });
    await app.pressButton(t('common.save'));
    await app.pressButton(t('invoices.builder.preview'));
    await waitForPdf(app);
    await captureScreen(app, 'invoice-builder-send');
    await app.chooseOption(t('invoices.send.editMessage'));
    await app.page.context().setOffline(true);
    await captureScreen(app, 'invoice-builder-message-offline');
  });

  test('invoice batch', async ({ app, company }) => {
    const { t } = app;
    for (const customer of [
      await company.createCustomer(
        { name: 'Bouwbedrijf Kroes' },
        { amountCents: 100_000, vatMode: 'gAccount', gAccountPercent: 30 },
      ),
      await company.createCustomer({ name: 'Fam. Hoekstra', email: null }),
      await company.createCustomer({ name: 'Aannemer De Wit' }, { vatMode: 'reverseCharge' }),
      await company.createCustomer({ name: 'Tandarts De Brug' }),
    ]) {
      await company.createDoneAssignment(customer, '2026-12-15');
    }
    await openInvoices(app, company);
    await captureStates(app, 'invoice-batch', /^\/invoice-proposals$/, () =>
      chooseMenuAction(app, t('invoices.batch.title')),
    );
    await app.pressButton(t('invoices.batch.submit', { count: 3 }));
    await captureScreen(app, 'invoice-batch-confirm');
    await app.page.route('**/invoice-batches/*', async route => {
      const batch = await (await route.fetch()).json();
      batch.items[2] = {
        ...batch.items[2],
        status: 'pending',
        number: null,
        totalCents: null,
        invoiceId: null,
      };
      await route.fulfill({ json: batch });
    });
    await app.pressButton(t('invoices.batch.confirm'));
    await app.getText(t('invoices.batch.progress', { processed: 2, total: 3 })).waitFor();
    await captureScreen(app, 'invoice-batch-progress');
    await app.page.unrouteAll({ behavior: 'wait' });
    await app.getText(t('invoices.batch.issued', { count: 3 })).waitFor();
    await captureScreen(app, 'invoice-batch-result');
    await app.pressButton(/Hoekstra/);
    await chooseMenuAction(app, t('invoices.send.submit'));
    await waitForPdf(app);
    await captureScreen(app, 'invoice-send-no-email');
  });

  test('invoice detail', async ({ app, company }) => {
    const { t } = app;
    const customer = await company.createCustomer({ name: 'Hotel Zeezicht' });
    await setServerClock('2026-12-10T09:00:00Z');
    await company.renewToken();
    const overdue = await issueInvoice(company, customer, '2026-12-08');
    await company.sendRequest('POST', '/payments', { invoiceId: overdue.id, amountCents: 2000 });
    await setServerClock(`${TODAY}T09:00:00Z`);
    await company.renewToken();
    const undelivered = await issueInvoice(company, customer, '2027-01-05');
    await failDelivery(company, undelivered.id);
    await openInvoices(app, company);
    await app.pressButton(matchText(t('invoices.delivery.undelivered')));
    await captureScreen(app, 'invoice-detail-undelivered');
    await app.pressButton(t('common.back'));
    await captureStates(app, 'invoice-detail', new RegExp(`${overdue.id}$`), () =>
      app.pressButton(/F0001/),
    );
    await app.getText(t('invoices.total')).scrollIntoViewIfNeeded();
    await captureScreen(app, 'invoice-detail-end');
    await app.pressButton(t('invoices.payment.markPaid'));
    await captureScreen(app, 'invoice-mark-paid');
    await closeSheet(app);
    await chooseMenuAction(app, t('invoices.credit.action'));
    await captureScreen(app, 'invoice-credit');
    await app.pressButton(/48[.,]40/);
    await app.pressButton(t('invoices.payment.transferShort'));
    await captureScreen(app, 'invoice-transfer');
    await closeSheet(app);
    await app.getControl('button', t('invoices.viewPdf')).scrollIntoViewIfNeeded();
    await captureScreen(app, 'invoice-detail-credited');
    await app.pressButton(t('invoices.viewPdf'));
    await waitForPdf(app);
    await captureScreen(app, 'invoice-pdf');
    await app.pressButton(t('common.back'));
    await chooseMenuAction(app, t('invoices.openRelation'));
    await captureScreen(app, 'relation-balance');
    await app.openTab(t('invoices.title'));
    await captureScreen(app, 'relation-invoices');
    await app.openTab(t('invoices.payments'));
    await captureScreen(app, 'relation-payments');
    await app.pressButton(t('invoices.payment.payment.title'));
    await captureScreen(app, 'relation-record-payment');
  });
});
