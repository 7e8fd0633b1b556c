import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../dev/jest/fakeDevice';
import { createSignedInRuntime, pressControl, renderApp } from '../../../../dev/jest/renderApp';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function chooseFile(server: MemoryApi): Promise<void> {
  const device = createFakeDevice();
  device.files.pickFile = async () => ({
    name: 'klanten.csv',
    appendTo: (formData, fieldName) => formData.append(fieldName, 'content'),
  });
  renderApp(await createSignedInRuntime(server, device));
  await pressControl('tab', 'Relations');
  await pressControl('button', 'Import or export');
  const button = await screen.findByRole('button', { name: 'Choose file' });
  await act(async () => fireEvent.press(button));
}

test('one tap continues with a file that Excel for Windows saved', async () => {
  const server = new MemoryApi();
  server.failRequests('POST /imports', { status: 422, code: 'invalid_encoding' }, 1);
  await chooseFile(server);

  await pressControl('button', 'Yes, continue');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
  expect(server.listRequests('POST /imports')[1].query.charset).toBe('windows-1252');
});

test('a missing column is named', async () => {
  const server = new MemoryApi();
  server.failRequests('POST /imports', {
    status: 422,
    code: 'missing_columns',
    fields: [{ field: 'city', reason: 'required' }],
  });

  await chooseFile(server);

  expect(await screen.findByText(/no column City/)).toBeOnTheScreen();
});

test('prices are imported only once the VAT question is answered', async () => {
  const server = new MemoryApi();
  await chooseFile(server);
  await pressControl('button', 'Import 1 relation');
  await screen.findByText('First say whether the prices include VAT.');

  await pressControl('radio', /Yes, VAT is included/);
  await pressControl('button', 'Import 1 relation');

  await screen.findByText('Created');
  expect(server.listRequests('POST /imports').map(({ query }) => query.pricesIncludeVat)).toEqual([
    undefined,
    'true',
  ]);
});
