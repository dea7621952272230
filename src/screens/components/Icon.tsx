import type Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, useTheme, type Tone } from '@/theme';

/** One icon, imported as `lucide-react-native/icons/<name>`. */
export type Glyph = typeof Check;

interface IconProps {
  of: Glyph;
  ink?: Tone | 'onSolid';
  size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(
  ({ of: Drawing, ink = 'brand', size = 20 }: IconProps): ReactNode => {
    const { colors } = useTheme();
    const color = ink === 'onSolid' ? colors.onSolid : colors.ink[ink];
    return (
      <Drawing aria-hidden color={color} size={size} style={styles.icon} />
    );
  },
);

interface TileProps {
  of: Glyph;
  tone?: Tone;
  solid?: boolean;
  small?: boolean;
}

export function IconTile({
  of,
  tone = 'brand',
  solid,
  small,
}: TileProps): ReactNode {
  const { ink, tint } = useTheme().colors;
  const backgroundColor = solid ? ink[tone] : tint[tone];
  return (
    <View style={[styles.tile, small && styles.small, { backgroundColor }]}>
      <Icon of={of} ink={solid ? 'onSolid' : tone} size={small ? 16 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 28, height: 28, borderRadius: 8 },
});
