import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { logFailure } from '@/helper/log';
import type { Thunk } from '@/store/job';
import { Cancelled, type Progress } from '@/helper/progress';
import { useAppDispatch } from './store';

interface Read<T> {
  /** Absent until the first read has succeeded. */
  value: T | undefined;
  failed: boolean;
  retry: () => void;
}

/**
 * Reads records that the store does not hold, each time the screen comes to the front. A long read
 * is cancelled when the screen is left. Keep `read` stable.
 */
export function useRead<T>(read: (progress: Progress) => Thunk<T>): Read<T> {
  const dispatch = useAppDispatch();
  const [value, setValue] = useState<T>();
  const [failed, setFailed] = useState(false);
  const retry = useCallback(() => {
    const stop = new AbortController();
    setFailed(false);
    dispatch(read({ signal: stop.signal })).then(setValue, error => {
      if (!(error instanceof Cancelled)) {
        logFailure('records.read')(error);
        setFailed(true);
      }
    });
    return () => stop.abort();
  }, [dispatch, read]);
  useFocusEffect(retry);
  return { value, failed, retry };
}
