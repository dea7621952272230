import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { codeOf } from '@/domain/evidence/words';
import type { Evidence } from '@/domain/records';
import { useAppDispatch, useDebt } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { deleteEvidence } from '@/store/evidence/evidence';
import { moveEvidence } from '@/store/moves';
import { useTheme } from '@/theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MoveButton } from '../components/debt/MoveButton';
import { FormScreen } from '../components/form/FormScreen';
import { DetailFields } from './form/DetailFields';
import { PageFields } from './form/PageFields';
import { useEvidenceForm, type EvidenceOptions } from './form/useEvidenceForm';
import { ShareFiles } from './ShareFiles';

export function EvidenceForm(options: EvidenceOptions): ReactNode {
  const { debtId, evidence } = options;
  const { t } = useWording();
  const { cardRoom } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const debt = useDebt(debtId);

  function leave(): void {
    // The user may have gone back during a slow save.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function leaveWith(message: string): void {
    toast(message);
    leave();
  }

  const { form, pages } = useEvidenceForm(options, () =>
    leaveWith(t('evidence.saved')),
  );

  function askToDelete(stored: Evidence): Promise<void> {
    return form.confirmDelete(
      {
        title: t('evidence.delete.title'),
        text: t('evidence.delete.text', { title: stored.title }),
      },
      () => dispatch(deleteEvidence(stored)),
      () => leaveWith(t('evidence.delete.done')),
    );
  }

  return (
    <FormScreen
      form={form}
      title={
        evidence
          ? t('evidence.numbered', { code: codeOf(evidence) })
          : t('actions.addEvidence')
      }
      subtitle={debt?.creditor}
      saveLabel={t('evidence.save')}
    >
      <Card>
        <PageFields pages={pages} room={cardRoom} />
      </Card>
      <Card>
        <DetailFields control={form.control} />
      </Card>
      {evidence && (
        <>
          {pages.names.length > 0 && (
            <ShareFiles
              kind="secondary"
              items={() => [{ evidence, files: pages.names }]}
            />
          )}
          <MoveButton
            from={debtId}
            form={form}
            moveTo={({ id, lastEvidenceNumber }) => ({
              effects: [
                t('move.evidence', {
                  code: codeOf({ ...evidence, number: lastEvidenceNumber + 1 }),
                }),
              ],
              thunk: moveEvidence(evidence, id),
            })}
            onMoved={leave}
          />
          <Button
            kind="danger"
            icon={Trash}
            label={t('evidence.delete.action')}
            onPress={() => askToDelete(evidence)}
          />
        </>
      )}
    </FormScreen>
  );
}
