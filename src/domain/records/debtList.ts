import { compare, naturalKey } from '@/helper/order';
import type { Debt } from '.';
import { asShown } from './debtState';
import { searchable, withoutSpaces } from '@/helper/search';
import { fold } from '@/helper/text';

export const SORTS = ['dueDate', 'balance', 'name'] as const;
export type Sort = (typeof SORTS)[number];

/** Folding is the costly step, and a debt's object changes only when the debt does. */
function foldedOnce(textOf: (debt: Debt) => string): (debt: Debt) => string {
  const known = new WeakMap<Debt, string>();
  return debt => {
    let folded = known.get(debt);
    if (folded === undefined) {
      folded = textOf(debt);
      known.set(debt, folded);
    }
    return folded;
  };
}

const wordsOf = foldedOnce(debt =>
  searchable(
    [
      debt.creditor,
      debt.collector,
      withoutSpaces(debt.reference),
      debt.phone,
      withoutSpaces(debt.earlierCollectors),
      debt.notes,
    ].join('\n'),
  ),
);

// A missing date or balance sorts last.
const SORT_KEYS: Record<Sort, (debt: Debt) => string | number> = {
  dueDate: debt => debt.dueDate ?? 'none',
  balance: debt => -(asShown(debt).confirmedBalance ?? -1),
  name: foldedOnce(debt => naturalKey(fold(debt.creditor))),
};

/** Earliest, largest or A first, with settled debts after the rest. */
export function sortDebts(debts: readonly Debt[], sort: Sort): Debt[] {
  const keyOf = SORT_KEYS[sort];
  return debts
    .map(debt => ({ debt, last: Number(debt.settled), key: keyOf(debt) }))
    .sort((a, b) => a.last - b.last || compare(a.key, b.key))
    .map(({ debt }) => debt);
}

/** Whether the debt's own fields hold `word`, which comes from `searchWords`. */
export function mentions(debt: Debt, word: string): boolean {
  return wordsOf(debt).includes(word);
}
