import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  byMonth,
  joinMissedCalls,
  timelineOf,
} from '@/domain/history/timeline';
import { ENTRY_TABLES } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MissingDebtScreen } from '../components/debt/MissingDebtScreen';
import type { HistoryList } from '../components/entryView';
import { OVERLAP } from '../components/layout/Header';
import { ListScreen } from '../components/layout/ListScreen';
import { Loading } from '../components/Loading';
import type { ScreenProps } from '../components/screenProps';
import { Segments } from '../components/Segments';
import { Text } from '../components/Text';
import { BalanceChart } from '../ledger/BalanceChart';
import { EntryRow } from './EntryRow';
import { ListSummary } from './ListSummary';
import { MonthSlice } from './MonthSlice';
import { UnreadableEntries } from './UnreadableEntries';
import { useAddEntry } from './useAddEntry';
import { tablesOf } from './views';

const FILTERS = [
  'all',
  'contacts',
  'evidence',
  'payments',
  'decisions',
] as const;
type Filter = (typeof FILTERS)[number];

const ROW_HEIGHT = 70;
/** Below this width the title needs the room of the button's icon. */
const NARROW = 340;

function AddButton({
  debtId,
  list,
}: {
  debtId: string;
  list: HistoryList;
}): ReactNode {
  return <Button {...useAddEntry(debtId, list)} />;
}

export default function TimelineScreen({
  navigation,
  route,
}: ScreenProps<'Timeline'>): ReactNode {
  const { debtId } = route.params;
  const { t } = useWording();
  const { width, scale } = useTheme();
  const debt = useDebt(debtId);
  const { history, ...loading } = useHistory(debt?.id);
  const [filter, setFilter] = useState<Filter>(route.params.list ?? 'all');
  const list = filter === 'all' ? undefined : filter;
  const tables = useMemo(() => (list ? tablesOf(list) : ENTRY_TABLES), [list]);
  const items = useMemo(
    () =>
      history ? byMonth(joinMissedCalls(timelineOf(history, tables))) : [],
    [history, tables],
  );
  if (!debt) {
    return <MissingDebtScreen />;
  }
  const isEmpty =
    history &&
    items.length === 0 &&
    tables.every(table => history[table].unreadable === 0);

  return (
    <ListScreen
      joined
      title={t('timeline.title')}
      subtitle={debt.creditor}
      action={{
        icon: width / scale < NARROW ? undefined : Share,
        label: t('timeline.export'),
        onPress: () => navigation.navigate('Export', { debtId, format: 'pdf' }),
      }}
      footer={list && <AddButton debtId={debtId} list={list} />}
      items={items}
      extraData={debt}
      keyOf={({ item }) => item.entry.id}
      renderItem={({ item, ...place }) =>
        history && (
          <MonthSlice {...place}>
            <EntryRow
              mixed
              key={item.entry.id}
              item={item}
              debt={debt}
              history={history}
            />
          </MonthSlice>
        )
      }
      rowHeight={ROW_HEIGHT}
    >
      <Card style={styles.top}>
        {history && <BalanceChart debt={debt} history={history} />}
        <Segments
          label={t('timeline.show')}
          options={FILTERS.map(value => ({
            value,
            label: t(`timeline.filter.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
        {isEmpty && (
          <Text ink="neutral">
            {t(list ? `detail.empty.${list}` : 'timeline.empty')}
          </Text>
        )}
      </Card>
      {history ? (
        <>
          {list && <ListSummary debt={debt} history={history} list={list} />}
          <UnreadableEntries debt={debt} history={history} tables={tables} />
        </>
      ) : (
        <Loading {...loading} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  // With no chart it must still cover the band, or the first month's name would touch it.
  top: { minHeight: OVERLAP, justifyContent: 'center' },
});
