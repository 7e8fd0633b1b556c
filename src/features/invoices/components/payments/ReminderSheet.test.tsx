import { screen } from '@testing-library/react-native';
import { fillFields, pressControl, renderSignedInApp } from '../../../../../dev/jest/renderApp';
import { buildInvoice } from '../../../../../dev/memoryApi/builders/invoices';
import { buildRelation } from '../../../../../dev/memoryApi/builders/relations';
import { MemoryApi } from '../../../../../dev/memoryApi/MemoryApi';

/** Opens the sheet for two overdue invoices, of which one has a recipient without an e-mail address. */
async function openReminderSheet(): Promise<MemoryApi> {
  const server = new MemoryApi();
  const relation = buildRelation({ id: 'relation-2', name: 'Fam. Smit', email: null });
  server.fixtures.relations.push(relation);
  server.fixtures.invoices.push(
    buildInvoice({ status: 'overdue' }),
    buildInvoice({
      id: 'invoice-2',
      status: 'overdue',
      relationId: relation.id,
      relationName: relation.name,
      relationEmail: null,
    }),
  );
  await renderSignedInApp(server);
  await pressControl('tab', 'Invoices');
  await pressControl('radio', 'Overdue 2');
  await pressControl('button', /Send reminders for 2/);
  await pressControl('button', 'Remind');
  return server;
}

test('the button counts only the recipients with an e-mail address', async () => {
  await openReminderSheet();

  expect(await screen.findByRole('button', { name: 'Send reminder' })).toBeEnabled();
});

test('a recipient counts once its missing e-mail address has been added', async () => {
  const server = await openReminderSheet();
  await pressControl('button', /no e-mail address/);
  await screen.findByDisplayValue('Fam. Smit');
  await fillFields({ 'E-mail': 'smit@example.com' });
  server.fixtures.invoices[1].relationEmail = 'smit@example.com';

  await pressControl('button', 'Save relation');
  await pressControl('button', 'Remind');

  expect(await screen.findByRole('button', { name: 'Send 2 reminders' })).toBeEnabled();
});
