import { Fragment, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { AgreementDetails } from '@/domain/agreements/agreement';
import {
  agreementFields,
  type AgreementValues,
} from '@/domain/agreements/form';
import { FREQUENCIES } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { LIMITS } from '@/domain/records/limits';
import { countOf, totalOf } from '@/domain/schedule/schedules';
import { AmountField } from '../components/form/AmountField';
import { CheckField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { SelectField } from '../components/form/SelectField';
import { TextField } from '../components/form/TextField';
import { useTyped } from '../components/form/useTyped';
import { Columns } from '../components/layout/Columns';

export type AgreementControl = Control<
  AgreementValues,
  unknown,
  AgreementDetails
>;

/** In a narrower field the longest label would wrap. */
const LABEL_WIDTH = 160;

export function TermFields({
  control,
}: {
  control: AgreementControl;
}): ReactNode {
  const { t, format } = useWording();
  const { column, scale } = useTheme();
  const typed = useTyped(control, agreementFields);
  const once = typed.frequency === 'once';
  // Whichever of the number and the total is blank shows what the other makes it.
  const implied = (figure: number | null, write: (value: number) => string) =>
    typed.amount > 0 && figure && figure <= LIMITS.amount
      ? write(figure)
      : t('agreement.optional');
  const half = (column - SPACE.sm) / 2;
  const sideBySide = half >= LABEL_WIDTH * scale;
  const Pair = sideBySide ? Columns : Fragment;
  // Terms that contradict each other are pointed out at the total.
  const field = (name: 'amount' | 'frequency' | 'firstDate' | 'count') =>
    ({
      control,
      name,
      affects: 'total',
      label: t(`agreement.field.${name}`),
    }) as const;

  return (
    <>
      <Pair>
        <AmountField {...field('amount')} room={sideBySide ? half : column} />
        <SelectField
          {...field('frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`schedule.every.${value}`),
          }))}
        />
      </Pair>
      <Pair>
        <DateField {...field('firstDate')} brief={sideBySide} />
        {!once && (
          <TextField
            {...field('count')}
            inputMode="numeric"
            placeholder={implied(countOf(typed), format.count)}
          />
        )}
      </Pair>
      {!once && (
        <AmountField
          control={control}
          name="total"
          affects="count"
          placeholder={implied(totalOf(typed), format.money)}
          label={t('agreement.field.total')}
        />
      )}
      <CheckField
        control={control}
        name="settles"
        affects="total"
        label={t(`agreement.field.${once ? 'settlesOnce' : 'settles'}`)}
      />
    </>
  );
}
