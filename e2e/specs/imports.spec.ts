import { expect, test } from '../support/fixtures';
import { chooseFile, CUSTOMER_LINES } from '../support/imports';

test('acceptance 11: ten rows of which two lack a postcode give 8 created and 2 rejected', async ({
  app,
  company,
}) => {
  await app.signIn(company.admin);
  await app.openTab('Relations');
  await app.pressButton('Import spreadsheet');
  await chooseFile(app, 'Choose file', 'klanten.csv', Buffer.from(CUSTOMER_LINES.join('\r\n')));
  await app.chooseOption(/Yes, VAT is included/);
  await app.pressButton('Import 8 relations');

  await expect(app.getText(/^8Created$/)).toBeVisible();
  await expect(app.getText(/^2Rejected$/)).toBeVisible();
  await expect(app.page.getByTestId('rejected-row')).toHaveText([
    /^4Fam. ClaesPostcode is missing/,
    /^9Vishandel HakvoortPostcode is missing/,
  ]);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Download rejected rows');
  expect((await download).suggestedFilename()).toBe('zeemplan-rejected-rows.xlsx');
  await app.pressButton('View relations');
  await expect(app.getControl('button', /Fam. Aalders.*next 2\sFeb/)).toBeVisible();
});
