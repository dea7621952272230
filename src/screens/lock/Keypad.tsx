import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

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

const ROWS = ['123', '456', '789'];

export function Keypad({
  onDigit,
  onErase,
  shortcut,
  disabled,
}: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.filled]}
    >
      <Text size="title">{digit}</Text>
    </Touchable>
  );
  const iconKey = ({ label, icon, onPress }: IconKey): ReactNode => (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <Icon of={icon} size={30} />
    </Touchable>
  );

  return (
    <View style={styles.keys}>
      {ROWS.map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {shortcut ? iconKey(shortcut) : <View style={styles.key} />}
        {digitKey('0')}
        {iconKey({ label: t('lock.erase'), icon: Delete, onPress: onErase })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, height, scale }) => {
  const size = Math.max(height < 700 ? 56 : 72, 36 * Math.min(scale, 2));
  return {
    keys: { gap: height < 700 ? SPACE.sm : SPACE.md },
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
