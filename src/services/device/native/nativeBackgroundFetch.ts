import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../types';

const MIN_INTERVAL_MINUTES = 15;

export const nativeBackgroundFetch: BackgroundScheduler = {
  async registerTask(task) {
    // The system penalizes an app that does not report the end of a task, also after a failure.
    const runTask = (taskId: string) => task().finally(() => BackgroundFetch.finish(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: MIN_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch {
      // The user has turned background refresh off; the queue is sent when the app is opened.
    }
  },
};
