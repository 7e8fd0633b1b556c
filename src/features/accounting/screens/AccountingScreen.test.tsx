import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../dev/jest/fakeDevice';
import {
  createSignedInRuntime,
  fillFields,
  pressControl,
  renderApp,
} from '../../../../dev/jest/renderApp';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import type { FileServices } from '../../../services/device';
import { getPeriodRange, getToday } from '../../../shared/utils/dates';

function createServer({ accountingLink = true, invoiceCount = 1 } = {}): MemoryApi {
  const server = new MemoryApi();
  server.fixtures.company.accountingLink = accountingLink;
  server.fixtures.accountingSummary.invoiceCount = invoiceCount;
  return server;
}

async function openAccounting(server: MemoryApi): Promise<FileServices> {
  const device = createFakeDevice();
  renderApp(await createSignedInRuntime(server, device));
  await pressControl('tab', 'More');
  await pressControl('button', /Accounting/);
  await screen.findByLabelText('Accounting link');
  return device.files;
}

test('the journal of the chosen period is shared as a file', async () => {
  const { from, to } = getPeriodRange(getToday(), 'year');
  const server = createServer();
  const files = await openAccounting(server);
  await pressControl('radio', 'Year');

  await pressControl('button', 'Export journal');

  await waitFor(() =>
    expect(files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `journal-${from}-${to}.csv` }),
    ),
  );
  expect(server.listRequests('GET /accounting/journal')[0].query).toEqual({ from, to });
});

test('only the invoice files can be exported while the link is off', async () => {
  await openAccounting(createServer({ accountingLink: false }));

  expect(screen.queryByRole('button', { name: 'Export journal' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Export invoices' })).toBeEnabled();
});

test('an empty period says so and disables the export', async () => {
  await openAccounting(createServer({ invoiceCount: 0 }));

  expect(screen.getByText(/No invoices or payments/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export journal' })).toBeDisabled();
});

test('a failed export can be retried', async () => {
  const server = createServer();
  server.failRequests('GET /accounting/archive', { status: 500, code: 'internal_error' }, 1);
  const files = await openAccounting(server);
  await pressControl('button', 'Export invoices');

  await pressControl('button', 'Retry');

  await waitFor(() => expect(files.shareFile).toHaveBeenCalledTimes(1));
});

test('a refused ledger code shows its error and keeps what was typed', async () => {
  const server = createServer();
  server.failRequests('PUT /accounting/ledger-codes', {
    status: 422,
    code: 'validation_failed',
    fields: [{ field: 'bank', reason: 'invalid_ledger_code' }],
  });
  await openAccounting(server);
  await pressControl('button', /Ledger codes/);
  await fillFields({ Bank: '11 00' });

  await pressControl('button', 'Save codes');

  expect(await screen.findByText(/Use only letters, digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank')).toHaveDisplayValue('11 00');
});
