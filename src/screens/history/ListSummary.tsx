import type { ReactNode } from 'react';
import type { Contact } from '@/domain/records';
import { Card, RowCard } from '../components/Card';
import { Links } from '../components/Links';
import { CallCounts, useCallCounts } from '../contacts/CallCounts';
import { PressureChart } from '../contacts/PressureChart';
import { hasFilesToShare, ShareAllFiles } from '../evidence/ShareFiles';
import { hasLedgerSummary, LedgerSummary } from '../ledger/LedgerSummary';
import { useAdjustments } from '../ledger/useAdjustments';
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
  const adjustments = useAdjustments(debt.id);
  if (list === 'contacts') {
    return <ContactSummary contacts={history.contacts.records} />;
  }
  if (list === 'payments') {
    return (
      <RowCard>
        {hasLedgerSummary({ debt, history }) && (
          <LedgerSummary debt={debt} history={history} />
        )}
        <Links actions={adjustments} />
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
