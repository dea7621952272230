import type { ReactNode } from 'react';
import { codeSchema } from '@/domain/safety/lock/codeForm';
import { useAppDispatch } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { checkCode } from '@/store/safety/lock/code';
import { CodeField } from '../backup/CodeField';
import { SaveButton } from '../../components/form/FormParts';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Text } from '../../components/Text';
import { ResetSheet } from '../recovery/ResetSheet';

interface Props {
  onClose: (code?: string) => void;
}

/** Closes with the recovery code once it has been found right. */
export function ForgotPinSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const form = useEntryForm({
    schema: codeSchema,
    initial: { code: '' },
    draft: null,
    save: ({ code }) => dispatch(checkCode(code)).then(() => code),
    onSaved: onClose,
  });
  const reset = {
    label: t('actions.reset'),
    onPress: () => present(close => <ResetSheet onClose={close} />),
  };

  return (
    <Sheet
      title={t('lock.forgot.title')}
      onClose={() => onClose()}
      footer={<SaveButton form={form} label={t('common.continue')} />}
    >
      <Text>{t('lock.forgot.text')}</Text>
      <CodeField form={form} />
      <Notice tone="neutral" text={t('lock.forgot.noCode')} actions={[reset]} />
    </Sheet>
  );
}
