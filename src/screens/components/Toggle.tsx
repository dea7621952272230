import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  /** A switch acts at once; a checkbox is part of a form. */
  kind: 'switch' | 'checkbox';
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_WIDTH = 48;

/** The whole row is the control, so its words can be tapped too. */
export function Toggle({
  kind,
  label,
  hint,
  value,
  onChange,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  const { cardRoom, stacked } = useTheme();
  const explanation = !!hint && (
    <Text size="caption" ink="neutral" style={styles.hint}>
      {hint}
    </Text>
  );
  return (
    <Touchable
      role={kind}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {kind === 'checkbox' && (
        <View style={[styles.box, value && styles.on]}>
          {value && <Icon of={Check} ink="onSolid" size={18} />}
        </View>
      )}
      <View style={styles.words}>
        <Text room={cardRoom - TRACK_WIDTH - SPACE.sm}>{label}</Text>
        {!stacked && explanation}
      </View>
      {kind === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
      {stacked && explanation}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: stacked ? 'wrap' : 'nowrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  hint: { width: '100%' },
  box: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    width: TRACK_WIDTH,
    padding: 3,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.border,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  thumbOn: { alignSelf: 'flex-end' },
  on: { backgroundColor: colors.ink.brand, borderColor: colors.ink.brand },
}));
