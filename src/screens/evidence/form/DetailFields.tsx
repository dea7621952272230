import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { suggestedTitle } from '@/domain/evidence/words';
import { EVIDENCE_TYPES } from '@/domain/records';
import { isDay } from '@/domain/time/days';
import { useWording } from '@/hooks/useWording';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';

interface Props {
  control: Control<EvidenceDetails, unknown, EvidenceDetails>;
}

export function DetailFields({ control }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [type, datedOn] = useWatch({ control, name: ['type', 'datedOn'] });

  return (
    <>
      <ChoiceField
        flowing
        control={control}
        name="type"
        label={t('evidence.type')}
        options={EVIDENCE_TYPES.map(value => ({
          value,
          label: t(`terms.evidenceType.${value}`),
        }))}
      />
      <DateField
        control={control}
        name="datedOn"
        label={t('evidence.datedOn')}
      />
      <TextField
        control={control}
        name="title"
        label={t('evidence.title')}
        placeholder={
          isDay(datedOn) ? suggestedTitle({ type, datedOn }, wording) : ''
        }
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('evidence.text')}
        placeholder={t('evidence.textHint')}
      />
    </>
  );
}
