import { useEffect, useMemo, useState } from 'react';
import { mentions } from '@/domain/records/debtList';
import type { Debt } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { createQueue } from '@/helper/queue';
import { searchWords } from '@/helper/search';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { searchHistory } from '@/store/loadHistory';

interface Search {
  matches: readonly Debt[];
  /** The histories have not been searched yet. */
  pending: boolean;
  failed: boolean;
}

interface Answer {
  words: readonly string[];
  /** For each word, the debts whose history holds it. */
  found: Map<string, Set<string>>;
  failed: boolean;
}

const NO_ANSWER: Answer = { words: [], found: new Map(), failed: false };

/** Until a word has been looked up, the one that it was typed from stands in, so that rows do not blink. */
function foundFor(word: string, { found }: Answer): Set<string> | undefined {
  return (
    found.get(word) ??
    [...found].find(([old]) => word.includes(old) || old.includes(word))?.[1]
  );
}

/** Each word may be in a debt's own fields, which match at once, or in its history, which the database searches. */
export function useDebtSearch(debts: readonly Debt[], query: string): Search {
  const dispatch = useAppDispatch();
  const words = useMemo(() => searchWords(query), [query]);
  const searching = words.length > 0;
  const [answer, setAnswer] = useState(NO_ANSWER);
  const revision = useAppSelector(state => searching && state.device.revision);
  // A word is looked up once, until the record changes.
  const known = useMemo(
    () => ({ revision, ids: new Map<string, string[]>() }),
    [revision],
  );
  // One scan at a time, so a save waits only for the one under way, and a replaced word is never scanned.
  const [inTurn] = useState(createQueue);

  useEffect(() => {
    let current = true;
    async function lookUp(): Promise<Answer['found']> {
      for (const word of words) {
        if (current && !known.ids.has(word)) {
          known.ids.set(word, await dispatch(searchHistory(word)));
        }
      }
      return new Map(words.map(word => [word, new Set(known.ids.get(word))]));
    }
    const finish = (found: Answer['found'], failed = false) =>
      current && setAnswer({ words, found, failed });
    if (words.length > 0) {
      inTurn(lookUp).then(finish, error => {
        logFailure('search')(error);
        finish(new Map(), true);
      });
    }
    return () => {
      current = false;
    };
  }, [dispatch, inTurn, words, known]);

  const matches = useMemo(
    () =>
      words.reduce((left, word) => {
        const ids = foundFor(word, answer);
        return left.filter(debt => ids?.has(debt.id) || mentions(debt, word));
      }, debts),
    [debts, words, answer],
  );

  const answered = answer.words === words;
  return {
    matches,
    pending: searching && !answered,
    failed: answered && answer.failed,
  };
}
