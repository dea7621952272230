import { keepingCollector } from '../contacts/collectors';
import type { Recorder } from '../ledger/items';
import { ledgerOf } from '../ledger/replay';
import { saving, statedItems, type Stated } from '../ledger/stating';
import {
  update,
  type Change,
  type Debt,
  type DebtDetails,
  type History,
} from '../records';
import { scheduleAfterEdit } from '../schedule/retyping';
import { dayOf, type Day } from '../time/days';

/** The fields that the user changed in the Debt form. */
export type DebtEdit = Partial<DebtDetails> &
  Stated & { changedOn?: Day | null };

/** The balance and the disputed portion become entries. The rest goes on the debt's row. */
export function editing(
  debt: Debt,
  history: History,
  { confirmedBalance, disputedAmount, asOf, changedOn, ...others }: DebtEdit,
  recorder: Recorder,
): Change[] {
  const { reviewFlags } = others;
  const stated = { confirmedBalance, disputedAmount, reviewFlags, asOf };
  const items = statedItems(ledgerOf(history), debt.id, stated, recorder);
  const row = update('debts', debt.id, {
    ...others,
    ...scheduleAfterEdit(debt, history, others, dayOf(recorder.now)),
    updatedAt: recorder.now,
  });
  return [
    ...items.map(saving),
    ...(changedOn
      ? keepingCollector(debt, history.collectors.records, others, {
          id: recorder.newId(),
          until: changedOn,
        })
      : []),
    ...(Object.keys(others).length > 0 ? [row] : []),
  ];
}
