import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TALLIED, type Tally } from '@/domain/safety/backup/tally';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';
import { Spread } from '../../components/layout/Spread';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  tone: Tone;
  tally: Tally;
}

export function TallyPanel({ title, tone, tally }: Props): ReactNode {
  const { t, format } = useWording();
  const backgroundColor = useTheme().colors.tint[tone];
  // Read as one, or a screen reader would go across the two panels line by line.
  return (
    <View accessible style={[styles.panel, { backgroundColor }]}>
      <Text bold size="caption" ink={tone} style={styles.title}>
        {title}
      </Text>
      {TALLIED.map(kind => (
        <Spread key={kind}>
          <Text>{t(`restore.tally.${kind}`)}</Text>
          <Text bold>{format.count(tally[kind])}</Text>
        </Spread>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  // The counts stay level when only the other panel's title wraps.
  title: { flexGrow: 1 },
});
