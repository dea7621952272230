import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { logFailure } from '@/helper/log';
import type { Thunk } from '@/store/job';
import { useAppDispatch } from './store';

interface Read<T> {
  /** Absent until the first read has succeeded. */
  value: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Reads records that the store does not hold, each time the screen comes to the front. Keep `read` stable. */
export function useRead<T>(read: () => Thunk<T>): Read<T> {
  const dispatch = useAppDispatch();
  const [value, setValue] = useState<T>();
  const [failed, setFailed] = useState(false);
  const retry = useCallback(() => {
    setFailed(false);
    dispatch(read()).then(setValue, error => {
      logFailure('records.read')(error);
      setFailed(true);
    });
  }, [dispatch, read]);
  useFocusEffect(retry);
  return { value, failed, retry };
}
