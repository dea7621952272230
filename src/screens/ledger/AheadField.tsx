import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { MovementValues } from '@/domain/ledger/form';
import type { MovementDetails } from '@/domain/ledger/movement';
import { NO_LATER_DATE, type Ahead } from '@/domain/schedule/ahead';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { PickField } from '../components/form/PickField';
import { usePicker } from '../components/overlay/usePicker';

interface Props {
  control: Control<MovementValues, unknown, MovementDetails>;
  ahead: Ahead;
}

/** Says which later dates a payment counts toward, and lets the user change that. */
export function AheadField({ control, ahead }: Props): ReactNode {
  const { t, format } = useWording();
  const { field } = useController({ control, name: 'countsUntil' });
  const pick = usePicker();
  const today = useToday();
  const title = t('schedule.ahead.label');
  const options = [
    { value: NO_LATER_DATE, label: t('schedule.ahead.none') },
    ...ahead.dates.map((value, at) => ({
      value,
      label: t(`schedule.ahead.${at === 0 ? 'next' : 'several'}`, {
        number: format.count(at + 1),
        date: format.shortDay(value, today),
      }),
    })),
  ];
  const current = options[ahead.chosen];

  async function choose(): Promise<void> {
    const day = await pick({ title, options, chosen: current.value });
    if (day && day !== current.value) {
      field.onChange(day);
    }
  }

  return <PickField label={title} text={current.label} onPress={choose} />;
}
