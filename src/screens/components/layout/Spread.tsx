import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '@/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * For what fills a wrapping line, and sends its neighbour below rather than have less than
 * `share` of it. It must not shrink: Yoga would then ignore the share, which CSS does not.
 */
export const atLeast = (share: `${number}%`): ViewStyle => ({
  flexGrow: 1,
  flexShrink: 0,
  flexBasis: share,
});

/** One thing at each end of a line. The second drops below when they do not fit. */
export function Spread({ children, style }: Props): ReactNode {
  return <View style={[styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
