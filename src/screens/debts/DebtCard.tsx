import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/time/days';
import {
  isFlagged,
  pauseEnd,
  statusOf,
  trustedBalance,
} from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { settledText } from '@/domain/ledger/words';
import { oldestDue } from '@/domain/schedule/due';
import { Card } from '../components/Card';
import { StatusChip } from '../components/Chip';
import { atLeast, Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

interface Props {
  debt: Debt;
  today: Day;
  onOpen: (debtId: string) => void;
}

export const DebtCard = memo(({ debt, today, onOpen }: Props): ReactNode => {
  const wording = useWording();
  const { t, format } = wording;
  const pausedUntil = pauseEnd(debt, today);
  const balance = trustedBalance(debt);
  const overdue = (oldestDue(debt) ?? today) < today;
  const due = debt.dueDate
    ? t(isFlagged(debt, 'dueDate') ? 'debts.dueDoubtful' : 'debts.due', {
        date: format.shortDay(debt.dueDate, today),
      })
    : t('debts.noDueDate');
  const when = debt.settled ? settledText(debt, wording) : due;

  return (
    <Touchable onPress={() => onOpen(debt.id)}>
      <Card style={styles.card}>
        <Spread>
          <Text bold>{debt.creditor}</Text>
          {!debt.settled &&
            (balance === null ? (
              <Text size="caption" ink="neutral">
                {t('terms.notConfirmed')}
              </Text>
            ) : (
              <Text bold>{format.money(balance)}</Text>
            ))}
        </Spread>
        <Spread>
          <Text
            size="caption"
            ink={overdue ? 'caution' : 'neutral'}
            style={styles.due}
          >
            {debt.priority ? `${when} · ${t('debts.priority')}` : when}
          </Text>
          <StatusChip status={statusOf(debt, today)} />
        </Spread>
        {pausedUntil !== null && (
          <Text size="caption" ink="neutral">
            {t('debts.pausedHere', {
              date: format.shortDay(pausedUntil, today),
            })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  due: atLeast('55%'),
});
