/**
 * Returns a function that runs each task after the previous one has settled. A task's rejection
 * goes to its own caller, and the next task still runs.
 */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
