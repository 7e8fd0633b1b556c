import type { AppPage } from '../support/AppPage';
import {
  createUnusedLogin,
  openEmailedLink,
  submitAccountPage,
  submitSignUp,
} from '../support/accountPages';
import { listMessages } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/imports';

test.use({ now: null, hasFakeClock: false });

async function signUpAndSignIn(app: AppPage): Promise<void> {
  const owner = createUnusedLogin('noor');
  await app.page.goto('/signup');
  await submitSignUp(app.page, owner);
  await openEmailedLink(app.page, owner.email, '/confirm-email');
  await submitAccountPage(app.page);
  await app.signIn(owner);
}

async function completeCompany(app: AppPage): Promise<void> {
  await app.openTab('More');
  await app.pressButton(/^Company/);
  await app.fillFields({
    'Street and number': 'Kade 1',
    Postcode: '8321 AD',
    City: 'Urk',
    'VAT number': 'NL004495445B01',
    'Chamber number (KvK)': '69599084',
    IBAN: 'NL91 ABNA 0417 1643 00',
  });
  await app.pressButton('Save company');
  await app.getControl('button', 'Save company').waitFor({ state: 'hidden' });
}

async function importCustomer(app: AppPage): Promise<void> {
  const csv =
    'Naam;Straat;Postcode;Plaats;E-mail;Prijs\nFam. Aalders;Havenstraat 3;8321 AA;Urk;aalders@example.com;18,50';
  await app.openTab('Relations');
  await app.pressButton('Import spreadsheet');
  await chooseFile(app, 'Choose file', 'klanten.csv', Buffer.from(csv));
  await app.chooseOption(/Yes, VAT is included/);
  await app.pressButton('Import 1 relation');
  await app.pressButton('View relations');
}

test('a new business signs up, imports, plans, marks done and sends an invoice', async ({
  app,
}) => {
  await signUpAndSignIn(app);
  await completeCompany(app);
  await importCustomer(app);

  await app.pressButton(/^Fam. Aalders/);
  await app.pressButton('Plan a visit');
  await app.chooseOption('Once');
  await app.pressButton('Save 1 assignment');
  await app.pressButton(/Fam. Aalders/);
  await app.pressButton('Mark as done');
  await app.getText(/^Done on/).waitFor();

  await app.openTab('Invoices');
  await app.pressButton('New invoice');
  await app.pressButton(/Fam. Aalders/);
  await app.pressButton('Next');
  await app.pressButton('Preview invoice');
  await app.pressButton('Send by e-mail');

  await expect
    .poll(() => listMessages('aalders@example.com'))
    .toMatchObject([{ attachments: [{ fileName: 'F0001.pdf' }] }]);
});

test('a reload keeps the session and the screen', async ({ app, page }) => {
  await signUpAndSignIn(app);
  await app.openTab('More');
  await app.pressButton(/^Work categories/);
  await expect(page).toHaveURL('/app/categories');

  await page.reload();

  await app.pressButton(/^Glass/);
  await expect(page.getByRole('textbox')).toHaveValue('Glass');
});

test('scripts cannot read the refresh token', async ({ app, page, context }) => {
  await signUpAndSignIn(app);
  const cookie = (await context.cookies()).find(({ name }) => name.includes('refresh-token'));

  const readableData = await page.evaluate(() =>
    JSON.stringify([document.cookie, localStorage, sessionStorage]),
  );

  expect(readableData).not.toContain(cookie!.value);
});

test('the browser’s Back returns to the previous screen', async ({ app, page }) => {
  await signUpAndSignIn(app);
  await app.pressButton('New assignment');
  await expect(page).toHaveURL('/app/plan');

  await page.goBack();

  await expect(page).toHaveURL('/app/planning');
});

test('Enter submits a form', async ({ app, page }) => {
  await signUpAndSignIn(app);
  await page.goto('/app/relations/edit');
  await app.fillFields({
    Name: 'Fam. Smit',
    'Street and number': 'Kade 2',
    Postcode: '8321 AD',
    City: 'Urk',
  });

  await page.keyboard.press('Enter');

  await expect(app.getControl('button', /^Fam. Smit/)).toBeVisible();
});

test('Escape closes a dialog', async ({ app, page }) => {
  await signUpAndSignIn(app);
  await app.pressButton('New assignment');
  await app.pressButton(/Choose/);
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});
