import { withFigures } from '@/domain/ledger/figures';
import { itemsByDebt } from '@/domain/ledger/items';
import { replay } from '@/domain/ledger/replay';
import { statedItems } from '@/domain/ledger/stating';
import {
  NOT_ASKED,
  type Debt,
  type LedgerEntry,
  type Minor,
} from '@/domain/records';
import type { UserRecords } from '@/domain/safety/backup/contents';
import { dayOf } from '@/domain/time/days';

type Fact = Pick<LedgerEntry, 'id' | 'debtId' | 'createdAt' | 'note'> & {
  amount: Minor;
};

/** Adds ledger entries to a made-up record. Each is dated the day that it was recorded. */
export function ledgerIn(record: UserRecords) {
  // 0 and 1 are a debt's opening entries.
  let sequence = 2;
  const entry = (fact: Fact) => ({
    ...fact,
    sequence: sequence++,
    evidenceId: null,
  });
  const movement = (fact: Fact) => ({
    ...entry(fact),
    includedIn: [],
    notIncludedIn: [],
  });
  const day = (fact: Fact) => dayOf(fact.createdAt);

  return {
    /** States the figures that the debt starts with. */
    open(debt: Debt, newId: () => string) {
      const recorder = { now: debt.createdAt, newId };
      for (const item of statedItems(replay([]), debt.id, debt, recorder)) {
        const rows: LedgerEntry[] = record[item.table];
        rows.push(item.entry);
      }
    },
    state: (fact: Fact) =>
      record.statedBalances.push({
        ...entry(fact),
        day: day(fact),
        needsReview: false,
      }),
    charge: (fact: Fact, disputed: boolean) =>
      record.charges.push({ ...movement(fact), day: day(fact), disputed }),
    pay: (fact: Fact) =>
      record.payments.push({
        ...movement(fact),
        ...NOT_ASKED,
        paidOn: day(fact),
        decisionId: null,
      }),
    credit: (fact: Fact) =>
      record.credits.push({ ...movement(fact), ...NOT_ASKED, day: day(fact) }),
    /** Gives each debt the figures that its entries come to. */
    close() {
      const items = itemsByDebt(record);
      record.debts = record.debts.map(debt =>
        withFigures(debt, replay(items.get(debt.id) ?? [])),
      );
    },
  };
}
