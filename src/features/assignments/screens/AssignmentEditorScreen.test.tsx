import { screen } from '@testing-library/react-native';
import { pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function openEditor(): Promise<MemoryApi> {
  const server = new MemoryApi();
  await renderSignedInApp(server);
  await pressControl('button', 'New assignment');
  return server;
}

test('the every-N shortcut counts from the week that was tapped', async () => {
  await openEditor();
  await pressControl('radio', 'Week no.');
  await pressControl('button', /^Week numbers:/);
  await pressControl('checkbox', 'Week 16');

  await pressControl('radio', 'Every 13');
  await pressControl('button', 'Use 4 weeks');

  expect(await screen.findByText(/^Weeks 3, 16, 29, 42 on/)).toBeOnTheScreen();
});

test('unchecking a weekday excludes it from a daily series', async () => {
  await openEditor();
  await pressControl('radio', 'Daily');

  await pressControl('checkbox', 'Sun');

  expect(await screen.findByText('Every day, except Sun')).toBeOnTheScreen();
});

test('saving without a relation says what is missing', async () => {
  const server = await openEditor();

  await pressControl('button', 'Save 1 assignment');

  expect(await screen.findByText('Choose who the work is for.')).toBeOnTheScreen();
  expect(server.listRequests('POST /series')).toEqual([]);
});
