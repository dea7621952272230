import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  BLANK_EVIDENCE,
  evidenceSchema,
  type EvidenceDetails,
} from '@/domain/evidence/form';
import { EVIDENCE_TYPES, type Evidence } from '@/domain/records';
import { useAppDispatch, useDebt } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { Refusal } from '@/store/refusal';
import {
  addEvidence,
  deleteEvidence,
  editEvidence,
} from '@/store/evidence/evidence';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ChoiceField } from '../components/form/ChoiceField';
import { FormScreen } from '../components/form/FormScreen';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { PhotoCard } from './PhotoCard';
import { usePhotoField } from './usePhotoField';

interface Props {
  debtId: string;
  evidence?: Evidence;
  files: string[];
  suggested?: Pick<Evidence, 'type' | 'title'>;
}

export function EvidenceForm({
  debtId,
  evidence,
  files,
  suggested,
}: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const debt = useDebt(debtId);
  const { type, title, body } = evidence ?? {
    ...BLANK_EVIDENCE,
    ...suggested,
  };

  function leaveWith(message: string): void {
    toast(message);
    // The user may have gone back while a large photo was being copied.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const form = useEntryForm({
    schema: evidenceSchema,
    initial: { type, title, body, files },
    draft: {
      form: 'evidence',
      debtId,
      entryId: evidence?.id,
      alsoKeep: suggested && ['type', 'title'],
    },
    save,
    onSaved: () => leaveWith(t('evidence.saved')),
  });
  const { control } = form;
  const photo = usePhotoField(form);

  async function save(
    details: EvidenceDetails,
    changed: Partial<EvidenceDetails>,
  ): Promise<void> {
    if (photo.busy) {
      throw new Refusal(() => t('evidence.photo.onItsWay'));
    }
    await dispatch(
      evidence ? editEvidence(evidence, changed) : addEvidence(debtId, details),
    );
  }

  function askToDelete(stored: Evidence): Promise<void> {
    return form.confirmDelete(
      {
        title: t('evidence.delete.title'),
        text: t('evidence.delete.text', { title }),
      },
      () => dispatch(deleteEvidence(stored)),
      () => leaveWith(t('evidence.delete.done')),
    );
  }

  return (
    <FormScreen
      form={form}
      title={evidence ? t('evidence.edit') : t('actions.addEvidence')}
      subtitle={debt?.creditor}
      saveLabel={t('evidence.save')}
    >
      <Card>
        <ChoiceField
          control={control}
          name="type"
          label={t('evidence.type')}
          options={EVIDENCE_TYPES.map(value => ({
            value,
            label: t(`terms.evidenceType.${value}`),
          }))}
        />
        <TextField control={control} name="title" label={t('evidence.title')} />
        <TextField
          multiline
          control={control}
          name="body"
          label={t('evidence.text')}
          hint={t('evidence.textHint')}
        />
      </Card>
      <PhotoCard
        field={photo}
        onView={path =>
          navigation.navigate('Photo', {
            path,
            title: form.getValues('title').trim(),
          })
        }
      />
      {evidence && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('evidence.delete.action')}
          onPress={() => askToDelete(evidence)}
        />
      )}
    </FormScreen>
  );
}
