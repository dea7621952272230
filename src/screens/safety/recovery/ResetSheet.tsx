import type { ReactNode } from 'react';
import { RESET_WORD, resetSchema } from '@/domain/safety/resetForm';
import { useAppDispatch } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { resetEverything } from '@/store/lifeCycle/start';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/useEntryForm';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';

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
      <Notice tone="caution" text={t('recovery.reset.backups')} />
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
