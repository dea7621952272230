// Every change that can move a debt's figures is written here, so its row always matches its history.
import { debtFrom, exceedsLimit } from '@/domain/ledger/figures';
import {
  changedFields,
  update,
  type Change,
  type Debt,
  type History,
} from '@/domain/records';
import { LIMITS } from '@/domain/records/limits';
import { applyChanges } from '../applyChanges';
import { currentDebt, type Job } from '../job';
import { historyOf } from '../loadHistory';
import { Refusal } from '../refusal';

function edited(debt: Debt, changes: readonly Change[]): Debt {
  const held = { debts: { records: [debt], unreadable: 0 } };
  return applyChanges(held, changes).debts.records[0];
}

/** The debt as changes to it and to its history would leave it. Forms show this before saving. */
export function debtAfter(
  debt: Debt,
  history: History,
  changes: readonly Change[],
): Debt {
  return debtFrom(edited(debt, changes), applyChanges(history, changes));
}

/** Writes the changes and the debt's replayed figures in one transaction. Resolves with the debt. */
export async function writeToDebt(
  job: Job,
  debtId: string,
  changes: readonly Change[],
): Promise<Debt> {
  const history = await historyOf(job, debtId);
  const debt = currentDebt(job, debtId);
  const after = debtAfter(debt, history, changes);
  if (exceedsLimit(after)) {
    throw new Refusal(({ t, format }) =>
      t('ledger.pastLimit', { limit: format.money(LIMITS.amount) }),
    );
  }
  const fields = changedFields(edited(debt, changes), after);
  const copy = update('debts', debtId, { ...fields, updatedAt: job.now });
  await job.write(
    Object.keys(fields).length > 0 ? [...changes, copy] : changes,
  );
  return after;
}
