import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { UnreadableNotice } from '../components/Notice';
import { Text } from '../components/Text';
import { PressureChart } from '../contacts/PressureChart';
import { PaidBar } from '../ledger/PaidBar';
import type { ListProps } from './views';

interface Props extends ListProps {
  /** How many rows follow. */
  count: number;
}

/** What stands above a list's rows: its chart, its empty state, and what can't be read. */
export function ListSummary({ debt, history, list, count }: Props): ReactNode {
  const { t } = useWording();
  const { contacts, payments, balanceChanges } = history;
  const lostPayments = list === 'payments' ? payments.unreadable : 0;
  const { unreadable } = list === 'payments' ? balanceChanges : history[list];
  return (
    <>
      {count + lostPayments + unreadable === 0 && (
        <Card>
          <Text ink="neutral">{t(`detail.empty.${list}`)}</Text>
        </Card>
      )}
      {list === 'contacts' && count > 0 && (
        <Card>
          <PressureChart contacts={contacts.records} />
        </Card>
      )}
      {list === 'payments' && payments.records.length > 0 && (
        <Card>
          <PaidBar debt={debt} payments={payments.records} />
        </Card>
      )}
      <UnreadableNotice what="payments" count={lostPayments} />
      <UnreadableNotice what="entries" count={unreadable} />
    </>
  );
}
