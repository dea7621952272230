/** One kept value: in localStorage for the preview, in memory for tests. */
export interface Cell<T> {
  get(): T;
  set(value: T): void;
}

export function memoryCell<T>(initial: T): Cell<T> {
  let kept = initial;
  return {
    get: () => kept,
    set(value) {
      kept = value;
    },
  };
}
