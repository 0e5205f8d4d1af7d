import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundWork } from './BackgroundWork';

const TASK_NAME = 'otklik-sync';
const MIN_INTERVAL_MINUTES = 15;

export const deviceBackgroundWork: BackgroundWork = {
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  async scheduleTask() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    }
  },
  cancelTask: () => unregisterTaskAsync(TASK_NAME),
};
