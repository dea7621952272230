import { groupedBy } from '@/helper/order';
import {
  differ,
  type Agreement,
  type Debt,
  type Payment,
  type StatedTable,
} from '../records';
import { withSchedule } from '../schedule/copy';
import { dayOf, type Instant } from '../time/days';
import { dueInDoubt, explains, inDoubt, withFigures } from './figures';
import { itemsByDebt, type Item, type LedgerRecords } from './items';
import { replay, withItem } from './replay';
import { statedItems } from './stating';

/**
 * For a record that has lost its unreadable entries, as a backup has. Where the rest no longer give a
 * debt's stored figures, those are stated anew, as needing review, so that they never change silently.
 */
export function withFiguresRestated<
  R extends LedgerRecords & { debts: Debt[] },
>(records: R, now: Instant): R {
  const byDebt = itemsByDebt(records);
  const added: Item<StatedTable>[] = [];
  let serial = 0;
  const recorder = { now, newId: () => `restated-${now}-${++serial}` };
  const debts = records.debts.map(debt => {
    const ledger = replay(byDebt.get(debt.id) ?? []);
    if (explains(ledger, debt)) {
      return debt;
    }
    const lastDay = ledger.lines.at(-1)?.day ?? '';
    const portion = Math.max(0, debt.disputedAmount - ledger.dispute.charges);
    const stated = {
      confirmedBalance: debt.confirmedBalance,
      disputedAmount: portion === ledger.dispute.portion ? undefined : portion,
      reviewFlags: inDoubt(debt).reviewFlags,
      asOf: lastDay > dayOf(now) ? lastDay : undefined,
    };
    const items = statedItems(ledger, debt.id, stated, recorder);
    added.push(...items);
    return withFigures(debt, items.reduce(withItem, ledger));
  });

  const merged = (wanted: StatedTable): object[] => {
    const own = added.filter(({ table }) => table === wanted);
    const all = [...records[wanted], ...own.map(({ entry }) => entry)];
    return [...new Map(all.map(entry => [entry.id, entry])).values()];
  };
  return {
    ...records,
    debts,
    statedBalances: merged('statedBalances'),
    statedDisputes: merged('statedDisputes'),
  };
}

/** The same for what is due: where the entries that are left give another answer, the due date needs review. */
export function withSchedulesReplayed<
  R extends { debts: Debt[]; agreements: Agreement[]; payments: Payment[] },
>(records: R): R {
  const agreements = groupedBy(records.agreements, ({ debtId }) => debtId);
  const payments = groupedBy(records.payments, ({ debtId }) => debtId);
  const debts = records.debts.map(debt => {
    const replayed = withSchedule(debt, {
      agreements: { records: agreements.get(debt.id) ?? [] },
      payments: { records: payments.get(debt.id) ?? [] },
    });
    return differ(debt, replayed) ? dueInDoubt(replayed) : debt;
  });
  return { ...records, debts };
}
