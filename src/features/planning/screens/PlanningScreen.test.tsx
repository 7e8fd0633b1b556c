import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressModalButton } from '../../../../dev/jest/modals';
import { pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { buildAssignment } from '../../../../dev/memoryApi/builders/assignments';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function openPlanning(): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.assignments = [
    buildAssignment({ id: 'planned', objectId: 'a', relationName: 'Fam. Bos' }),
    buildAssignment({
      id: 'announced',
      objectId: 'b',
      relationName: 'Fam. Kok',
      status: 'announced',
    }),
    buildAssignment({ id: 'done', objectId: 'c', relationName: 'Fam. Vos', status: 'done' }),
    buildAssignment({ id: 'skipped', objectId: 'd', relationName: 'Fam. Smit', status: 'skipped' }),
  ];
  await renderSignedInApp(server);
  await screen.findByText('Fam. Bos');
  return server;
}

async function openDayReschedule(): Promise<void> {
  await pressControl('button', /^Actions for/);
  await pressModalButton(/^Move unfinished work/);
  await screen.findAllByText('Occupancy 0% → 50%');
}

async function waitForBody(server: MemoryApi, route: string): Promise<unknown> {
  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
  return server.listRequests(route)[0].body;
}

test('a company without assignments sees the first-run checklist', async () => {
  await renderSignedInApp(new MemoryApi());

  expect(await screen.findByText('Plan the first visit')).toBeOnTheScreen();
});

test('a card names the channel on which the announcement failed', async () => {
  const server = new MemoryApi();
  server.fixtures.assignments = [buildAssignment({ failedChannels: ['sms'] })];

  await renderSignedInApp(server);

  expect(await screen.findByText('SMS failed')).toBeOnTheScreen();
});

test('the year view requests no assignments', async () => {
  const server = await openPlanning();
  const expectedRequestCount = server.listRequests('GET /assignments').length;

  await pressControl('radio', 'Year');

  await screen.findByRole('button', { name: /^December/ });
  expect(server.listRequests('GET /assignments')).toHaveLength(expectedRequestCount);
});

test('a selected week stays on screen once it is stored as the route param', async () => {
  await openPlanning();
  await pressControl('button', 'Next week');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('heading', { name: 'Week 2' })).toBeOnTheScreen();
});

test('moving a day sends only its unfinished work', async () => {
  const server = await openPlanning();
  await openDayReschedule();

  await pressControl('button', 'Move assignments');

  expect(await waitForBody(server, 'POST /reschedules')).toMatchObject({
    assignmentIds: ['planned', 'announced'],
    notifyCustomer: true,
  });
});

test('the owner can move work without telling announced customers', async () => {
  const server = await openPlanning();
  await openDayReschedule();

  await pressControl('checkbox', 'Tell the announced customer');
  await pressControl('button', 'Move assignments');

  expect(await waitForBody(server, 'POST /reschedules')).toMatchObject({ notifyCustomer: false });
});

test('a refused move shows the reason and keeps the chosen target', async () => {
  const server = await openPlanning();
  server.failRequests('POST /reschedules', { status: 409, code: 'all_finished' });
  await openDayReschedule();
  await pressControl('radio', /^Spread over week/);

  await pressControl('button', 'Move assignments');

  expect(await screen.findByText(/finished in the meantime/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Spread over week/ })).toBeChecked();
});

test('a long press starts a selection that excludes finished work', async () => {
  await openPlanning();

  fireEvent(screen.getByText('Fam. Bos'), 'longPress');

  expect(screen.getByRole('checkbox', { name: /Fam. Bos/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Fam. Vos/ })).toBeDisabled();
});

test('dismissing skipped work sends the selection', async () => {
  const server = await openPlanning();
  await pressControl('button', '1 skipped visit to replan');
  await pressControl('button', 'Select');
  await pressControl('checkbox', /Fam. Smit/);

  await pressControl('button', 'Dismiss');

  expect(await waitForBody(server, 'POST /replan-assignments/dismiss')).toEqual({
    assignmentIds: ['skipped'],
    dismissed: true,
  });
});

test('saving a route sends the objects in their edited order', async () => {
  const server = await openPlanning();
  await pressControl('button', /^Actions for/);
  await pressModalButton('Change route order');
  await pressControl('button', 'Move Fam. Kok up');
  await pressControl('button', 'Fam. Smit');
  await pressControl('radio', 'First');

  await pressControl('button', 'Save route');

  expect(await waitForBody(server, 'POST /route-order')).toEqual({
    objectIds: ['d', 'b', 'a', 'c'],
  });
});

test('the totals say how many listed visits they leave out as skipped', async () => {
  await openPlanning();

  expect(screen.getByText('Not counted: 1 skipped visit')).toBeOnTheScreen();
});
