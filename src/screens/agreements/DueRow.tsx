import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Debt } from '@/domain/records';
import { isFlagged } from '@/domain/records/debtState';
import type { Due } from '@/domain/schedule/due';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
import { Button } from '../components/Button';
import { atLeast, Spread } from '../components/layout/Spread';
import { Row } from '../components/Row';
import { useLedgerSheet } from '../ledger/useLedgerSheet';

interface Props {
  debt: Debt;
  due: Due;
  /** Follows the amount. */
  title: string;
  detail: string;
  onPress?: () => void;
}

/** An amount due, with "I paid", which opens the payment sheet filled in. */
export function DueRow({ debt, due, ...row }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const today = useToday();
  const openPayment = useLedgerSheet();
  const amount = due.amount ?? undefined;
  const label = t('schedule.iPaid');
  const needsCare = due.day < today || isFlagged(debt, 'dueDate');
  return (
    <Spread>
      <View style={styles.words}>
        <Row
          {...row}
          icon={Calendar}
          tone={needsCare ? 'caution' : undefined}
          lead={amount ? format.money(amount) : undefined}
        />
      </View>
      <View style={styles.action}>
        <Button
          kind="outline"
          label={label}
          name={`${label}: ${format.shortDay(due.day, today)}`}
          hint={debt.creditor}
          onPress={() =>
            openPayment({
              form: 'payments',
              debtId: debt.id,
              amount,
              paidFor: due.day,
            })
          }
        />
      </View>
    </Spread>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  words: atLeast(stacked ? '100%' : '55%'),
  action: { marginVertical: SPACE.xs, maxWidth: '100%' },
}));
