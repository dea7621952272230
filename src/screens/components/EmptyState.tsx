import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fern } from '@/images/Fern';
import { SPACE } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, text, children }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <Fern size={64} />
        <Text heading={2} size="large" center>
          {title}
        </Text>
        <Text ink="neutral" center>
          {text}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
});
