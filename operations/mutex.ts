export interface Mutex {
  /** Starts `task` once every earlier task has settled. Not reentrant. */
  runExclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusively(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
