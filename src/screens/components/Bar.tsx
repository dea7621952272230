import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumOf } from '@/domain/money/sum';
import { useTheme } from '@/theme';

interface Props {
  parts: readonly { amount: number; color: string }[];
  /** What the full width stands for, unless the parts come to more. */
  whole: number;
}

const HEIGHT = 10;

/** Parts of a whole, side by side. The words beside it must say the same. */
export function Bar({ parts, whole }: Props): ReactNode {
  const { colors } = useTheme();
  const sum = sumOf(parts);
  const most = Math.max(sum, whole, 1);
  const all = [...parts, { amount: most - sum, color: colors.divider }];
  return (
    <View aria-hidden style={styles.bar}>
      {all.map(
        ({ amount, color: backgroundColor }, at) =>
          amount > 0 && (
            <View
              key={at}
              style={[
                styles.part,
                { flexGrow: (100 * amount) / most, backgroundColor },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: HEIGHT,
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
  },
  part: { flexBasis: 2 },
});
