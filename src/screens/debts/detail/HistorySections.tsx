import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Section } from '../../components/Section';
import { HISTORY_LISTS } from '../../components/entryView';
import { hasFilesToShare, ShareAllFiles } from '../../evidence/ShareFiles';
import { EntryRow } from '../../history/EntryRow';
import { entriesOf, type ListProps } from '../../history/views';
import { ListSummary } from '../../history/ListSummary';
import { useAddEntry } from '../../history/useAddEntry';

const SHOWN = 3;

function HistorySection(props: ListProps): ReactNode {
  const { debt, history, list } = props;
  const { t, format } = useWording();
  const navigation = useNavigation();
  const add = useAddEntry(debt.id, list);
  const entries = entriesOf(props);
  const title = t(`detail.list.${list}`);
  const seeAll = t('common.seeAll', { total: format.count(entries.length) });

  return (
    // "Run quorum" is in the footer already.
    <Section title={title} action={list === 'decisions' ? undefined : add}>
      <ListSummary {...props} count={entries.length} />
      {entries.length > 0 && (
        <RowCard>
          {entries.slice(0, SHOWN).map(item => (
            <EntryRow
              key={item.entry.id}
              item={item}
              debt={debt}
              history={history}
            />
          ))}
          {entries.length > SHOWN && (
            <Button
              kind="link"
              label={seeAll}
              name={`${seeAll}: ${title}`}
              onPress={() =>
                navigation.navigate('DebtHistory', { debtId: debt.id, list })
              }
            />
          )}
          {list === 'evidence' && hasFilesToShare(history) && (
            <ShareAllFiles history={history} />
          )}
        </RowCard>
      )}
    </Section>
  );
}

/** Loads apart from the figures above it, so that they never wait for it. */
export function HistorySections({ debt }: { debt: Debt }): ReactNode {
  const { history, ...loading } = useHistory(debt.id);
  return history ? (
    HISTORY_LISTS.map(list => (
      <HistorySection key={list} debt={debt} history={history} list={list} />
    ))
  ) : (
    <Loading {...loading} />
  );
}
