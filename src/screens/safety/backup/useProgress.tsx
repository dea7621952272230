import { commitTo, type Progress } from '@/helper/progress';
import { useProgress as useCancellable } from '../../components/overlay/useProgress';

/** For work that offers no cancel. */
export function useProgress(): <R>(
  options: { title: string; cancellable: false },
  work: (progress: Progress) => Promise<R>,
) => Promise<R> {
  const withProgress = useCancellable();
  return ({ title }, work) =>
    withProgress({ title }, progress => {
      commitTo(progress);
      return work(progress);
    });
}
