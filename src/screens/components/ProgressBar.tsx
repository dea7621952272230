import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { RADIUS, themedStyles } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  percent: number;
  /** Takes the place of "100% done" where something is still awaited after that. */
  whenFull?: string;
}

export function ProgressBar({ label, percent, whenFull }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text ink="neutral">
        {(percent === 100 && whenFull) ||
          t('progress.percent', { percent: format.count(percent) })}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    borderRadius: RADIUS.input,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  bar: { height: 8, backgroundColor: colors.ink.brand },
}));
