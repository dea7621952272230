import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '@/theme';

/** Equal columns, which stack when the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  columns: { flexDirection: stacked ? 'column' : 'row', gap: SPACE.sm },
  column: stacked ? {} : { flex: 1 },
}));
