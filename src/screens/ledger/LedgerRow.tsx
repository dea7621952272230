import Banknote from 'lucide-react-native/icons/banknote';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import type { BalanceChange, Payment } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import type { EntryRowProps } from '../components/entryView';

export function PaymentRow({
  entry,
  onPress,
}: EntryRowProps<Payment>): ReactNode {
  const { t, format } = useWording();
  const date = format.shortDay(entry.paidOn, useToday());
  const { amount, applied, note } = entry;
  const effect = applied === 0 ? 'notApplied' : 'partApplied';
  return (
    <Row
      icon={Banknote}
      tone="good"
      title={t('payment.row.payment')}
      detail={
        applied === amount
          ? date
          : t(`payment.row.${effect}`, { date, applied: format.money(applied) })
      }
      figure={format.money(amount)}
      onPress={onPress}
    >
      {!!note && (
        <Text size="caption" ink="neutral" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Row>
  );
}

export function BalanceRow({
  entry,
  onPress,
}: EntryRowProps<BalanceChange>): ReactNode {
  const { t, format } = useWording();
  const date = format.shortDay(dayOf(entry.createdAt), useToday());
  const { oldBalance, newBalance } = entry;
  const typed = oldBalance === null ? 'entered' : 'changed';
  return (
    <Row
      icon={PencilLine}
      title={t(`payment.row.${newBalance === null ? 'removed' : typed}`)}
      detail={
        oldBalance === null
          ? date
          : t('payment.row.was', { date, balance: format.money(oldBalance) })
      }
      figure={newBalance === null ? undefined : format.money(newBalance)}
      onPress={onPress}
    />
  );
}
