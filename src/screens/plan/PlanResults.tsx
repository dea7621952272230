import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAN_GROUPS, type Plan } from '@/domain/plan/plan';
import { partsOfPlan, shortfalls, type Part } from '@/domain/plan/words';
import type { Minor } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { FILL, SPACE, useTheme } from '@/theme';
import { Bar } from '../components/Bar';
import { Card } from '../components/Card';
import { useAddDebt } from '../components/debt/useAddDebt';
import { Spread } from '../components/layout/Spread';
import { Notice, UnreadableNotice } from '../components/Notice';
import { Dot } from '../components/Dot';
import { Text } from '../components/Text';
import { DebtGroup } from './DebtGroup';

interface SumProps {
  name: Part['name'] | 'income';
  amount: Minor;
  color?: string;
}

function Sum({ name, amount, color }: SumProps): ReactNode {
  const { t, format } = useWording();
  return (
    <View accessible>
      <Spread>
        <View style={styles.name}>
          <Dot color={color} />
          <Text ink="neutral">{t(`plan.part.${name}`)}</Text>
        </View>
        <Text>{format.money(amount)}</Text>
      </Spread>
    </View>
  );
}

function SumsCard({ plan }: { plan: Plan }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { cardRoom, colors } = useTheme();
  const fills: Record<Part['name'], string> = {
    essentials: FILL.neutral,
    priority: FILL.caution,
    agreed: FILL.good,
    shared: FILL.brand,
    spare: colors.divider,
  };
  const parts = partsOfPlan(plan).map(part => ({
    ...part,
    color: fills[part.name],
  }));
  const lacking = shortfalls(plan, wording).join('\n');
  return (
    <Card>
      <View accessible>
        <Text size="caption" ink="neutral">
          {t('plan.left')}
        </Text>
        <Text bold size="title" room={cardRoom}>
          {format.money(plan.left)}
        </Text>
      </View>
      <Bar parts={parts} whole={plan.income} />
      <View style={styles.sums}>
        <Sum name="income" amount={plan.income} />
        {parts.map(part => (
          <Sum key={part.name} {...part} />
        ))}
      </View>
      {!!lacking && <Notice tone="caution" text={lacking} />}
    </Card>
  );
}

interface Props {
  plan: Plan;
  unreadableLines: number;
}

export function PlanResults({ plan, unreadableLines }: Props): ReactNode {
  const { t } = useWording();
  const addDebt = useAddDebt();
  const unreadable = useAppSelector(state => state.records.debts.unreadable);
  const groups = PLAN_GROUPS.filter(group => plan[group].length > 0);
  return (
    <>
      <SumsCard plan={plan} />
      <UnreadableNotice what="entries" count={unreadableLines} />
      <UnreadableNotice what="debts" count={unreadable} />
      {groups.map(group => (
        <DebtGroup key={group} group={group} items={plan[group]} />
      ))}
      {groups.length === 0 && (
        <Notice text={t('plan.noDebts')} actions={[addDebt]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sums: { gap: SPACE.xs },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
});
