import { agreementFrom } from '../agreements/agreement';
import type { Recorder } from '../ledger/items';
import { addingDebts } from '../ledger/stating';
import { insert, type Change } from '../records';
import { newDebt } from '../records/debtState';
import { withSchedule } from '../schedule/copy';
import type { ImportedDebt } from './entries';
import { mapping, type Work } from '@/helper/progress';

const NO_HISTORY = { agreements: { records: [] }, payments: { records: [] } };

/** The changes that add the debts, each with its first figures and any agreement. */
export function* addingImported(
  debts: readonly ImportedDebt[],
  recorder: Recorder,
): Work<Change[]> {
  const agreements: Change[] = [];
  const added = yield* mapping(debts, ({ asOf, agreement, ...details }) => {
    const debt = newDebt(recorder.newId(), details, recorder.now);
    if (!agreement) {
      return { debt, asOf };
    }
    const made = agreementFrom(
      { debt, history: NO_HISTORY },
      agreement,
      recorder,
    );
    const row = { ...made, dayOfMonth: debt.dueDayOfMonth ?? made.dayOfMonth };
    agreements.push(insert('agreements', row));
    const history = { ...NO_HISTORY, agreements: { records: [row] } };
    return { debt: withSchedule(debt, history), asOf };
  });
  return [...addingDebts(added, recorder.newId), ...agreements];
}
