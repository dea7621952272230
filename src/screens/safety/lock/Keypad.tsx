import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles, useTheme } from '@/theme';
import { Icon, type Glyph } from '../../components/Icon';
import { TALL } from '../../components/layout/PlainScreen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export interface IconKey {
  label: string;
  icon: Glyph;
  onPress: () => void;
}

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** Takes the corner beside 0, and works while the digits are disabled. */
  shortcut?: IconKey | null;
  disabled?: boolean;
}

/** The width that six keys need. */
const WIDE = 520;

export function Keypad({
  onDigit,
  onErase,
  shortcut,
  disabled,
}: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { cramped, stacked, column } = useTheme();

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      repeats
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.filled]}
    >
      <Text size="title">{digit}</Text>
    </Touchable>
  );
  const iconKey = ({ label, icon, onPress }: IconKey): ReactNode => (
    <Touchable
      repeats
      key={label}
      aria-label={label}
      onPress={onPress}
      style={styles.key}
    >
      <Icon of={icon} size={30} />
    </Touchable>
  );

  const keys = [
    ...[...'123456789'].map(digitKey),
    shortcut ? iconKey(shortcut) : <View key="gap" style={styles.key} />,
    digitKey('0'),
    iconKey({ label: t('lock.erase'), icon: Delete, onPress: onErase }),
  ];
  // A phone on its side has no height for four rows.
  const perRow = cramped && !stacked && column >= WIDE ? 6 : 3;

  return (
    <View style={styles.keys}>
      {Array.from({ length: keys.length / perRow }, (_, row) => (
        <View key={row} style={styles.row}>
          {keys.slice(row * perRow, (row + 1) * perRow)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, safeHeight, scale }) => {
  const tall = safeHeight >= TALL;
  const size = Math.max(tall ? 72 : 56, 36 * Math.min(scale, 2));
  return {
    keys: { gap: tall ? SPACE.md : SPACE.sm },
    row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.lg },
    key: {
      width: size,
      minHeight: size,
      borderRadius: size / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    filled: { backgroundColor: colors.tint.neutral },
  };
});
