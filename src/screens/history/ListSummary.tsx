import type { ReactNode } from 'react';
import type { Contact } from '@/domain/records';
import { Card, RowCard } from '../components/Card';
import { CallCounts, useCallCounts } from '../contacts/CallCounts';
import { PressureChart } from '../contacts/PressureChart';
import { hasFilesToShare, ShareAllFiles } from '../evidence/ShareFiles';
import { LedgerSummary } from '../ledger/LedgerSummary';
import type { ListProps } from './views';

function ContactSummary({ contacts }: { contacts: Contact[] }): ReactNode {
  const counts = useCallCounts(contacts);
  return (
    contacts.length > 0 && (
      <Card>
        <PressureChart contacts={contacts} />
        {counts && <CallCounts counts={counts} />}
      </Card>
    )
  );
}

/** What a filter adds above the Timeline's rows. */
export function ListSummary({ debt, history, list }: ListProps): ReactNode {
  if (list === 'contacts') {
    return <ContactSummary contacts={history.contacts.records} />;
  }
  if (list === 'payments') {
    return (
      <RowCard>
        <LedgerSummary debt={debt} history={history} />
      </RowCard>
    );
  }
  return (
    list === 'evidence' &&
    hasFilesToShare(history) && (
      <RowCard>
        <ShareAllFiles history={history} />
      </RowCard>
    )
  );
}
