import { Fragment, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Platform } from 'react-native';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { suggestedTitle } from '@/domain/evidence/words';
import { EVIDENCE_TYPES } from '@/domain/records';
import { isDay } from '@/domain/time/days';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout/Columns';
import { TYPE_ICONS } from '../icons';

/** The width at which the type and the date fit side by side. */
const PAIR_ROOM = 320;

interface Props {
  control: Control<EvidenceDetails, unknown, EvidenceDetails>;
}

export function DetailFields({ control }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { cardRoom, scale } = useTheme();
  const [type, datedOn] = useWatch({ control, name: ['type', 'datedOn'] });
  // An iPhone's date picker opens inside its field, and needs the whole width.
  const paired = Platform.OS !== 'ios' && cardRoom / scale >= PAIR_ROOM;
  const Pair = paired ? Columns : Fragment;

  return (
    <>
      <Pair>
        <SelectField
          control={control}
          name="type"
          label={t('evidence.type')}
          options={EVIDENCE_TYPES.map(value => ({
            value,
            label: t(`terms.evidenceType.${value}`),
            icon: TYPE_ICONS[value],
          }))}
        />
        <DateField
          brief={paired}
          control={control}
          name="datedOn"
          label={t('evidence.datedOn')}
        />
      </Pair>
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
