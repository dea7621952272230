import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';

// The library's web build would pass this on to the DOM.
const KEEP_FIRST_TAP = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});

const DRAW_AHEAD = 100;

/** Fills its parent, and mounts only the rows that show. */
export function List<T>(props: LegendListProps<T>): ReactNode {
  const { width, height } = useTheme();
  return (
    <LegendList
      {...KEEP_FIRST_TAP}
      recycleItems
      drawDistance={DRAW_AHEAD}
      estimatedListSize={{ width, height }}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
