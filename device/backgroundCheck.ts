import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundCheck } from './types';

const taskName = 'check-alerts';

/** The shortest that either system allows, in minutes. iOS often waits much longer. */
const minimumInterval = 15;

export const backgroundCheck: BackgroundCheck = {
  define: (work) =>
    defineTask(taskName, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: () => registerTaskAsync(taskName, { minimumInterval }),
  stop: () => unregisterTaskAsync(taskName),
};
