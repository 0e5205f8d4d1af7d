import type { BackgroundWork } from '@/src/services';

export interface FakeBackgroundWork extends BackgroundWork {
  isScheduled(): boolean;
  /** Runs the task as the OS would: only if it is defined and scheduled. */
  runScheduledTask(): Promise<void>;
}

export function createFakeBackgroundWork(): FakeBackgroundWork {
  let runDefinedTask: (() => Promise<void>) | undefined;
  let isScheduled = false;

  return {
    isScheduled: () => isScheduled,
    defineTask(runTask) {
      runDefinedTask = runTask;
    },
    async scheduleTask() {
      isScheduled = true;
    },
    async cancelTask() {
      isScheduled = false;
    },
    async runScheduledTask() {
      if (isScheduled) {
        await runDefinedTask?.();
      }
    },
  };
}
