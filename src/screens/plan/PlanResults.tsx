import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { planSchema, typedBudget } from '@/domain/plan/form';
import { groupDebts, PLAN_GROUPS, planOf, type Plan } from '@/domain/plan/plan';
import { planSteps, shortfalls } from '@/domain/plan/words';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { Card } from '../components/Card';
import { Spread } from '../components/layout/Spread';
import { Notice, UnreadableNotice } from '../components/Notice';
import { Text } from '../components/Text';
import { useAddDebt } from '../components/debt/useAddDebt';
import type { PlanFieldsProps } from './CostFields';
import { DebtGroup } from './DebtGroup';

function Sum({ label, figure }: { label: string; figure: string }): ReactNode {
  return (
    <View accessible>
      <Spread>
        <Text>{label}</Text>
        <Text bold>{figure}</Text>
      </Spread>
    </View>
  );
}

function SumsCard({ plan }: { plan: Plan }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { cardRoom } = useTheme();
  const [[leftLabel, left], ...steps] = planSteps(plan, wording);
  const lacking = shortfalls(plan, wording).join('\n');
  return (
    <Card>
      <Sum label={t('plan.allCosts')} figure={format.money(plan.essentials)} />
      <View accessible>
        <Text size="caption" ink="neutral">
          {leftLabel}
        </Text>
        <Text bold size="title" room={cardRoom}>
          {left}
        </Text>
      </View>
      {steps.map(([label, figure]) => (
        <Sum key={label} label={label} figure={figure} />
      ))}
      {!!lacking && <Notice tone="caution" text={lacking} />}
      <Text size="caption" ink="neutral">
        {t('plan.notAdvice')}
      </Text>
    </Card>
  );
}

/** Follows the form as it is typed in, saved or not. */
export function PlanResults({ control }: PlanFieldsProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const addDebt = useAddDebt();
  const debts = useAppSelector(state => state.records.debts);
  const grouped = useMemo(() => groupDebts(debts.records), [debts]);
  const schema = useMemo(() => planSchema(wording), [wording]);
  const [income, costs] = useWatch({ control, name: ['income', 'costs'] });
  const budget = typedBudget({ income, costs }, schema);
  const plan = budget && planOf(budget, grouped);

  if (!plan) {
    return (
      <Notice text={t(budget ? 'plan.needsIncome' : 'plan.needsAmounts')} />
    );
  }
  const groups = PLAN_GROUPS.filter(group => plan[group].length > 0);
  return (
    <>
      <SumsCard plan={plan} />
      <UnreadableNotice what="debts" count={debts.unreadable} />
      {groups.map(group => (
        <DebtGroup key={group} group={group} items={plan[group]} />
      ))}
      {groups.length === 0 && (
        <Notice text={t('plan.noDebts')} actions={[addDebt]} />
      )}
    </>
  );
}
