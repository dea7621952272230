// Version 1 patched a debt's figures as things happened. This finds entries that replay to the same ones.
import { groupedBy } from '@/helper/order';
import { NOT_ASKED, faultIn, type Shape } from '../records';
import * as is from '../records/shape';
import {
  entriesOf,
  type BalanceChange1,
  type Debt1,
  type Payment1,
} from './ledgerEntries';
import type { LooseRow, Step } from './step';

const debtShape: Shape<Debt1> = {
  id: is.id,
  confirmedBalance: is.optional(is.money),
  disputedAmount: is.money,
  originalAmount: is.optional(is.money),
  reviewFlags: is.listOf(is.text),
  balanceRevision: is.count,
  balanceTypedOn: is.optional(is.day),
  createdAt: is.instant,
  updatedAt: is.instant,
};

const paymentShape: Shape<Payment1> = {
  id: is.id,
  debtId: is.id,
  amount: is.money,
  applied: is.money,
  disputedApplied: is.money,
  lowersBalance: is.flag,
  balanceRevision: is.count,
  paidOn: is.day,
  note: is.text,
  createdAt: is.instant,
};

const changeShape: Shape<BalanceChange1> = {
  id: is.id,
  debtId: is.id,
  oldBalance: is.optional(is.money),
  newBalance: is.optional(is.money),
  createdAt: is.instant,
};

const fits = <T>(shape: Shape<T>, row: unknown): row is T =>
  faultIn(shape, row) === null;

function readableByDebt<T extends { debtId: string }>(
  shape: Shape<T>,
  rows: LooseRow[],
): Map<string, T[]> {
  const readable = rows.flatMap((row): T[] => (fits(shape, row) ? [row] : []));
  return groupedBy(readable, ({ debtId }) => debtId);
}

/** The payment of an unreadable debt still counts toward Home's total paid. */
const withoutItsDebt = (payment: LooseRow): LooseRow =>
  faultIn(paymentShape, payment) === null
    ? {
        ...payment,
        ...NOT_ASKED,
        sequence: 0,
        evidenceId: null,
        decisionId: null,
        includedIn: [],
        notIncludedIn: [],
      }
    : payment;

/** The payment form's `paidOn` is now `day`. */
function withDay(draft: LooseRow): LooseRow {
  const { paidOn, ...others } = Object(draft.fields);
  return paidOn === undefined
    ? draft
    : { ...draft, fields: { ...others, day: paidOn } };
}

/** A row that version 1 could not read gets none of the new fields, and so stays unreadable. */
export const withLedger: Step = tables => {
  const paymentsOf = readableByDebt(paymentShape, tables.payments);
  const changesOf = readableByDebt(changeShape, tables.balanceChanges);
  const payments = new Map<unknown, object>();
  const statedBalances: LooseRow[] = [];
  const statedDisputes: LooseRow[] = [];

  const debts = tables.debts.map((debt, index) => {
    if (!fits(debtShape, debt)) {
      return debt;
    }
    const made = entriesOf(
      debt,
      paymentsOf.get(debt.id) ?? [],
      changesOf.get(debt.id) ?? [],
      name => `${name}-${index + 1}`,
    );
    made.payments.forEach(payment => payments.set(payment.id, payment));
    made.balances.forEach(entry => statedBalances.push({ ...entry }));
    made.disputes.forEach(entry => statedDisputes.push({ ...entry }));
    return { ...debt, ...made.figures, settledOn: null };
  });

  const converted = new Set(statedBalances.map(({ id }) => id));
  return {
    debts,
    payments: tables.payments.map(row => ({
      ...(payments.get(row.id) ?? withoutItsDebt(row)),
    })),
    statedBalances: [
      ...statedBalances,
      ...tables.balanceChanges.filter(({ id }) => !converted.has(id)),
    ],
    statedDisputes,
    charges: [],
    credits: [],
    drafts: tables.drafts.map(withDay),
  };
};
