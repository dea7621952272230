import { withFigures } from '@/domain/ledger/figures';
import { itemsByDebt } from '@/domain/ledger/items';
import { replay } from '@/domain/ledger/replay';
import { statedItems } from '@/domain/ledger/stating';
import {
  NOT_ASKED,
  type Agreement,
  type Debt,
  type LedgerEntry,
  type Minor,
} from '@/domain/records';
import type { UserRecords } from '@/domain/safety/backup/contents';
import { withSchedule } from '@/domain/schedule/copy';
import { dayOf, partsOf, type Day } from '@/domain/time/days';
import { groupedBy } from '@/helper/order';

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
    /** Schedule 0 says that it was recorded before the due date was typed. */
    pay: (fact: Fact, scheduleNumber = 0) =>
      record.payments.push({
        ...movement(fact),
        ...NOT_ASKED,
        paidOn: day(fact),
        decisionId: null,
        scheduleNumber,
        countsUntil: null,
      }),
    credit: (fact: Fact) =>
      record.credits.push({ ...movement(fact), ...NOT_ASKED, day: day(fact) }),
    agree: (fact: Fact, firstDate: Day, terms: Partial<Agreement>) =>
      record.agreements.push({
        ...fact,
        standing: 'inWriting',
        frequency: 'monthly',
        firstDate,
        dayOfMonth: partsOf(firstDate)[2],
        count: null,
        total: null,
        settles: false,
        skipped: [],
        scheduleNumber: sequence++,
        enteredOn: day(fact),
        endedOn: null,
        evidenceId: null,
        ...terms,
      }),
    /** Gives each debt the figures that its entries come to. */
    close() {
      const items = itemsByDebt(record);
      const agreements = groupedBy(record.agreements, row => row.debtId);
      const payments = groupedBy(record.payments, row => row.debtId);
      record.debts = record.debts.map(debt => {
        const own = items.get(debt.id) ?? [];
        const updatedAt = Math.max(
          debt.updatedAt,
          ...own.map(item => item.entry.createdAt),
        );
        return withSchedule(withFigures({ ...debt, updatedAt }, replay(own)), {
          agreements: { records: agreements.get(debt.id) ?? [] },
          payments: { records: payments.get(debt.id) ?? [] },
        });
      });
    },
  };
}
