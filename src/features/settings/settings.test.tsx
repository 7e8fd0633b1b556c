import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControl, renderSignedInApp } from '../../../dev/jest/renderApp';
import { setOnline } from '../../../dev/jest/syncHelpers';
import { flushTimers } from '../../../dev/jest/timers';
import { buildUser } from '../../../dev/memoryApi/builders/account';
import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';

async function openMoreTab(server: MemoryApi): Promise<void> {
  await renderSignedInApp(server);
  await pressControl('tab', 'More');
}

async function openMenuRow(server: MemoryApi, name: RegExp): Promise<void> {
  await openMoreTab(server);
  await pressControl('button', name);
}

function waitForBody(server: MemoryApi, route: string, expectedBody: unknown): Promise<void> {
  return waitFor(() => expect(server.listRequests(route)[0]?.body).toEqual(expectedBody));
}

test('an employee is offered no company settings', async () => {
  const server = new MemoryApi();
  server.fixtures.profile.role = 'employee';

  await openMoreTab(server);

  expect(await screen.findByText('My account')).toBeOnTheScreen();
  expect(screen.queryByText('Company')).not.toBeOnTheScreen();
});

test('the chosen language is stored on the server', async () => {
  const server = new MemoryApi();
  await openMoreTab(server);

  await pressControl('radio', 'Nederlands');

  await waitForBody(server, 'PATCH /me', { language: 'nl' });
});

test('a language chosen offline is stored on the server after reconnecting', async () => {
  const server = new MemoryApi();
  const runtime = await renderSignedInApp(server);
  await pressControl('tab', 'More');
  await screen.findByText('My account');
  act(() => setOnline(server, runtime, false));
  await pressControl('radio', 'Nederlands');
  await screen.findByText('Mijn account');
  expect(server.listRequests('PATCH /me')).toEqual([]);

  act(() => setOnline(server, runtime, true));

  await waitForBody(server, 'PATCH /me', { language: 'nl' });
});

test('the overdue e-mail switch returns to its stored value when saving fails', async () => {
  const server = new MemoryApi();
  server.failRequests('PATCH /me', 'offline');
  await openMenuRow(server, /My account/);

  fireEvent(await screen.findByLabelText('E-mail about overdue work'), 'valueChange', false);
  await flushTimers();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail about overdue work')).toHaveProp('value', true);
});

test('saving the company sends only the changed fields', async () => {
  const server = new MemoryApi();
  await openMenuRow(server, /Details, logo/);

  await fillFields({ 'Payment term in days': '30' });
  await pressControl('button', 'Save company');

  await waitForBody(server, 'PATCH /company', { paymentTermDays: 30 });
});

test('a refused IBAN is explained and stays in its field', async () => {
  const server = new MemoryApi();
  server.failRequests('PATCH /company', {
    status: 422,
    code: 'validation_failed',
    fields: [{ field: 'iban', reason: 'invalid_iban' }],
  });
  await openMenuRow(server, /Details, logo/);

  await fillFields({ IBAN: 'NL00' });
  await pressControl('button', 'Save company');

  expect(await screen.findByText('This IBAN is not correct.')).toBeOnTheScreen();
  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('NL00');
});

test('an invitation sends the hours as minutes', async () => {
  const server = new MemoryApi();
  await openMenuRow(server, /Employees/);
  await pressControl('button', 'Invite employee');

  await fillFields({ Name: 'Sem Bos', 'E-mail': 'sem@example.com', 'Hours on Friday': '4,5' });
  await pressControl('button', 'Send invitation');

  await waitForBody(server, 'POST /users', {
    name: 'Sem Bos',
    email: 'sem@example.com',
    role: 'employee',
    capacityMinutes: [480, 480, 480, 480, 270, 0, 0],
  });
});

test('deactivating an employee with open work needs a successor', async () => {
  const server = new MemoryApi();
  server.fixtures.users = [
    buildUser({ id: 'user-1', name: 'Marit Kuipers' }),
    buildUser({ id: 'user-2', name: 'Daan Visser' }),
  ];
  server.fixtures.assignments = [buildAssignment({ employeeId: 'user-2' })];
  await openMenuRow(server, /Employees/);
  await pressControl('button', /Daan Visser/);
  await pressControl('button', 'Deactivate account');
  expect(await screen.findByRole('button', { name: 'Hand over and deactivate' })).toBeDisabled();

  await pressControl('radio', /Marit Kuipers/);
  await pressControl('button', 'Hand over and deactivate');

  await waitForBody(server, 'POST /users/:id/deactivate', { successorId: 'user-1' });
});
