import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  collectorsOf,
  collectorText,
  replacesCollector,
} from '@/domain/contacts/collectors';
import type { Debt } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { DateField } from '../../components/form/DateField';
import { Toggle } from '../../components/Toggle';
import type { DebtControl } from './ReviewedField';

interface Props {
  control: DebtControl;
  debt: Debt;
}

/** Once the collector or the reference is typed over: whether the debt changed hands, and when. */
export function CollectorChange({ control, debt }: Props): ReactNode {
  const { t } = useWording();
  const today = useToday();
  const { field } = useController({ control, name: 'changedOn' });
  const [collector, reference] = useWatch({
    control,
    name: ['collector', 'reference'],
  });
  const [present] = collectorsOf(debt, []);
  return (
    replacesCollector(debt, { collector, reference }) && (
      <>
        <Toggle
          kind="checkbox"
          label={t('collector.keep')}
          hint={t('collector.keepHint', { collector: collectorText(present) })}
          value={field.value !== null}
          onChange={keep => field.onChange(keep ? today : null)}
        />
        {field.value !== null && (
          <DateField
            past
            control={control}
            name="changedOn"
            label={t('collector.changedOn')}
          />
        )}
      </>
    )
  );
}
