import { planText } from '@/domain/agreements/words';
import { budgetOf } from '@/domain/plan/budget';
import type { Debt } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import { readPlan } from '@/store/plan/plan';

/** What the plan has left with a debt as it would be. Null with no plan, or where a line of it can't be read. */
export function usePlanText(): (debt: Debt) => ReturnType<typeof planText> {
  const wording = useWording();
  const debts = useAppSelector(state => state.records.debts);
  const { value: lines } = useRead(readPlan);
  return debt =>
    lines && lines.unreadable + debts.unreadable === 0
      ? planText(budgetOf(lines.records), debts.records, debt, wording)
      : null;
}
