import { v4 as uuid } from 'uuid';
import type { Day } from '@/domain/time/days';
import { fieldsAfterEdit } from '@/domain/records/debtState';
import { dropDraft } from '@/domain/forms/drafts';
import { LIMITS } from '@/domain/records/limits';
import {
  effectOfDeleting,
  effectOfSaving,
  exceedsLimit,
  newPayment,
  type Account,
  type Effect,
  type PaymentDetails,
} from '@/domain/ledger/effect';
import { nextDueDate } from '@/domain/schedule/nextDueDate';
import type { Answer, PaymentQuestion } from '@/domain/ledger/questions';
import {
  changedFields,
  insert,
  remove,
  update,
  type Change,
  type Payment,
} from '@/domain/records';
import { currentDebt, queued, type Job, type Thunk } from '../job';
import { Refusal } from '../refusal';
import { historyOf } from '../loadHistory';

async function accountOf(job: Job, debtId: string): Promise<Account> {
  const { payments } = await historyOf(job, debtId);
  return { debt: currentDebt(job, debtId), payments: payments.records };
}

function storedIn({ payments }: Account, paymentId: string): Payment {
  const payment = payments.find(({ id }) => id === paymentId);
  if (!payment) {
    throw new Error('The payment no longer exists');
  }
  return payment;
}

function changesFor(
  { now }: Job,
  { debt, payments }: Account,
  effect: Effect,
): Change[] {
  if (exceedsLimit(effect)) {
    throw new Refusal(({ t, format }) =>
      t('payment.pastLimit', { limit: format.money(LIMITS.amount) }),
    );
  }
  const stored = new Set(payments.map(({ id }) => id));
  const changes = effect.changed.map(payment =>
    stored.has(payment.id)
      ? update('payments', payment.id, payment)
      : insert('payments', payment),
  );
  const figures = changedFields(debt, effect.debt);
  if (Object.keys(figures).length > 0) {
    changes.push(update('debts', debt.id, { ...figures, updatedAt: now }));
  }
  return changes;
}

/** Writes the payment and the debt together, or writes nothing and resolves with a question. */
export const savePayment = (
  { debtId, paymentId }: { debtId: string; paymentId?: string },
  details: PaymentDetails,
  answers: readonly Answer[],
): Thunk<Effect | PaymentQuestion> =>
  queued(async job => {
    const account = await accountOf(job, debtId);
    const payment = paymentId
      ? { ...storedIn(account, paymentId), ...details }
      : newPayment(uuid(), account.debt, details, job.now);
    const result = effectOfSaving(account, payment, answers);
    if ('changed' in result) {
      await job.write([
        ...changesFor(job, account, result),
        dropDraft({ form: 'payments', debtId, entryId: paymentId }),
      ]);
    }
    return result;
  });

export const deletePayment = (debtId: string, paymentId: string): Thunk =>
  queued(async job => {
    const account = await accountOf(job, debtId);
    const effect = effectOfDeleting(account, storedIn(account, paymentId));
    await job.write([
      remove('payments', paymentId),
      ...changesFor(job, account, effect),
      dropDraft({ form: 'payments', debtId, entryId: paymentId }),
    ]);
  });

/** Moves the date on only while it is still `from`, so that asking twice moves it once. */
export const moveDueDate = (debtId: string, from: Day): Thunk =>
  queued(async job => {
    const debt = currentDebt(job, debtId);
    const dueDate = nextDueDate(debt);
    if (dueDate && debt.dueDate === from) {
      // Only a monthly date remembers the day that a short month took it from.
      const fields =
        debt.repeat === 'monthly'
          ? { dueDate, updatedAt: job.now }
          : fieldsAfterEdit(debt, { dueDate }, job.now);
      await job.write([update('debts', debtId, fields)]);
    }
  });
