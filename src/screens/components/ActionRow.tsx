import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '@/theme';
import { Button, type ButtonAction } from './Button';
import { atLeast } from './layout/Spread';
import { isWide, Row } from './Row';

interface Props extends ComponentProps<typeof Row> {
  action: ButtonAction & { hint?: string };
  /** A quieter second choice, such as "Dismiss". */
  otherwise?: ButtonAction;
}

/** A row that ends in its next step. The button drops below when the words need the room. */
export function ActionRow({ action, otherwise, ...row }: Props): ReactNode {
  const { stacked } = useTheme();
  const alone = stacked || !!otherwise || isWide(row.lead);
  return (
    <View style={styles.line}>
      <View style={atLeast(alone ? '100%' : '50%')}>
        <Row tight {...row} />
      </View>
      {otherwise && (
        <View style={styles.otherwise}>
          <Button kind="link" {...otherwise} />
        </View>
      )}
      <Button kind="outline" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.xs,
  },
  otherwise: { marginRight: SPACE.sm },
});
