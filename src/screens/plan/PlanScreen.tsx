import type { ReactNode } from 'react';
import { answeredBudget, planSchema, planValues } from '@/domain/plan/form';
import { budgetOf } from '@/domain/plan/budget';
import type { PlanLine, Rows } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useRead } from '@/hooks/useRead';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { readPlan, savePlan } from '@/store/plan/plan';
import { Card } from '../components/Card';
import { AmountField } from '../components/form/AmountField';
import { FormScreen } from '../components/form/FormScreen';
import { useEntryForm } from '../components/form/useEntryForm';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import { UnreadableNotice } from '../components/Notice';
import type { ScreenProps } from '../components/screenProps';
import { CostFields } from './CostFields';
import { PlanResults } from './PlanResults';

interface Props {
  lines: Rows<PlanLine>;
  addCost?: boolean;
}

function PlanForm({ lines, addCost }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const toast = useToast();

  const form = useEntryForm({
    schema: planSchema,
    initial: planValues(budgetOf(lines.records), wording),
    staysOpen: true,
    draft: { form: 'plan' },
    save: answers => dispatch(savePlan(answeredBudget(answers))),
    onSaved: () => toast(t('plan.saved')),
  });

  return (
    <FormScreen
      form={form}
      title={t('actions.monthlyPlan')}
      saveLabel={t('plan.save')}
    >
      <Card>
        <AmountField
          control={form.control}
          name="income"
          label={t('plan.income')}
          hint={t('plan.incomeHint')}
        />
        <CostFields control={form.control} addAtOnce={addCost} />
      </Card>
      <UnreadableNotice what="entries" count={lines.unreadable} />
      <PlanResults control={form.control} />
    </FormScreen>
  );
}

export default function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const { t } = useWording();
  const { value: lines, ...reading } = useRead(readPlan);
  return lines ? (
    <PlanForm lines={lines} {...route.params} />
  ) : (
    <Screen title={t('actions.monthlyPlan')}>
      <Loading {...reading} />
    </Screen>
  );
}
