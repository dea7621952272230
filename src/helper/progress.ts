/** How a screen follows and cancels long work. */
export interface Progress {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

/** The part of the whole that one step stands for. */
export function partOfProgress(
  whole: Progress,
  from: number,
  to: number,
): Progress {
  return {
    signal: whole.signal,
    onProgress: done => whole.onProgress?.(from + done * (to - from)),
  };
}

export function stopIfCancelled({ signal }: Progress): void {
  if (signal?.aborted) {
    throw new Error('Cancelled');
  }
}
