import { ArchiveError, type ArchiveJob } from '@/services/archive';

/** How a screen follows and cancels long work. */
export type Watch = Omit<ArchiveJob, 'password'>;

/** The part of the whole that one step stands for. */
export function stretch(watch: Watch, from: number, to: number): Watch {
  return {
    signal: watch.signal,
    onProgress: done => watch.onProgress?.(from + done * (to - from)),
  };
}

export function stopIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) {
    throw new ArchiveError('cancelled');
  }
}
