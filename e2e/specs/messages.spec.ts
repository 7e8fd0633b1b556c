import type { AppPage } from '../support/AppPage';
import { listMessages, runJob, setServerClock } from '../support/devServer';
import { expect, test, TODAY } from '../support/fixtures';
import { exhaustSmsAttempts } from '../support/messages';

const TWO_DAYS_AHEAD = '2027-01-10';

async function openMessageSettings(app: AppPage): Promise<void> {
  await app.openTab('More');
  await app.pressButton(/Messages/);
}

test('acceptance 4: the scheduler sends the edited template with its placeholders filled', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer();
  await company.createSeries(customer, { startDate: '2027-01-11' });
  await app.signIn(company.admin);
  await openMessageSettings(app);
  await app.fillFields({ 'E-mail text': 'Hello {relation}, see you {date}, week {week}, at the ' });
  await app.pressButton('Insert Object');
  await expect(app.getText(/Hello Fam. Jansen, .* at the Woning/)).toBeVisible();
  await app.pressButton('Save messages');
  await expect(app.getText('Saved')).toBeVisible();

  await setServerClock('2027-01-09T09:00:00Z');
  await runJob('send-announcements');

  expect(await listMessages(customer.relation.email!)).toMatchObject([
    { body: 'Hello Fam. Mulder, see you maandag 11 januari 2027, week 2, at the House' },
  ]);
  await openMessageSettings(app);
  await app.pressButton('Message log');
  await expect(app.getControl('button', /Fam. Mulder.*Sent/)).toBeVisible();
});

test('acceptance 5: without a phone the SMS is skipped and the e-mail is sent', async ({
  app,
  company,
}) => {
  const customer = await company.createCustomer({ announceSms: true });
  await company.createSeries(customer, { startDate: TWO_DAYS_AHEAD });

  await runJob('send-announcements');

  await app.signIn(company.admin);
  await openMessageSettings(app);
  await app.pressButton('Message log');
  await expect(app.getControl('button', /Skipped.*SMS.*No phone number is known/)).toBeVisible();
  await expect(app.getControl('button', /Sent.*E-mail/)).toBeVisible();
  expect(await listMessages(customer.relation.email!)).toHaveLength(1);
});

test('a failed SMS shows on the planning and can be sent again', async ({ app, company }) => {
  const customer = await company.createCustomer({ phone: '0612345678' });
  await company.createSeries(customer, { startDate: TWO_DAYS_AHEAD });
  await company.sendRequest('PATCH', `/relations/${customer.relation.id}`, { announceSms: true });
  await exhaustSmsAttempts(company, `${TODAY}T09:00:00Z`);
  await app.signIn(company.admin);

  await app.pressButton(/SMS failed/);
  await app.pressButton('Send again');

  await expect(app.getControl('button', /Sent.*SMS/)).toBeVisible();
});
