export type Queue = <R>(task: () => Promise<R>) => Promise<R>;

/** For a failure that must not stop anything, where a later pass makes up for it. */
export function ignoreFailure(): void {}

/** Runs tasks one at a time, in order. One that fails does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(ignoreFailure);
    return result;
  };
}
