type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A failed task stops no other. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}
