import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressModalButton } from '../../../../dev/jest/modals';
import {
  createRuntime,
  fillFields,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../../../dev/jest/renderApp';
import { writeStoredFixture } from '../../../../dev/jest/storedFixtures';
import storedVersion1 from '../../../../dev/jest/storedVersion1.json';
import { createEmployeeServer, PATCH_ROUTE, setOnline } from '../../../../dev/jest/syncHelpers';
import { flushTimers } from '../../../../dev/jest/timers';
import type { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import { profileLoaded, signedOut } from '../../../services/session';

async function renderOffline(server: MemoryApi) {
  const runtime = await renderSignedInApp(server);
  await screen.findByRole('button', { name: 'Done' });
  act(() => setOnline(server, runtime, false));
  return runtime;
}

function waitForLastPatch(server: MemoryApi, expectedPatch: object): Promise<void> {
  return waitFor(() =>
    expect(server.listRequests(PATCH_ROUTE).at(-1)?.body).toMatchObject(expectedPatch),
  );
}

test('offline, Done shows as waiting to be sent', async () => {
  await renderOffline(createEmployeeServer('Fam. Mulder'));

  await pressControl('button', 'Done');

  expect(await screen.findByText('Done at 10:00 · waiting to be sent')).toBeVisible();
});

test('Done stays on screen when the reload after sending fails', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  await renderSignedInApp(server);
  await screen.findByRole('button', { name: 'Done' });
  server.failRequests('GET /work-list', 'offline');

  await pressControl('button', 'Done');

  expect(await screen.findByText('Done at 10:00')).toBeVisible();
});

test('Done does not show when the phone cannot store it', async () => {
  await renderOffline(createEmployeeServer('Fam. Mulder'));
  await flushTimers();
  const setItem = jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressControl('button', 'Done');

  expect(await screen.findByText(/This was not saved/)).toBeVisible();
  expect(screen.queryByText(/Done at/)).toBeNull();
  setItem.mockRestore();
});

test('Undo reopens the visit', async () => {
  await renderOffline(createEmployeeServer('Fam. Mulder'));
  await pressControl('button', 'Done');

  await pressControl('button', 'Undo Fam. Mulder');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeVisible();
});

test('a preset reason reports Not possible in two taps', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  await renderSignedInApp(server);

  await pressControl('button', 'Not possible');
  await pressControl('button', 'Nobody home');

  await waitForLastPatch(server, { status: 'skipped', skipReason: 'Nobody home' });
});

test('a note is sent without a status', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  await renderSignedInApp(server);

  await pressControl('button', 'Note');
  await fillFields({ 'What should the office know?': ' Cracked pane ' });
  await pressControl('button', 'Save');

  await waitFor(() =>
    expect(server.listRequests(PATCH_ROUTE)[0]?.body).toEqual({ completionNote: 'Cracked pane' }),
  );
});

async function closeSheetWithTypedNote(): Promise<void> {
  await renderSignedInApp(createEmployeeServer('Fam. Mulder'));
  await pressControl('button', 'Note');
  await fillFields({ 'What should the office know?': 'Cracked pane' });
  fireEvent(screen.getByLabelText('What should the office know?'), 'requestClose');
}

test('on iOS the note sheet stays open while its discard dialog is disappearing', async () => {
  await closeSheetWithTypedNote();

  await pressControl('button', 'Discard');

  expect(screen.getByDisplayValue('Cracked pane')).toBeOnTheScreen();
});

test('discarding a note closes its sheet', async () => {
  await closeSheetWithTypedNote();

  await pressModalButton('Discard');

  expect(screen.queryByDisplayValue('Cracked pane')).not.toBeOnTheScreen();
});

test('offline, an unticked line leaves the amount to collect', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  Object.assign(server.fixtures.assignments[0], {
    amountToCollectCents: 7090,
    lines: [
      { orderId: 'order-1', description: 'Windows', performed: true, amountToCollectCents: 4840 },
      { orderId: 'order-2', description: 'Dormer', performed: true, amountToCollectCents: 2250 },
    ],
  });
  await renderOffline(server);

  await pressControl('checkbox', /Dormer/);

  expect(await screen.findByText(/48\.40/)).toBeVisible();
});

test('a payment on site reports the amount that the cleaner saw', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  Object.assign(server.fixtures.assignments[0], {
    amountToCollectCents: 4840,
    lines: [
      { orderId: 'order-1', description: 'Windows', performed: true, amountToCollectCents: 4840 },
    ],
  });
  await renderSignedInApp(server);

  await pressControl('button', 'Paid in cash');

  await waitForLastPatch(server, { onSitePaymentMethod: 'cash', onSitePaymentCents: 4840 });
});

test('the navigation button opens the whole address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSignedInApp(createEmployeeServer('Fam. Mulder'));

  await pressControl('button', 'Navigate to Kerkstraat 5');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining('Kerkstraat%205%2C%208011%20AB%20Zwolle'),
  );
});

test('a refusal shows its reason until it is dismissed', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  const runtime = await renderOffline(server);
  await pressControl('button', 'Done');
  server.fixtures.assignments = [];
  act(() => setOnline(server, runtime, true));

  await pressControl('button', /deleted or given to someone else.*office has been told/);

  await waitFor(() => expect(screen.queryByText(/was not applied/)).toBeNull());
});

test('signing out with an unsent change asks first', async () => {
  await renderOffline(createEmployeeServer('Fam. Mulder'));
  await pressControl('button', 'Done');
  await screen.findByText(/Done at/);

  await pressControl('tab', 'More');
  await pressControl('button', 'Sign out');

  expect(await screen.findByRole('button', { name: 'Sign out anyway' })).toBeVisible();
});

test('a second user on the same phone sees nothing of the first', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  const { store } = await renderOffline(server);
  await pressControl('button', 'Done');
  await screen.findByText(/Done at/);

  await act(async () => store.dispatch(signedOut()));
  await act(async () =>
    store.dispatch(profileLoaded({ ...server.fixtures.profile, id: 'user-2' })),
  );

  await screen.findByText('No connection');
  expect(JSON.stringify(store.getState())).not.toContain('Fam. Mulder');
});

test('a stored version-1 cache and queue open offline', async () => {
  await writeStoredFixture(storedVersion1);
  const server = createEmployeeServer();
  server.failRequests('*', 'offline');

  renderApp(await createRuntime(server));

  expect(await screen.findByText('Done at 09:10 · waiting to be sent')).toBeVisible();
  expect(screen.getByText('Emmastraat 2')).toBeVisible();
  expect(screen.getByText(/Kapsalon Knip was not applied/)).toBeVisible();
  expect(await screen.findByText(/an hour ago/)).toBeVisible();
});
