import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundRefresh } from '../services';

const TASK_NAME = 'refresh-guide';

/** The system may wait longer. A run that finds no stale date makes no request. */
const MINIMUM_INTERVAL_MINUTES = 120;

export function createBackgroundRefresh(): BackgroundRefresh {
  return {
    defineTask(runTask) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        }
      });
    },

    // Both library calls return early when the task is already in the requested state.
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
