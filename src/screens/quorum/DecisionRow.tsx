import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import type { Decision } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Row } from '../components/Row';
import { OUTCOME_LOOK } from './outcomeLook';

export function DecisionRow({ decision }: { decision: Decision }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const { id, debtId, outcome, proposedAmount, createdAt } = decision;
  return (
    <Row
      {...OUTCOME_LOOK[outcome]}
      title={t(`terms.outcome.${outcome}`)}
      detail={format.shortDay(dayOf(createdAt), today)}
      figure={format.money(proposedAmount, decision)}
      onPress={() =>
        navigation.navigate('Decision', { debtId, decisionId: id })
      }
    />
  );
}
