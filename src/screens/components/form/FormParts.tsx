import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';
import type { FormControls } from './useEntryForm';

export interface FormFrameProps {
  form: FormControls;
  title: string;
  saveLabel: string;
  children: ReactNode;
}

/** The save button, with the reason above it when a save has failed. */
export function SaveButton({
  form,
  label,
}: {
  form: FormControls;
  label: string;
}): ReactNode {
  return (
    <>
      <ErrorNotice text={form.failure} />
      <Button label={label} onPress={form.submit} />
    </>
  );
}

export function DraftNotice({ form }: { form: FormControls }): ReactNode {
  const { t } = useWording();
  return (
    form.discardDraft && (
      <Notice
        text={t('fields.draftKept')}
        actions={[{ label: t('common.discard'), onPress: form.discardDraft }]}
      />
    )
  );
}
