import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';
import { Text } from '../../components/Text';

interface Props {
  code: string;
  about: string;
}

/** A code under what it is for. No group breaks, and a screen reader spells each one. */
export function CodeDisplay({ code, about }: Props): ReactNode {
  const { stacked, column } = useTheme();
  const styles = useStyles();
  const lines = code.match(stacked ? /.{1,10}/g : /.{1,15}/g) ?? [];
  return (
    <>
      <Text>{about}</Text>
      <View role="list" style={styles.panel}>
        {lines.map((line, index) => (
          <Text
            key={index}
            role="listitem"
            aria-label={[...line].join(' ')}
            bold
            center
            size={stacked ? 'body' : 'title'}
            ink="brand"
            room={column - 2 * SPACE.xs}
          >
            {line}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.brand,
  },
}));
