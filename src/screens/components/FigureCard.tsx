import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme, type Tone } from '@/theme';
import { Card } from './Card';
import { IconTile, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  figure?: string;
  note?: string;
  noteInk?: Tone;
  icon: Glyph;
  onPress?: () => void;
}

/** One figure with its label, made to be one of two `Columns`. */
export function FigureCard({
  label,
  figure,
  note,
  noteInk = 'caution',
  icon,
  onPress,
}: Props): ReactNode {
  const { stacked, column } = useTheme();
  const width = stacked ? column : (column - SPACE.sm) / 2;
  const card = (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text size="caption" ink="neutral">
          {label}
        </Text>
        <IconTile solid small of={icon} />
      </View>
      {!!figure && (
        <Text bold size="large" room={width - 2 * SPACE.md}>
          {figure}
        </Text>
      )}
      {!!note && (
        <Text size="caption" ink={noteInk}>
          {note}
        </Text>
      )}
    </Card>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.fills}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  fills: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACE.sm },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
