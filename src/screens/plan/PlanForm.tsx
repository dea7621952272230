import type { ReactNode } from 'react';
import { budgetOf, LINE_KINDS, type LineKind } from '@/domain/plan/budget';
import { answeredBudget, planSchema, planValues } from '@/domain/plan/form';
import type { PlanLine, Rows } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { savePlan } from '@/store/plan/plan';
import { FormScreen } from '../components/form/FormScreen';
import { useEntryForm } from '../components/form/useEntryForm';
import { Notice, UnreadableNotice } from '../components/Notice';
import { LineFields } from './LineFields';

interface Props {
  lines: Rows<PlanLine>;
  /** Opens the sheet for a new line of that kind. */
  add?: LineKind;
  onSaved: () => void;
}

export function PlanForm({ lines, add, onSaved }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const budget = budgetOf(lines.records);

  const form = useEntryForm({
    schema: planSchema,
    initial: planValues(budget, format),
    draft: { form: 'plan' },
    save: answers => dispatch(savePlan(answeredBudget(answers))),
    onSaved() {
      toast(t('plan.saved'));
      onSaved();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('actions.monthlyPlan')}
      saveLabel={t('plan.save')}
    >
      {budget.cost.length > 0 && budget.income.length === 0 && (
        <Notice text={t('plan.needsIncome')} />
      )}
      {LINE_KINDS.map(kind => (
        <LineFields
          key={kind}
          control={form.control}
          kind={kind}
          addAtOnce={add === kind}
        />
      ))}
      <UnreadableNotice what="entries" count={lines.unreadable} />
    </FormScreen>
  );
}
