import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { inOneLine } from '@/helper/text';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectAgenda } from '@/store/selectors';
import { RowCard } from '../components/Card';
import { Row } from '../components/Row';
import { DATES_SHOWN } from './NextDates';
import { Overdue, STEP } from './Overdue';
import { ATTENTION_KINDS, useAttention } from './useAttention';

/** The rows that this card, the overdue dates and the next ones share, so that Home fits one view. */
const ROWS_IN_VIEW = 5;

/** A card for what needs attention, whose last row names what does not fit, and then the overdue dates. */
export function Attention(): ReactNode {
  const { t, format } = useWording();
  const byKind = useAttention();
  const { overdue, upcoming } = useAppSelector(selectAgenda);
  const [unfolded, setUnfolded] = useState(0);
  const all = ATTENTION_KINDS.flatMap(kind =>
    byKind[kind].map(row => ({ kind, row })),
  );
  const hasOverdue = overdue.length > 0;
  // The heading over the overdue dates takes a row. Each group keeps at least one.
  const free =
    ROWS_IN_VIEW - Math.min(upcoming.length, DATES_SHOWN) - Number(hasOverdue);
  const overdueRoom = Math.min(overdue.length, Math.max(1, free - all.length));
  const room = Math.max(1, free - overdueRoom) + unfolded;
  // The backup's row is as tall as two.
  const shown = all.length + byKind.backup.length > room ? room - 1 : room;
  const folded = all.slice(shown).map(({ kind }) => kind);

  return (
    <>
      {all.length > 0 && (
        <View role="group" aria-label={t('home.attention.title')}>
          <RowCard>
            {all.slice(0, shown).map(({ row }) => row)}
            {folded.length > 0 && (
              <Row
                tight
                icon={ChevronDown}
                title={t('home.attention.more', {
                  total: format.count(folded.length),
                })}
                detail={inOneLine(
                  [...new Set(folded)].map(kind => t(`home.attention.${kind}`)),
                )}
                onPress={() => setUnfolded(unfolded + STEP)}
              />
            )}
          </RowCard>
        </View>
      )}
      {hasOverdue && <Overdue dates={overdue} room={overdueRoom} />}
    </>
  );
}
