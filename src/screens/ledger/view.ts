import { useNavigation } from '@react-navigation/native';
import type { BalanceChange, Payment } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { BalanceRow, PaymentRow } from './LedgerRow';
import { usePaymentSheet } from './usePaymentSheet';

export const paymentView: EntryView<Payment> = {
  list: 'payments',
  Row: PaymentRow,
  useEditor() {
    const open = usePaymentSheet();
    return (debtId, paymentId) => open({ debtId, paymentId });
  },
};

export const balanceChangeView: EntryView<BalanceChange> = {
  list: 'payments',
  Row: BalanceRow,
  useEditor() {
    const { navigate } = useNavigation();
    return debtId =>
      navigate('DebtForm', { debtId, focus: 'confirmedBalance' });
  },
};
