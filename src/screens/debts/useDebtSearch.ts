import { useEffect, useMemo, useState } from 'react';
import { mentions } from '@/domain/records/debtList';
import type { Debt } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { fold } from '@/helper/text';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { searchHistory } from '@/store/loadHistory';

interface Search {
  matches: readonly Debt[];
  /** Contacts and evidence have not been searched yet. */
  pending: boolean;
  failed: boolean;
}

const NO_ANSWER = { wanted: '', ids: new Set<string>(), failed: false };

/** A debt's own fields match at once; the database then adds matches in contacts and evidence. */
export function useDebtSearch(debts: readonly Debt[], query: string): Search {
  const dispatch = useAppDispatch();
  const wanted = fold(query.trim());
  const [answer, setAnswer] = useState(NO_ANSWER);
  // Changes whenever a contact or evidence may have been saved.
  const histories = useAppSelector(state => wanted && state.histories);

  useEffect(() => {
    let current = true;
    const finish = (ids: string[], failed = false) =>
      current && setAnswer({ wanted, ids: new Set(ids), failed });
    if (wanted) {
      dispatch(searchHistory(wanted)).then(finish, error => {
        logFailure('search')(error);
        finish([], true);
      });
    }
    return () => {
      current = false;
    };
  }, [dispatch, wanted, histories]);

  const matches = useMemo(() => {
    // The last answer stands in while the next one loads, so that rows do not blink.
    const related =
      wanted.includes(answer.wanted) || answer.wanted.includes(wanted);
    return wanted
      ? debts.filter(
          debt =>
            (related && answer.ids.has(debt.id)) || mentions(debt, wanted),
        )
      : debts;
  }, [debts, wanted, answer]);

  const answered = answer.wanted === wanted;
  return {
    matches,
    pending: wanted !== '' && !answered,
    failed: answered && answer.failed,
  };
}
