import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { DebtAnswers, DebtValues } from '@/domain/debts/form';
import { REVIEW_FIELDS, type ReviewField } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { PickField } from '../../components/form/PickField';
import { ReviewToggle, useToggleWidth } from './ReviewToggle';

export type DebtControl = Control<DebtValues, unknown, DebtAnswers>;

/** With less room than this for the value, the toggle moves below its field. */
const VALUE_ROOM = { amount: 115, date: 140 };

interface Props {
  control: DebtControl;
  name: ReviewField;
  hint?: string;
  affects?: ReviewField;
  /** For a value that is set elsewhere: how it reads, and the way there. */
  setElsewhere?: { text: string; onPress: () => void };
}

function FieldToggle({ control, name, setElsewhere }: Props): ReactNode {
  const { t } = useWording();
  const { field } = useController({ control, name: 'reviewFlags' });
  const value = useWatch({ control, name });
  const flagged = field.value.includes(name);
  return (
    <ReviewToggle
      field={t(`terms.field.${name}`)}
      flagged={flagged}
      empty={value === '' && !setElsewhere}
      onPress={() =>
        field.onChange(
          REVIEW_FIELDS.filter(other =>
            other === name ? !flagged : field.value.includes(other),
          ),
        )
      }
    />
  );
}

/** An amount or a date, with its "Confirmed / Needs review" toggle. */
export function ReviewedField({ setElsewhere, ...props }: Props): ReactNode {
  const { t } = useWording();
  const { cardRoom, scale } = useTheme();
  const toggleWidth = useToggleWidth();
  const { name, hint } = props;
  const toggle = <FieldToggle {...props} setElsewhere={setElsewhere} />;
  const kind =
    name === 'dueDate' || name === 'receivedDate' ? 'date' : 'amount';
  const inside = cardRoom - toggleWidth >= VALUE_ROOM[kind] * scale;
  const taken = inside ? toggleWidth : 0;
  const box = { label: t(`terms.field.${name}`), children: inside && toggle };

  return (
    <View>
      {setElsewhere ? (
        <PickField {...box} {...setElsewhere} hint={hint} />
      ) : kind === 'date' ? (
        <DateField {...props} {...box} optional brief childrenWidth={taken} />
      ) : (
        <AmountField {...props} {...box} room={cardRoom - taken} />
      )}
      {!inside && toggle}
    </View>
  );
}
