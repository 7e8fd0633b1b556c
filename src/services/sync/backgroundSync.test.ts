import { createFakeDevice } from '../../../dev/jest/fakeDevice';
import { createSignedInRuntime } from '../../../dev/jest/renderApp';
import { createEmployeeServer } from '../../../dev/jest/syncHelpers';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { createStore } from '../../app/store';
import type { DeviceServices } from '../device';
import { languageChosen, signedOut } from '../session';
import { enqueueChange } from './queueActions';

/** Starts a new process without a screen and runs its task at once, as Android does. */
function runHeadlessTask(device: DeviceServices): Promise<void> {
  createStore({ device, apiUrl: 'http://api.test' });
  const [task] = jest.mocked(device.backgroundScheduler!.registerTask).mock.lastCall!;
  return task();
}

test('the headless task sends the stored queue', async () => {
  const server = createEmployeeServer('Fam. Mulder');
  const device = createFakeDevice();
  const { store, persistor } = await createSignedInRuntime(server, device);
  await store.dispatch(enqueueChange(server.fixtures.assignments[0], { status: 'done' }));
  await persistor.flush();

  await runHeadlessTask(device);

  expect(server.fixtures.assignments[0].status).toBe('done');
});

test('the headless task schedules the mornings with overdue work, in the chosen language', async () => {
  const server = new MemoryApi();
  server.fixtures.overdueCounts = [
    { remindAt: '2027-01-09T08:00:00+01:00', count: 0 },
    { remindAt: '2027-01-10T08:00:00+01:00', count: 3 },
  ];
  const device = createFakeDevice();
  const { store, persistor } = await createSignedInRuntime(server, device);
  store.dispatch(languageChosen('nl'));
  await persistor.flush();

  await runHeadlessTask(device);

  expect(jest.mocked(device.notifications!.replaceReminders).mock.lastCall?.[0]).toMatchObject([
    { timestamp: Date.parse('2027-01-10T07:00:00Z'), title: '3 opdrachten zijn achterstallig' },
  ]);
});

test('signing out cancels the reminders', async () => {
  const device = createFakeDevice();
  const { store } = await createSignedInRuntime(new MemoryApi(), device);

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(0);

  expect(device.notifications?.replaceReminders).toHaveBeenCalledWith([], 'Overdue work');
});
