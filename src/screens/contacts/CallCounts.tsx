import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  callFacts,
  countCalls,
  type CallCounts as Counts,
} from '@/domain/contacts/calls';
import type { Contact } from '@/domain/records';
import { useBriefWording } from '@/hooks/useBriefWording';
import { SPACE } from '@/theme';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';

/** Null until there are two calls: one call's row says it all. */
export function useCallCounts(contacts: readonly Contact[]): Counts | null {
  const counts = useMemo(() => countCalls(contacts), [contacts]);
  return counts && counts.total > 1 ? counts : null;
}

export function CallCounts({ counts }: { counts: Counts }): ReactNode {
  return (
    <View style={styles.counts}>
      {callFacts(counts, useBriefWording()).map(([label, value]) => (
        <View accessible key={label}>
          <Spread>
            <Text size="caption" ink="neutral">
              {label}
            </Text>
            <Text size="caption">{value}</Text>
          </Spread>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACE.xs, paddingVertical: SPACE.sm },
});
