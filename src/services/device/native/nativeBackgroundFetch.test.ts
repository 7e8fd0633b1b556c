import BackgroundFetch from 'react-native-background-fetch';
import { nativeBackgroundFetch } from './nativeBackgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);

beforeEach(() => jest.clearAllMocks());

test('the task keeps running after termination and reboot', async () => {
  await nativeBackgroundFetch.registerTask(jest.fn());

  expect(library.configure.mock.calls[0][0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('a task that fails is still finished', async () => {
  await nativeBackgroundFetch.registerTask(() => Promise.reject(new Error('storage failed')));

  await expect(library.configure.mock.calls[0][1]('task-1')).rejects.toThrow('storage failed');

  expect(library.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times and finishes',
  async (timeout, runCount) => {
    const task = jest.fn(async () => {});
    await nativeBackgroundFetch.registerTask(task);

    await library.registerHeadlessTask.mock.calls[0][0]({ taskId: 'task-1', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(library.finish).toHaveBeenCalledWith('task-1');
  },
);

test('background refresh being turned off is not an error', async () => {
  library.configure.mockRejectedValueOnce(new Error('denied'));

  await expect(nativeBackgroundFetch.registerTask(jest.fn())).resolves.toBeUndefined();
});
