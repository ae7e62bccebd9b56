const lastTaskByLock = new Map<string, Promise<unknown>>();

/** Runs the tasks that share `lockName` one at a time, in order. In a browser this spans tabs. */
export async function runExclusively<Result>(
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  if (globalThis.navigator?.locks) return navigator.locks.request(lockName, task);

  const result = Promise.allSettled([lastTaskByLock.get(lockName)]).then(task);
  lastTaskByLock.set(lockName, result);
  return result;
}
