import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';

interface Props {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

/** A card of rows with a line between each two. With no rows it draws nothing. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    rows.length > 0 && (
      <Card style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: colors.shadow,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  rows: { paddingVertical: SPACE.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
