import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  useWatch,
  type Control,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { monthly, type BudgetLine, type LineKind } from '@/domain/plan/budget';
import {
  lineValues,
  type PlanAnswers,
  type PlanValues,
} from '@/domain/plan/form';
import { lineName } from '@/domain/plan/words';
import { LIMITS } from '@/domain/records/limits';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { SIZE, SPACE, useTheme } from '@/theme';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { AmountField } from '../components/form/AmountField';
import { Spread } from '../components/layout/Spread';
import { useOverlay } from '../components/overlay/useOverlay';
import { usePicker } from '../components/overlay/usePicker';
import { Text } from '../components/Text';
import { LineSheet } from './LineSheet';
import { periodOptions } from './periodOptions';

type PlanControl = Control<PlanValues, unknown, PlanAnswers>;

interface PeriodProps {
  control: PlanControl;
  path: `${LineKind}.${number}`;
  name: string;
}

/** How often a line comes, and what that makes in a month. */
function PeriodLine({ control, path, name }: PeriodProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const pick = usePicker();
  const { field } = useController({ control, name: `${path}.period` });
  const typed = useWatch({ control, name: `${path}.amount` });
  const parsed = format.amounts.parse(typed);
  const chosen = field.value;
  const label = t(`schedule.every.${chosen}`);

  async function choose(): Promise<void> {
    const options = periodOptions(wording);
    field.onChange((await pick({ title: name, options, chosen })) ?? chosen);
  }

  return (
    <Spread style={styles.period}>
      <Button
        kind="link"
        icon={Repeat}
        label={label}
        name={`${name}: ${label}`}
        onPress={choose}
      />
      {chosen !== 'monthly' && parsed.ok && !!parsed.amount && (
        <Text size="caption" ink="neutral">
          {t('plan.aMonth', {
            amount: format.money(monthly(parsed.amount, chosen)),
          })}
        </Text>
      )}
    </Spread>
  );
}

interface Props {
  control: PlanControl;
  kind: LineKind;
  /** Opens the sheet for a new line, to go on with its draft. */
  addAtOnce?: boolean;
}

/** The incomes, or the essential costs. */
export function LineFields({ control, kind, addAtOnce }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { cardRoom } = useTheme();
  const { present } = useOverlay();
  const toast = useToast();
  const { fields, append, remove } = useFieldArray({ control, name: kind });

  async function add(): Promise<void> {
    if (fields.length >= LIMITS.planLines) {
      const limit = LIMITS.planLines;
      return toast(t(`plan.lines.${kind}.limit`, { limit }), 'error');
    }
    const line = await present<BudgetLine>(close => (
      <LineSheet kind={kind} onClose={close} />
    ));
    if (line) {
      append(lineValues(line, format), { shouldFocus: false });
    }
  }

  const openDraft = useEffectEvent(add);
  useEffect(() => {
    if (addAtOnce) {
      openDraft();
    }
  }, [addAtOnce]);

  return (
    <Card>
      <View style={styles.heading}>
        <Text heading={2} size="body">
          {t(`plan.lines.${kind}.title`)}
        </Text>
        <Text size="caption" ink="neutral">
          {t(`plan.lines.${kind}.hint`)}
        </Text>
      </View>
      {fields.map((line, index) => {
        const name = lineName(line, wording);
        return (
          <View key={line.id}>
            <AmountField
              control={control}
              name={`${kind}.${index}.amount`}
              label={name}
              room={cardRoom - SIZE.touch}
            >
              {(kind === 'cost' || fields.length > 1) && (
                <IconButton
                  icon={X}
                  label={t('plan.remove', { name })}
                  onPress={() => remove(index)}
                />
              )}
            </AmountField>
            <PeriodLine
              control={control}
              path={`${kind}.${index}`}
              name={name}
            />
          </View>
        );
      })}
      <Button
        kind="compact"
        icon={Plus}
        label={t(`plan.lines.${kind}.add`)}
        onPress={add}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  // The link's touch target is taller than its words, and may reach into the gap.
  period: { marginBottom: -SPACE.sm, paddingHorizontal: SPACE.xs },
});
