import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Button, IconButton, type ButtonAction } from './Button';
import { Spread } from './layout/Spread';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonAction;
  /** Leads to the whole list, as an arrow after the title. */
  more?: ButtonAction;
  /** Muted words in place of an action. */
  note?: string;
  /** Closer to its card, where several sections must share the first view. */
  tight?: boolean;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  more,
  note,
  tight,
  children,
}: Props): ReactNode {
  return (
    <View style={tight ? styles.tight : styles.section}>
      <Spread style={action && styles.withAction}>
        <Text heading={2} size="body">
          {title}
        </Text>
        {more && (
          <View style={styles.more}>
            <IconButton {...more} icon={ChevronRight} ink="brand" />
          </View>
        )}
        {action && <Button kind="link" {...action} />}
        {!!note && (
          <Text size="caption" ink="neutral">
            {note}
          </Text>
        )}
      </Spread>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  tight: { gap: SPACE.xs },
  more: { flexGrow: 1, alignItems: 'flex-start', marginHorizontal: -SPACE.sm },
  // The link's touch target is taller than its words, and may reach into the gaps.
  withAction: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm, zIndex: 1 },
});
