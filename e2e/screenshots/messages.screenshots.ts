import type { AppPage } from '../support/AppPage';
import { test, TODAY } from '../support/fixtures';
import { exhaustSmsAttempts } from '../support/messages';
import { captureScreen, captureStates } from '../support/screenshots';

async function openSettings(app: AppPage): Promise<void> {
  await app.openTab(app.t('settings.more'));
  await app.pressButton(new RegExp(app.t('messages.title')));
}

function scrollToText(app: AppPage, text: string): Promise<void> {
  return app.getText(text).evaluate(element => element.scrollIntoView());
}

test('message settings', async ({ app, company }) => {
  const { t } = app;
  await app.signIn(company.admin);
  await captureStates(app, 'message-settings', /\/message-settings$/, () => openSettings(app));
  await app.pressButton(t('messages.log.title'));
  await captureScreen(app, 'message-log-empty');
  await app.pressButton(t('common.back'));
  await scrollToText(app, t('messages.kindHints.announcement'));
  await captureScreen(app, 'message-settings-email');
  await app.chooseOption(t('messages.channels.sms'));
  await app.fillFields({
    [t('messages.fields.smsBody')]:
      'Beste {relation}, op {datum} komen Daniël en Sanne de ramen van {object} wassen.',
  });
  await app.pressButton(t('messages.save'));
  await app.getText(t('errors.reasons.unknown_placeholder')).waitFor();
  await scrollToText(app, t('messages.fields.smsBody'));
  await captureScreen(app, 'message-settings-invalid');
  await app.pressButton(t('messages.restoreDefault'));
  await scrollToText(app, t('messages.preview.title'));
  await captureScreen(app, 'message-settings-sms');
  await app.pressButton(t('messages.test.open'));
  await app.pressButton(t('messages.test.send'));
  await captureScreen(app, 'message-test');
});

test('message log', async ({ app, company }) => {
  const { t } = app;
  const customers = [
    await company.createCustomer({ name: 'Vereniging van Eigenaren Lindenhof', announceSms: true }),
    await company.createCustomer({ phone: '0612345678' }),
  ];
  for (const customer of customers) {
    await company.createSeries(customer, { startDate: '2027-01-10' });
  }
  await company.sendRequest('PATCH', `/relations/${customers[1].relation.id}`, {
    announceSms: true,
  });
  await exhaustSmsAttempts(company, `${TODAY}T09:00:00Z`);
  await app.signIn(company.admin);
  await app
    .getText(t('planning.failed.sms'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(app, 'planning-failed-message');
  await openSettings(app);
  await captureStates(app, 'message-log', /\/announcements$/, () =>
    app.pressButton(t('messages.log.title')),
  );
  await app.pressButton(new RegExp(t('messages.log.notDelivered', { count: 4 })));
  await captureScreen(app, 'message-log-detail');
});
