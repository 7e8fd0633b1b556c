import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { buildInvoice } from '../../../../dev/memoryApi/builders/invoices';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import type { Invoice } from '../../../services/api';

async function openInvoice(overrides: Partial<Invoice> = {}): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.invoices.push(buildInvoice(overrides));
  await renderSignedInApp(server);
  await pressControl('tab', 'Invoices');
  await pressControl('button', /Fam. Mulder/);
  return server;
}

async function editDraftMessage(message: string): Promise<MemoryApi> {
  const server = await openInvoice({ status: 'draft', number: null, outstandingCents: 0 });
  await pressControl('button', 'Preview and send');
  await pressControl('radio', 'Edit message');
  await fillFields({ Message: message });
  return server;
}

test('a failed delivery can be retried', async () => {
  await openInvoice({ deliveryStatus: 'failed', deliveryError: 'connection refused' });

  await pressControl('button', 'Try sending again');

  await waitFor(() => expect(screen.queryByText('Undelivered')).not.toBeOnTheScreen());
});

test('a failed send keeps the edited message', async () => {
  const server = await editDraftMessage('Thanks for the coffee!');
  server.failRequests('POST /invoices/:id/send', { status: 500, code: 'internal_error' });

  await pressControl('button', 'Send by e-mail');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thanks for the coffee!');
});

test('a send that lacks company details names them', async () => {
  const server = await editDraftMessage('Hello');
  server.failRequests('POST /invoices/:id/send', {
    status: 422,
    code: 'validation_failed',
    fields: [{ field: 'company.iban', reason: 'company_detail_required' }],
  });

  await pressControl('button', 'Send by e-mail');

  expect(await screen.findByText('Your company details lack: IBAN.')).toBeOnTheScreen();
});

test('an amount that cannot be read is refused beside its field', async () => {
  await openInvoice();
  await pressControl('button', 'Record a payment');
  await fillFields({ Amount: 'twelve' });

  await pressControl('button', 'Save payment');

  expect(await screen.findByText(/Enter an amount such as/)).toBeOnTheScreen();
});

test('an invoice that was not e-mailed reads as issued, not as sent', async () => {
  await openInvoice({ status: 'sent', deliveryStatus: null });

  await screen.findByText('Not e-mailed');

  expect(screen.getByText('Issued')).toBeOnTheScreen();
  expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
});
