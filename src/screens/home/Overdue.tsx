import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Deadline } from '@/domain/schedule/deadlines';
import { useWording } from '@/hooks/useWording';
import { RowCard } from '../components/Card';
import { Section } from '../components/Section';
import { DeadlineRow } from './DeadlineRow';

/** How many rows each tap on "more" adds. */
export const STEP = 20;

const priorityFirst = (a: Deadline, b: Deadline): number =>
  Number(b.debt.priority) - Number(a.debt.priority);

interface Props {
  dates: Deadline[];
  /** How many rows show at first. */
  room: number;
}

export function Overdue({ dates, room }: Props): ReactNode {
  const { t, format } = useWording();
  const [unfolded, setUnfolded] = useState(0);
  const shown = [...dates].sort(priorityFirst).slice(0, room + unfolded);
  const rest = dates.length - shown.length;
  const title = t('home.attention.overdue');
  const label = t('home.attention.more', { total: format.count(rest) });
  const more = {
    label,
    name: `${label}: ${title}`,
    onPress: () => setUnfolded(unfolded + STEP),
  };

  return (
    <View role="group" aria-label={title}>
      <Section tight title={title} action={rest > 0 ? more : undefined}>
        <RowCard>
          {shown.map(deadline => (
            <DeadlineRow key={deadline.debt.id} deadline={deadline} />
          ))}
        </RowCard>
      </Section>
    </View>
  );
}
