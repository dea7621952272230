import { useMemo, type ReactNode } from 'react';
import { useDebt } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { ListScreen } from '../components/layout/ListScreen';
import { Loading } from '../components/Loading';
import type { ScreenProps } from '../components/screenProps';
import { MissingDebtScreen } from '../components/debt/MissingDebtScreen';
import { hasFilesToShare, ShareAllFiles } from '../evidence/ShareFiles';
import { EntryRow } from './EntryRow';
import { entriesOf } from './views';
import { ListSummary } from './ListSummary';
import { useAddEntry } from './useAddEntry';

const ROW_HEIGHT = 80;

export default function DebtHistoryScreen({
  route,
}: ScreenProps<'DebtHistory'>): ReactNode {
  const { debtId, list } = route.params;
  const { t } = useWording();
  const debt = useDebt(debtId);
  const { history, ...loading } = useHistory(debt?.id);
  const add = useAddEntry(debtId, list);
  const entries = useMemo(
    () => (debt && history ? entriesOf({ debt, history, list }) : []),
    [debt, history, list],
  );
  if (!debt) {
    return <MissingDebtScreen />;
  }

  return (
    <ListScreen
      title={t(`detail.list.${list}`)}
      subtitle={debt.creditor}
      footer={<Button {...add} />}
      items={entries}
      keyOf={({ entry }) => entry.id}
      renderItem={item =>
        history && (
          <RowCard key={item.entry.id}>
            <EntryRow item={item} debt={debt} history={history} />
          </RowCard>
        )
      }
      rowHeight={ROW_HEIGHT}
    >
      {history ? (
        <ListSummary
          debt={debt}
          history={history}
          list={list}
          count={entries.length}
        />
      ) : (
        <Loading {...loading} />
      )}
      {list === 'evidence' && history && hasFilesToShare(history) && (
        <RowCard>
          <ShareAllFiles history={history} />
        </RowCard>
      )}
    </ListScreen>
  );
}
