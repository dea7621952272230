import Banknote from 'lucide-react-native/icons/banknote';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import type { LedgerEntry } from '@/domain/ledger/ledger';
import type { BalanceChange, Payment } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { usePaymentSheet } from './usePaymentSheet';

interface Dated<Entry> {
  entry: Entry;
  date: string;
}

function PaymentRow({ entry, date }: Dated<Payment>): ReactNode {
  const { t, format } = useWording();
  const openSheet = usePaymentSheet();
  const { id, debtId, amount, applied, note } = entry;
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
      onPress={() => openSheet({ debtId, paymentId: id })}
    >
      {!!note && (
        <Text size="caption" ink="neutral" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Row>
  );
}

function BalanceRow({ entry, date }: Dated<BalanceChange>): ReactNode {
  const { t, format } = useWording();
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
    />
  );
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { format } = useWording();
  const date = format.shortDay(entry.day, useToday());
  return entry.kind === 'payment' ? (
    <PaymentRow entry={entry} date={date} />
  ) : (
    <BalanceRow entry={entry} date={date} />
  );
}
