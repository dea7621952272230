import { useEffect, useState } from 'react';
import type { History } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { selectHistory } from '@/store/selectors';
import { loadHistory } from '@/store/loadHistory';
import { useAppDispatch, useAppSelector } from './store';

interface HistoryState {
  /** Absent while it loads, and after a failure. */
  history: History | undefined;
  failed: boolean;
  retry: () => void;
}

/** A debt's contacts, evidence, decisions and payments, kept up to date by each save. */
export function useHistory(debtId: string | null | undefined): HistoryState {
  const dispatch = useAppDispatch();
  const history = useAppSelector(state => selectHistory(state, debtId));
  const [failedFor, setFailedFor] = useState('');
  const failed = !history && failedFor === debtId;
  const needed = !history && !failed;

  useEffect(() => {
    if (debtId && needed) {
      dispatch(loadHistory(debtId)).catch(error => {
        logFailure('history.read')(error);
        setFailedFor(debtId);
      });
    }
  }, [debtId, dispatch, needed]);

  return { history, failed, retry: () => setFailedFor('') };
}
