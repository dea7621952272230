import { dayOf, daysBetween, type Day } from '@/domain/time/days';
import {
  CHECK_KEYS,
  type CheckKey,
  type Decision,
  type Minor,
  type Reason,
  type Settings,
} from '@/domain/records';

interface Figures extends Pick<
  Decision,
  'id' | 'debtId' | 'createdAt' | 'proposedAmount'
> {
  /** The debt as it stood at the time. */
  payable: Minor;
  disputed?: Minor;
  dueDate: Day;
  fromHousing: boolean;
}

const SPARE: Minor = 42000;

/** A decision whose five checks passed. Housing money turns it into a pause. */
export function madeUpDecision(
  { currency, exponent, minBasicBalance: minimum }: Settings,
  { payable, disputed = 0, dueDate, fromHousing, ...fields }: Figures,
): Decision {
  const left = minimum + SPARE;
  const days = daysBetween(dayOf(fields.createdAt), dueDate);
  const reasons: Record<CheckKey, Reason> = {
    basicExpenses: { code: 'fundsEnough', left, minimum },
    confirmedBalance: {
      code: 'withinBalance',
      payable,
      disputed,
      disputedFlagged: false,
    },
    dueDate: { code: 'dueLater', day: dueDate, days },
    pressure: { code: 'noPressure', count: 0 },
    evidence: { code: 'evidenceSaved', count: 1 },
  };
  return {
    ...fields,
    currency,
    exponent,
    source: fromHousing ? 'housing' : 'general',
    availableFunds: left + fields.proposedAmount,
    checks: CHECK_KEYS.map(key => ({
      key,
      result: 'pass',
      reason: reasons[key],
    })),
    ruleHits: fromHousing ? ['housing'] : [],
    outcome: fromHousing ? 'pause' : 'consider',
  };
}
