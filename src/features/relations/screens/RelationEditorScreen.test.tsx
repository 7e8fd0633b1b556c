import { screen } from '@testing-library/react-native';
import { fillFields, pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function fillNewRelation(server: MemoryApi) {
  await renderSignedInApp(server);
  await pressControl('tab', 'Relations');
  await screen.findByText('No relations yet.');
  await pressControl('button', 'New relation');
  await fillFields({
    Name: 'Fam. Smit',
    'Street and number': 'Kerkstraat 7',
    Postcode: '80',
    City: 'Zwolle',
  });
}

test('a field error of the server appears and keeps what was typed', async () => {
  const server = new MemoryApi();
  server.failRequests('POST /relations', {
    status: 422,
    code: 'validation_failed',
    fields: [{ field: 'postcode', reason: 'invalid_postcode' }],
  });
  await fillNewRelation(server);

  await pressControl('button', 'Save relation');

  expect(await screen.findByText(/Use 1234 AB/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fam. Smit');
});

test('leaving a changed form asks first', async () => {
  await fillNewRelation(new MemoryApi());

  await pressControl('button', 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
