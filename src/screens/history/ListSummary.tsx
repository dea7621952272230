import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { PressureChart } from '../contacts/PressureChart';
import { LedgerSummary } from '../ledger/LedgerSummary';
import { UnreadableEntries } from './UnreadableEntries';
import { tablesOf, type ListProps } from './views';

interface Props extends ListProps {
  /** How many rows follow. */
  count: number;
}

/** What stands above a list's rows: its chart, its empty state, and what can't be read. */
export function ListSummary({ debt, history, list, count }: Props): ReactNode {
  const { t } = useWording();
  const lost = tablesOf(list).filter(table => history[table].unreadable > 0);
  return (
    <>
      {list !== 'payments' && count + lost.length === 0 && (
        <Card>
          <Text ink="neutral">{t(`detail.empty.${list}`)}</Text>
        </Card>
      )}
      {list === 'contacts' && count > 0 && (
        <Card>
          <PressureChart contacts={history.contacts.records} />
        </Card>
      )}
      {list === 'payments' && <LedgerSummary debt={debt} history={history} />}
      {lost.map(table => (
        <UnreadableEntries
          key={table}
          debt={debt}
          history={history}
          table={table}
        />
      ))}
    </>
  );
}
