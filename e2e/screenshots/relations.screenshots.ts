import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';

test('relation list and detail', async ({ app }) => {
  const { t, page } = app;
  await app.signIn(DEMO_OWNER);
  await captureStates(app, 'relations', /^\/relations$/, () => app.openTab(t('relations.title')));
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(app, 'relations-no-results');
  await page.getByRole('searchbox').fill('vve');
  await app.pressButton(/^VvE Lindenhof/);
  await captureScreen(app, 'relation-objects');
  await app.pressButton(t('relations.history.title'));
  await captureScreen(app, 'object-history');
  await app.pressButton(t('common.back'));
  await app.pressButton(/^Ramen buitenzijde/);
  await captureScreen(app, 'order-editor');
  await app.pressButton(t('relations.order.remove'));
  await captureScreen(app, 'order-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('relations.object.add'));
  await captureScreen(app, 'object-editor');
  await app.pressButton(t('common.close'));
  await app.openTab(t('relations.contact'));
  await captureScreen(app, 'relation-contact');
  await app.pressButton(t('relations.billedTo', { name: 'Beheer IJsselstad' }));
  await captureScreen(app, 'relation-client');
  await app.pressButton(new RegExp(t('relations.oneCollectiveInvoice')));
  await captureScreen(app, 'client-customers');
});

test('adding, deactivating and deleting a relation', async ({ app, company }) => {
  const { t } = app;
  await app.signIn(company.admin);
  await app.openTab(t('relations.title'));
  await captureScreen(app, 'relations-empty');
  await app.pressButton(t('relations.add'));
  await app.pressButton(t('relations.save'));
  await captureScreen(app, 'relation-editor-errors');
  await app.fillFields({
    [t('relations.name')]: 'Vereniging van Eigenaren Residentie Wilhelminapark',
    [t('relations.street')]: 'Burgemeester van Roijensingel 112',
    [t('relations.postcode')]: '8011ct',
    [t('relations.city')]: 'Zwolle',
    [t('relations.order.price')]: '122,50',
  });
  await app.pressButton(new RegExp(`^${t('relations.payingClient')}`));
  await captureScreen(app, 'relation-picker');
  await app.pressButton(t('relations.picker.add.client'));
  await captureScreen(app, 'relation-picker-add');
  await app.pressButton(t('common.back'));
  await app.page.keyboard.press('Escape');
  await captureScreen(app, 'relation-editor-invoicing');
  await app.pressButton(t('relations.save'));
  await app.pressButton(t('common.moreActions'));
  await captureScreen(app, 'relation-menu');
  await app.pressButton(t('relations.removal.delete'));
  await captureScreen(app, 'relation-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.moreActions'));
  await app.pressButton(t('relations.removal.deactivate'));
  await app.page
    .getByRole('dialog')
    .filter({ hasText: t('relations.removal.deactivateMessage') })
    .getByRole('button', { name: t('relations.removal.deactivate') })
    .click();
  await app.getText(t('relations.removal.inactiveNotice')).waitFor();
  await captureScreen(app, 'relation-inactive');
});
