export type TaskRunner = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each task once all earlier ones have settled. */
export function createSerialQueue(): TaskRunner {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
