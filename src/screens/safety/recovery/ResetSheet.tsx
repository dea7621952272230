import { useEffect, useState, type ReactNode } from 'react';
import { RESET_WORD, resetSchema } from '@/domain/safety/resetForm';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { resetEverything } from '@/store/lifeCycle/start';
import { readCodes } from '@/store/safety/lock/code';
import { selectDevice, selectIsLocked } from '@/store/selectors';
import { ViewCodeRow } from '../backup/ViewCodeRow';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/useEntryForm';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';

/** Backups outlive a reset, but the phone's copy of their code does not. */
function CodeWarning(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { lastBackupAt } = useAppSelector(selectDevice);
  const locked = useAppSelector(selectIsLocked);
  // Without the device's row, a code in the keychain is the only sign of a backup.
  const hasRow = useAppSelector(
    state => state.records.device.records.length > 0,
  );
  const [hasCode, setHasCode] = useState<boolean>();
  useEffect(() => {
    dispatch(readCodes()).then(codes =>
      setHasCode(!!(codes.current ?? codes.ofLastBackup)),
    );
  }, [dispatch]);

  if (hasCode === undefined || (hasRow ? lastBackupAt === null : !hasCode)) {
    return null;
  }
  return hasCode && !locked ? (
    <>
      <Notice tone="caution" text={t('recovery.reset.writeCodeDown')} />
      <ViewCodeRow />
    </>
  ) : (
    <Notice tone="neutral" text={t('recovery.reset.backups')} />
  );
}

export function ResetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const form = useEntryForm({
    schema: resetSchema,
    initial: { word: '' },
    draft: null,
    save: () => dispatch(resetEverything()),
  });
  return (
    <Sheet
      title={t('actions.reset')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice text={form.failure} />
          <Button
            kind="danger"
            label={t('recovery.reset.confirm')}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text>{t('recovery.reset.text')}</Text>
      <CodeWarning />
      <TextField
        control={form.control}
        name="word"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('recovery.reset.field', { word: RESET_WORD })}
      />
    </Sheet>
  );
}
