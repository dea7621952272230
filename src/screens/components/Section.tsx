import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Button, IconButton, type ButtonAction } from './Button';
import type { Glyph } from './Icon';
import { Spread } from './layout/Spread';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonAction;
  /** A second action, shown as its icon alone. */
  shortcut?: ButtonAction & { icon: Glyph };
  /** Muted words in place of an action. */
  note?: string;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  shortcut,
  note,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Spread style={action && styles.withAction}>
        <Text heading={2} size="body">
          {title}
        </Text>
        {action && (
          <View style={styles.actions}>
            <Button kind="link" {...action} />
            {shortcut && <IconButton ink="brand" {...shortcut} />}
          </View>
        )}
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  // The link's touch target is taller than its words, and may reach into the gaps.
  withAction: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
