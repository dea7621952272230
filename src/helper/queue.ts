export type Queue = <R>(task: () => Promise<R>) => Promise<R>;

/** Runs tasks one at a time, in order. One that fails does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    // The failure reaches the caller through `result`.
    last = result.catch(() => {});
    return result;
  };
}
