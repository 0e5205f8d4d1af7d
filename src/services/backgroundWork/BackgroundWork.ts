/** The app's one periodic task. The OS runs it every 15 minutes at best. */
export interface BackgroundWork {
  /** Call from the entry file's top level: the OS can start the task with no component mounted. */
  defineTask(runTask: () => Promise<void>): void;
  /** Idempotent. Does nothing if the OS restricts background work. */
  scheduleTask(): Promise<void>;
  cancelTask(): Promise<void>;
}
