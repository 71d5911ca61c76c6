export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejected task does not affect the next one. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
