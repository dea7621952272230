import { useState, type ReactNode } from 'react';
import { codeSchema } from '@/domain/safety/lock/codeForm';
import { CODE_LENGTH, codeFrom } from '@/domain/safety/lock/recoveryCode';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { Refusal } from '@/store/refusal';
import { SaveButton } from '../../components/form/FormParts';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { useDialog } from '../../components/overlay/useDialog';
import { CodeDisplay } from './CodeDisplay';
import { CodeField } from './CodeField';

interface Props {
  /** What the new code means for an earlier one, if there was one. */
  note?: string;
  save: (code: string) => Promise<void>;
  onClose: (code?: string) => void;
}

/** Shows a new recovery code, and saves it once it has been typed back. */
export function NewCodeSheet({ note, save, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { shell } = useServices();
  const dialog = useDialog();
  const [code] = useState(() => codeFrom(shell.secureRandomBytes(CODE_LENGTH)));
  const form = useEntryForm({
    schema: codeSchema,
    initial: { code: '' },
    draft: null,
    async save(typed) {
      if (typed.code !== code) {
        throw new Refusal(() => t('backup.code.differs'));
      }
      await save(code);
    },
    onSaved: () => onClose(code),
  });

  // Even with nothing typed, the code may be on paper already.
  const mayDrop = (): Promise<boolean> =>
    dialog.confirm({
      title: t('backup.code.drop.title'),
      text: t('backup.code.drop.text'),
      yes: t('common.discard'),
      no: t('backup.code.drop.stay'),
      destructive: true,
    });

  return (
    <Sheet
      title={t('backup.code.newTitle')}
      onClose={async () => (await mayDrop()) && onClose()}
      footer={<SaveButton form={form} label={t('common.continue')} />}
    >
      <CodeDisplay code={code} about={t('backup.code.why')} />
      <CodeField form={form} hint={t('backup.code.typeBack')} />
      {!!note && <Notice tone="neutral" text={note} />}
    </Sheet>
  );
}
