import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortDebts } from '@/domain/records/debtList';
import { STATUSES, statusOf, type Status } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/layout/ListScreen';
import { atLeast, Spread } from '../components/layout/Spread';
import { ErrorNotice, UnreadableNotice } from '../components/Notice';
import { SearchBox } from '../components/SearchBox';
import { Segments } from '../components/Segments';
import { DebtCard } from './DebtCard';
import { useAddDebt } from '../components/debt/useAddDebt';
import { useDebtSearch } from './useDebtSearch';
import { useSort } from './useSort';

const idOf = ({ id }: Debt): string => id;

export default function DebtsScreen(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const { column, stacked } = useTheme();
  const addDebt = useAddDebt();
  const { records, unreadable } = useAppSelector(state => state.records.debts);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<Status | null>(null);
  const [sort, changeSort] = useSort();

  const listed = useMemo(
    () =>
      sortDebts(
        records.filter(debt => !status || statusOf(debt, today) === status),
        sort,
      ),
    [records, status, sort, today],
  );
  const { matches, pending, failed } = useDebtSearch(listed, query);

  const open = useCallback(
    (debtId: string) => navigation.navigate('DebtDetail', { debtId }),
    [navigation],
  );

  return (
    <ListScreen
      root
      title={t('tabs.Debts')}
      action={addDebt}
      items={matches}
      keyOf={idOf}
      rowHeight={78}
      extraData={today}
      renderItem={debt => <DebtCard debt={debt} today={today} onOpen={open} />}
    >
      {records.length + unreadable === 0 ? (
        <EmptyState
          title={t('debts.empty.title')}
          text={t('debts.empty.importText')}
        >
          <Button
            kind="secondary"
            icon={FileUp}
            label={t('actions.importDebts')}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      ) : (
        <Card style={styles.controls}>
          <Spread style={styles.line}>
            <View style={atLeast(stacked ? '100%' : '45%')}>
              <SearchBox value={query} onChange={setQuery} />
            </View>
            <View style={styles.sort}>
              <Button kind="link" {...changeSort} />
            </View>
          </Spread>
          <Segments
            label={t('debts.filter')}
            value={status}
            room={column - 2 * SPACE.xs}
            onChange={setStatus}
            options={[null, ...STATUSES].map(value => ({
              value,
              label: value ? t(`terms.status.${value}`) : t('debts.all'),
            }))}
          />
        </Card>
      )}
      <UnreadableNotice what="debts" count={unreadable} />
      <ErrorNotice text={failed ? t('debts.searchFailed') : null} />
      {records.length > 0 && matches.length === 0 && !pending && (
        <EmptyState
          title={t('debts.noMatch.title')}
          text={t('debts.noMatch.text')}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.xs, gap: SPACE.xs },
  line: { columnGap: 0 },
  sort: { paddingHorizontal: SPACE.sm },
});
