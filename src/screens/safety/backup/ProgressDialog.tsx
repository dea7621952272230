import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Modal, ModalTitle } from '../../components/overlay/Modal';
import { Text } from '../../components/Text';

export interface ProgressBar {
  /** From 0 to 1. */
  show(done: number): void;
}

interface Props {
  title: string;
  /** Takes the place of "100% done" where something is still awaited after that. */
  whenFull?: string;
  onCancel?: () => void;
  ref: Ref<ProgressBar>;
}

/** Only its button cancels: a stray tap beside it should not undo a long wait. */
export function ProgressDialog({
  title,
  whenFull,
  onCancel,
  ref,
}: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const [percent, setPercent] = useState(0);
  useImperativeHandle(
    ref,
    () => ({
      show: done => setPercent(Math.round(done * 100)),
    }),
    [],
  );

  return (
    <Modal title={title} role="dialog" onClose={() => {}} style={styles.dialog}>
      <Card style={styles.card}>
        <ModalTitle>{title}</ModalTitle>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text ink="neutral">
          {(percent === 100 && whenFull) ||
            t('backup.percent', { percent: format.count(percent) })}
        </Text>
        {onCancel && (
          <Button
            kind="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </Card>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, column }) => ({
  dialog: { width: Math.min(column, 420), marginVertical: 'auto' },
  card: { borderRadius: RADIUS.panel, gap: SPACE.md },
  track: {
    borderRadius: RADIUS.input,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  bar: { height: 8, backgroundColor: colors.ink.brand },
}));
