import BackgroundFetch from 'react-native-background-fetch';
import {logError} from '../utils/logError';

// The shortest interval that either system grants.
const INTERVAL_MINUTES = 15;

export const backgroundTasks = {
  async register(handler) {
    async function runTask(taskId) {
      try {
        await handler();
      } catch (error) {
        logError(`run background task "${taskId}"`, error);
      } finally {
        // The system penalises an app that leaves a task unfinished.
        BackgroundFetch.finish(taskId);
      }
    }

    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: hasTimedOut}) => {
      if (hasTimedOut) BackgroundFetch.finish(taskId);
      else await runTask(taskId);
    });

    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects when Background App Refresh is off; the app then syncs when it opens.
      logError('configure background fetch', error);
    }
  },
};
