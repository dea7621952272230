// All of the app's JavaScript shares one thread, so long work runs in slices, with taps and drawing in between.
import { uptime } from './uptime';

/** How a screen follows and cancels long work. */
export interface Progress {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  /** The work has begun to change the record, and can no longer be cancelled. */
  onCommitted?: () => void;
  signal?: AbortSignal;
}

/** A long computation. It yields how far it has got, from 0 to 1, wherever it can pause. */
export type Work<R> = Generator<number, R, void>;

/** The user asked for it, so it is neither logged nor shown as a failure. */
export class Cancelled extends Error {
  name = 'Cancelled';
}

/** A pause can last a whole frame, so much shorter slices would slow the work. */
const SLICE_MS = 50;
const ITEMS_IN_STEP = 25;

/** The part of the whole that one step stands for. */
export function partOfProgress(
  whole: Progress,
  from: number,
  to: number,
): Progress {
  return {
    ...whole,
    onProgress: done => whole.onProgress?.(from + done * (to - from)),
  };
}

export function stopIfCancelled({ signal }: Progress): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** The last moment at which a cancel leaves everything as it was. */
export function commitTo(progress: Progress): void {
  stopIfCancelled(progress);
  progress.onCommitted?.();
}

/** Runs work to its end, or rejects with `Cancelled`. Work that fits in one slice never pauses. */
export async function inSlices<R>(
  work: Work<R>,
  progress: Progress,
): Promise<R> {
  for (;;) {
    stopIfCancelled(progress);
    const end = uptime() + SLICE_MS;
    let step = work.next();
    while (!step.done && uptime() < end) {
      step = work.next();
    }
    if (step.done) {
      return step.value;
    }
    progress.onProgress?.(step.value);
    // A timer, because a promise or `setImmediate` would run before any waiting tap.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
}

/** For work that is known to be small. */
export function atOnce<R>(work: Work<R>): R {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}

/** `items.map`, as work. */
export function* mapping<T, R>(
  items: readonly T[],
  each: (item: T, index: number) => R,
): Work<R[]> {
  const results: R[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % ITEMS_IN_STEP === 0) {
      yield index / items.length;
    }
    results.push(each(items[index], index));
  }
  return results;
}

/** Like `partOfProgress`, for work inside other work. */
export function* partOfWork<R>(
  work: Work<R>,
  from: number,
  to: number,
): Work<R> {
  let step = work.next();
  while (!step.done) {
    yield from + step.value * (to - from);
    step = work.next();
  }
  return step.value;
}

/** Does each item's work in turn, as equal parts of the whole. */
export function* eachInTurn<T, R>(
  items: readonly T[],
  workOn: (item: T) => Work<R>,
): Work<R[]> {
  const results: R[] = [];
  for (const item of items) {
    const from = results.length / items.length;
    if (from > 0 && results.length % ITEMS_IN_STEP === 0) {
      yield from;
    }
    results.push(
      yield* partOfWork(workOn(item), from, from + 1 / items.length),
    );
  }
  return results;
}
