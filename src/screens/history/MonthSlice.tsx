import type { ReactNode } from 'react';
import { View } from 'react-native';
import { monthName } from '@/domain/evidence/words';
import type { MonthItem } from '@/domain/history/timeline';
import { partsOf, type Day } from '@/domain/time/days';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
import { Card } from '../components/Card';
import { Text } from '../components/Text';

interface Props extends Omit<MonthItem, 'item'> {
  children: ReactNode;
}

function MonthHeading({ month }: { month: Day }): ReactNode {
  const wording = useWording();
  const [year] = partsOf(month);
  const name = monthName(month, wording).replace(/^./, first =>
    first.toUpperCase(),
  );
  const thisYear = year === partsOf(useToday())[0];
  return (
    <Text heading={2} size="body">
      {thisYear ? name : wording.t('timeline.month', { month: name, year })}
    </Text>
  );
}

/**
 * One row's part of its month's card. The list mounts only the rows that show, so each draws a
 * card of its own that runs past its edges and is cut off where a neighbour carries on.
 */
export function MonthSlice({
  month,
  opensMonth,
  closesMonth,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {opensMonth && <MonthHeading month={month} />}
      <View
        style={[
          styles.cut,
          opensMonth && styles.first,
          closesMonth && styles.last,
        ]}
      >
        <Card
          style={[
            styles.card,
            opensMonth && styles.cardTop,
            closesMonth && styles.cardFoot,
          ]}
        />
        {!opensMonth && <View style={styles.divider} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Wider than the card, to leave its shadow at the sides.
  cut: {
    overflow: 'hidden',
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm + SPACE.md,
  },
  first: { paddingTop: SPACE.sm + SPACE.xs },
  last: { paddingBottom: SPACE.md + SPACE.xs },
  card: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    top: -SPACE.lg,
    bottom: -SPACE.lg,
  },
  cardTop: { top: SPACE.sm },
  cardFoot: { bottom: SPACE.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
