import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import {
  emsOf,
  RADIUS,
  SPACE,
  TEXT_SIZE,
  themedStyles,
  useTheme,
} from '@/theme';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const TRACK = 26;
const PADDING = 8;

/** The width that a toggle needs for the longer of its two words. */
export function useToggleWidth(): number {
  const { t } = useWording();
  const ems = Math.max(
    emsOf(t('terms.confirmed')),
    emsOf(t('terms.needsReview')),
  );
  const words = Math.ceil(ems * TEXT_SIZE.caption * useTheme().scale);
  return words + TRACK + 2 * (PADDING + SPACE.xs);
}

interface Props {
  /** The label of its field. */
  field: string;
  flagged: boolean;
  /** An empty field has nothing to confirm, so its toggle is grey until it is flagged. */
  empty: boolean;
  onPress: () => void;
}

export function ReviewToggle({
  field,
  flagged,
  empty,
  onPress,
}: Props): ReactNode {
  const { t } = useWording();
  const { ink, tint, border } = useTheme().colors;
  const styles = useStyles();
  const quiet = empty && !flagged;
  const tone = flagged ? 'caution' : 'good';
  const state = t(flagged ? 'terms.needsReview' : 'terms.confirmed');
  return (
    // Not a switch: a screen reader would say "Needs review, off".
    <Touchable
      repeats
      aria-label={`${field}: ${state}`}
      accessibilityHint={t('debtForm.toggleHint')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, !quiet && { backgroundColor: tint[tone] }]}>
        <Text size="caption" bold={!quiet} ink={quiet ? 'neutral' : tone}>
          {state}
        </Text>
        <View
          style={[
            styles.track,
            { backgroundColor: quiet ? border : ink[tone] },
          ]}
        >
          <View style={[styles.thumb, !flagged && styles.thumbOn]} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    padding: PADDING,
    borderRadius: RADIUS.pill,
  },
  track: { width: TRACK, padding: 2, borderRadius: RADIUS.card },
  thumb: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  thumbOn: { alignSelf: 'flex-end' },
}));
