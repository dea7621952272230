import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<T>[];
  /** Nothing is chosen while this matches no option. */
  value: unknown;
  onChange: (value: T) => void;
}

/** Pill segments. They wrap when their words need the room. */
export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            accessibilityHint={label}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <Text
              center
              size="caption"
              bold={chosen}
              ink={chosen ? 'onSolid' : 'text'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint.neutral,
  },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: stacked ? SPACE.sm : SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: colors.ink.brand },
}));
