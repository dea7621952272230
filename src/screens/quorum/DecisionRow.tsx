import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import type { Decision } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Row } from '../components/Row';
import { OUTCOME_LOOK } from './outcomeLook';
import type { EntryRowProps } from '../components/entryView';

export function DecisionRow({
  entry: decision,
  onPress,
}: EntryRowProps<Decision>): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const { outcome, proposedAmount, createdAt } = decision;
  return (
    <Row
      {...OUTCOME_LOOK[outcome]}
      title={t(`terms.outcome.${outcome}`)}
      detail={format.shortDay(dayOf(createdAt), today)}
      figure={format.money(proposedAmount, decision)}
      onPress={onPress}
    />
  );
}
