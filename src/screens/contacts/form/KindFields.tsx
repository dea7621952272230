import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { CHANNELS, DIRECTIONS } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { CheckField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { Columns } from '../../components/layout/Columns';
import { Segments } from '../../components/Segments';
import { CHANNEL_ICONS } from '../looks';
import { useHas, type ContactControl } from './control';

/** The width at which the channel and the time fit side by side. */
const PAIR_ROOM = 330;

/** Who contacted whom, how and when. The rest of the form follows from these. */
export function KindFields({
  control,
}: {
  control: ContactControl;
}): ReactNode {
  const { t } = useWording();
  const { column, scale } = useTheme();
  const direction = useController({ control, name: 'direction' }).field;
  const canBeMissed = useHas(control, 'missed');
  // An iPhone's date picker opens inside its field, and needs the whole width.
  const paired = Platform.OS !== 'ios' && column / scale >= PAIR_ROOM;
  const Pair = paired ? Columns : Fragment;

  return (
    <>
      <Segments
        label={t('contact.direction.label')}
        room={column}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`contact.direction.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <Pair>
        <SelectField
          control={control}
          name="channel"
          label={t('contact.channel')}
          options={CHANNELS.map(value => ({
            value,
            label: t(`terms.channel.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
        />
        <DateField
          withTime
          past
          brief={paired}
          control={control}
          name="at"
          affects="checkOn"
          label={t('contact.at')}
        />
      </Pair>
      {canBeMissed && (
        <CheckField
          control={control}
          name="missed"
          label={t('contact.missed')}
        />
      )}
    </>
  );
}
