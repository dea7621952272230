import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '@/domain/time/days';
import { isFlagged, pauseEnd, statusOf } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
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

/** A figure that is not confirmed shows too, since the list may be sorted by it. */
function Balance({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const balance = debt.confirmedBalance;
  const doubtful = isFlagged(debt, 'confirmedBalance');
  return (
    <View style={styles.balance}>
      {balance !== null && (
        <Text bold ink={doubtful ? 'caution' : 'text'}>
          {format.money(balance)}
        </Text>
      )}
      {(doubtful || balance === null) && (
        <Text size="caption" ink={doubtful ? 'caution' : 'neutral'}>
          {t('terms.notConfirmed')}
        </Text>
      )}
    </View>
  );
}

export const DebtCard = memo(({ debt, today, onOpen }: Props): ReactNode => {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const pausedUntil = pauseEnd(debt, today);
  const whose = inOneLine([debt.collector, debt.reference]);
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
        <Spread style={styles.top}>
          <View style={styles.words}>
            <Text bold>{debt.creditor}</Text>
            {!!whose && (
              <Text size="caption" ink="neutral">
                {whose}
              </Text>
            )}
          </View>
          {!debt.settled && <Balance debt={debt} />}
        </Spread>
        <Spread>
          <Text
            size="caption"
            ink={overdue ? 'caution' : 'neutral'}
            style={styles.words}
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

const useStyles = themedStyles(({ stacked }) => ({
  card: { gap: SPACE.xs },
  top: { alignItems: 'flex-start' },
  words: atLeast(stacked ? '100%' : '55%'),
  balance: {
    maxWidth: '100%',
    alignItems: stacked ? 'flex-start' : 'flex-end',
  },
}));
