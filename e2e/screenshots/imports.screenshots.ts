import { chooseFile, CUSTOMER_LINES } from '../support/imports';
import { captureScreen, captureStates, test } from '../support/screenshots';

test('import', async ({ app, company }) => {
  const { t } = app;
  const [header, ...rows] = CUSTOMER_LINES;
  const windowsFile = Buffer.from([`${header};Ladder`, ...rows].join('\r\n'), 'latin1');
  await app.signIn(company.admin);
  await app.openTab(t('relations.title'));
  await app.pressButton(t('relations.import'));
  await captureScreen(app, 'import-template');
  await chooseFile(app, t('imports.chooseFile'), 'klanten.pdf', Buffer.from('%PDF-1.7'));
  await captureScreen(app, 'import-unsupported');
  await app.pressButton(t('imports.help.send'));
  await captureScreen(app, 'import-help');
  await app.pressButton(t('imports.help.confirm'));
  await app.getText(t('imports.help.sent')).waitFor();
  await chooseFile(app, t('imports.chooseOtherFile'), 'klanten-2026.csv', windowsFile);
  await captureScreen(app, 'import-encoding');
  await app.pressButton(t('imports.encoding.confirm'));
  await app.chooseOption(new RegExp(t('imports.vat.included')));
  await captureScreen(app, 'import-check');
  await app.getText('Fam. Evers').scrollIntoViewIfNeeded();
  await captureScreen(app, 'import-check-rows');
  await app.pressButton(t('imports.confirm', { count: 8 }));
  await app.getControl('button', t('imports.viewRelations')).waitFor();
  await captureScreen(app, 'import-result');
  await app.pressButton(t('imports.another'));
  await app.getText('klanten-2026.csv').scrollIntoViewIfNeeded();
  await captureScreen(app, 'import-past');
  await captureStates(app, 'import-detail', /^\/imports\/[^/]+$/, () =>
    app.pressButton(/klanten-2026/),
  );
});
