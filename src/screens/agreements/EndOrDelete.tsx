import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  isReplaced,
  stageOf,
  type AgreementSubject,
} from '@/domain/agreements/agreement';
import type { Agreement } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import {
  deleteAgreement,
  setAgreementEnded,
} from '@/store/agreements/agreements';
import { Button } from '../components/Button';
import type { FormControls } from '../components/form/useEntryForm';
import { ErrorNotice } from '../components/Notice';
import { useDialog } from '../components/overlay/useDialog';

interface Props {
  form: FormControls;
  agreement: Agreement;
  subject: AgreementSubject;
  onDone: () => void;
}

export function EndOrDelete({
  form,
  agreement,
  subject,
  onDone,
}: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const { attempt, failure } = useInlineAttempt();
  const stage = stageOf(agreement, subject.debt);

  async function setEnded(ended: boolean): Promise<void> {
    const sure =
      stage !== 'inForce' ||
      (await dialog.confirm({
        title: t('agreement.askEnd'),
        text: t('agreement.endMeaning'),
        yes: t('agreement.end.inForce'),
      }));
    if (sure && (!form.hasUnsavedChanges() || (await form.mayLeave()))) {
      await dispatch(setAgreementEnded(agreement, ended));
      form.end();
      onDone();
    }
  }

  const askToDelete = (): Promise<void> =>
    form.confirmDelete(
      {
        title: t('agreement.askDelete'),
        text: `${t('agreement.deleteMeaning')} ${t('ledger.final')}`,
      },
      () => dispatch(deleteAgreement(agreement)),
      () => {
        toast(t('agreement.deleted'));
        onDone();
      },
    );

  return (
    <>
      <ErrorNotice text={failure} />
      {stage !== 'paid' &&
        stage !== 'earlier' &&
        !isReplaced(agreement, subject) && (
          <Button
            kind="secondary"
            label={t(`agreement.end.${stage}`)}
            onPress={() => attempt(() => setEnded(stage !== 'ended'))}
          />
        )}
      <Button
        kind="danger"
        icon={Trash}
        label={t('agreement.delete')}
        onPress={askToDelete}
      />
    </>
  );
}
