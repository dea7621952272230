import { compare } from '@/helper/order';
import type { Debt } from '.';
import { fold } from '@/helper/text';

export const SORTS = ['dueDate', 'balance', 'name'] as const;
export type Sort = (typeof SORTS)[number];

/** Folding is the costly step, and a debt's object changes only when the debt does. */
function foldedOnce(textOf: (debt: Debt) => string): (debt: Debt) => string {
  const known = new WeakMap<Debt, string>();
  return debt => {
    let folded = known.get(debt);
    if (folded === undefined) {
      folded = fold(textOf(debt));
      known.set(debt, folded);
    }
    return folded;
  };
}

const wordsOf = foldedOnce(debt =>
  [
    debt.creditor,
    debt.collector,
    debt.reference,
    debt.phone,
    debt.earlierCollectors,
    debt.notes,
  ].join('\n'),
);

// A missing date or balance sorts last.
const SORT_KEYS: Record<Sort, (debt: Debt) => string | number> = {
  dueDate: debt => debt.dueDate ?? 'none',
  balance: debt => -(debt.confirmedBalance ?? -1),
  name: foldedOnce(debt => debt.creditor),
};

/** Earliest, largest or A first, with settled debts after the rest. */
export function sortDebts(debts: readonly Debt[], sort: Sort): Debt[] {
  const keyOf = SORT_KEYS[sort];
  return [...debts].sort(
    (a, b) =>
      Number(a.settled) - Number(b.settled) || compare(keyOf(a), keyOf(b)),
  );
}

export function mentions(debt: Debt, folded: string): boolean {
  return wordsOf(debt).includes(folded);
}
