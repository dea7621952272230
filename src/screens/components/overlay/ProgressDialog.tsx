import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Modal, ModalTitle } from './Modal';

export interface ProgressState {
  percent: number;
  /** It is too late to cancel. */
  committed: boolean;
}

export type ShowProgress = (standing: ProgressState) => void;

interface Props {
  title: string;
  whenFull?: string;
  onCancel: () => void;
  ref: Ref<ShowProgress>;
}

export const NOT_BEGUN: ProgressState = { percent: 0, committed: false };

/** Only its button cancels: a stray tap beside it should not undo a long wait. */
export function ProgressDialog({
  title,
  whenFull,
  onCancel,
  ref,
}: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [{ percent, committed }, show] = useState(NOT_BEGUN);
  useImperativeHandle(ref, () => show, []);

  return (
    <Modal title={title} role="dialog" onClose={() => {}} style={styles.dialog}>
      <Card style={styles.card}>
        <ModalTitle>{title}</ModalTitle>
        <ProgressBar label={title} percent={percent} whenFull={whenFull} />
        <Button
          kind="secondary"
          label={t('common.cancel')}
          disabled={committed}
          onPress={onCancel}
        />
      </Card>
    </Modal>
  );
}

const useStyles = themedStyles(({ column }) => ({
  dialog: { width: Math.min(column, 420), marginVertical: 'auto' },
  card: { borderRadius: RADIUS.panel, gap: SPACE.md },
}));
