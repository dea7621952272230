import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE, themedStyles } from '@/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A centred column of readable width. */
export function Content({ children, style }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.content, style]}>{children}</View>;
}

const useStyles = themedStyles(({ column, gutter }) => ({
  content: {
    width: '100%',
    maxWidth: column + 2 * gutter,
    marginHorizontal: 'auto',
    paddingHorizontal: gutter,
    gap: SPACE.md,
  },
}));
