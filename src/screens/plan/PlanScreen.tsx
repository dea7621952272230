import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactNode } from 'react';
import { budgetOf } from '@/domain/plan/budget';
import { groupDebts, planOf } from '@/domain/plan/plan';
import { useAppSelector } from '@/hooks/store';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import { readPlan } from '@/store/plan/plan';
import { selectDebts } from '@/store/selectors';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import type { ScreenProps } from '../components/screenProps';
import { PlanForm } from './PlanForm';
import { PlanResults } from './PlanResults';

/** Opens on the result. The form takes its place until there is a plan, and lies above it after "Edit". */
export default function PlanScreen({
  navigation,
  route,
}: ScreenProps<'Plan'>): ReactNode {
  const { edit, add } = route.params ?? {};
  const { t } = useWording();
  const { value: lines, ...reading } = useRead(readPlan);
  const debts = useAppSelector(selectDebts);
  const plan = useMemo(
    () => lines && !edit && planOf(budgetOf(lines.records), groupDebts(debts)),
    [lines, debts, edit],
  );
  const title = t('actions.monthlyPlan');

  function showResult(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Plan') {
      navigation.goBack();
    } else {
      navigation.replace('Plan');
    }
  }

  if (!lines) {
    return (
      <Screen title={title}>
        <Loading {...reading} />
      </Screen>
    );
  }
  return plan ? (
    <Screen
      title={title}
      subtitle={t('plan.subtitle')}
      action={{
        icon: Pencil,
        label: t('common.edit'),
        onPress: () => navigation.push('Plan', { edit: true }),
      }}
    >
      <PlanResults plan={plan} unreadableLines={lines.unreadable} />
    </Screen>
  ) : (
    <PlanForm lines={lines} add={add} onSaved={showResult} />
  );
}
