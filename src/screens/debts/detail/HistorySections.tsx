import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import {
  joinMissedCalls,
  timelineOf,
  type DatedEntry,
} from '@/domain/history/timeline';
import type { Debt } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { RowCard } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Section } from '../../components/Section';
import { CallCounts, useCallCounts } from '../../contacts/CallCounts';
import { hasFilesToShare, ShareAllFiles } from '../../evidence/ShareFiles';
import { EntryRow } from '../../history/EntryRow';
import { UnreadableEntries } from '../../history/UnreadableEntries';
import { tablesOf, type ListProps } from '../../history/views';
import { hasLedgerSummary, LedgerSummary } from '../../ledger/LedgerSummary';
import type { DebtWithHistory } from '../../ledger/Result';

const SHOWN = 2;

/** A debt's first balance and disputed portion would only repeat the figures above. */
const onlyOpens = (entries: DatedEntry[]): boolean =>
  entries.length ===
  ['statedBalances', 'statedDisputes'].filter(opening =>
    entries.some(({ table }) => table === opening),
  ).length;

interface Props extends ListProps {
  /** Ends the card. */
  foot?: ReactNode;
}

function HistorySection({ list, foot, ...account }: Props): ReactNode {
  const { debt, history } = account;
  const { t, format } = useWording();
  const navigation = useNavigation();
  const tables = tablesOf(list);
  const all = useMemo(
    () => timelineOf(history, tablesOf(list)),
    [history, list],
  );
  const rows = useMemo(() => joinMissedCalls(all), [all]);
  const title = t(`detail.list.${list}`);

  if (
    rows.length === 0 &&
    tables.every(table => history[table].unreadable === 0)
  ) {
    return <Section title={title} note={t('timeline.noneYet')} />;
  }

  // With nothing more of its own to show, a section leads to every kind of entry.
  const hasMore = rows.length > SHOWN;
  const label = hasMore
    ? t('common.seeAll', { total: format.count(all.length) })
    : t('timeline.title');
  const openTimeline = (): void =>
    navigation.navigate('Timeline', {
      debtId: debt.id,
      list: hasMore ? list : undefined,
    });

  return (
    <Section
      title={title}
      action={{ label, name: `${label}: ${title}`, onPress: openTimeline }}
    >
      <UnreadableEntries {...account} tables={tables} />
      {(!!foot || !onlyOpens(all)) && (
        <RowCard>
          {rows
            .slice(-SHOWN)
            .reverse()
            .map(item => (
              <EntryRow key={item.entry.id} item={item} {...account} />
            ))}
          {foot}
        </RowCard>
      )}
    </Section>
  );
}

function Sections(account: DebtWithHistory): ReactNode {
  const { history } = account;
  const counts = useCallCounts(history.contacts.records);
  return (
    <>
      <HistorySection
        {...account}
        list="contacts"
        foot={counts && <CallCounts counts={counts} />}
      />
      <HistorySection
        {...account}
        list="evidence"
        foot={hasFilesToShare(history) && <ShareAllFiles history={history} />}
      />
      <HistorySection {...account} list="decisions" />
      <HistorySection
        {...account}
        list="payments"
        foot={hasLedgerSummary(account) && <LedgerSummary {...account} />}
      />
    </>
  );
}

/** Loads apart from the figures above it, so that they never wait for it. */
export function HistorySections({ debt }: { debt: Debt }): ReactNode {
  const { history, ...loading } = useHistory(debt.id);
  return history ? (
    <Sections debt={debt} history={history} />
  ) : (
    <Loading {...loading} />
  );
}
