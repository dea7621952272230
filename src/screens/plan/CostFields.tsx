import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  costValues,
  type PlanAnswers,
  type PlanValues,
} from '@/domain/plan/form';
import { LIMITS } from '@/domain/records/limits';
import type { Cost } from '@/domain/plan/budget';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { SIZE, SPACE, useTheme } from '@/theme';
import { Button, IconButton } from '../components/Button';
import { AmountField } from '../components/form/AmountField';
import { useOverlay } from '../components/overlay/useOverlay';
import { Text } from '../components/Text';
import { CostSheet } from './CostSheet';

export interface PlanFieldsProps {
  control: Control<PlanValues, unknown, PlanAnswers>;
}

interface Props extends PlanFieldsProps {
  /** Opens the sheet for a new cost, to go on with its draft. */
  addAtOnce?: boolean;
}

export function CostFields({ control, addAtOnce }: Props): ReactNode {
  const { t, format } = useWording();
  const { cardRoom } = useTheme();
  const { present } = useOverlay();
  const toast = useToast();
  const { fields, append, remove } = useFieldArray({ control, name: 'costs' });

  async function add(): Promise<void> {
    if (fields.length >= LIMITS.planCosts) {
      return toast(t('plan.cost.limit', { limit: LIMITS.planCosts }), 'error');
    }
    const cost = await present<Cost>(close => <CostSheet onClose={close} />);
    if (cost) {
      append(costValues(cost, format), { shouldFocus: false });
    }
  }

  const openDraft = useEffectEvent(add);
  useEffect(() => {
    if (addAtOnce) {
      openDraft();
    }
  }, [addAtOnce]);

  return (
    <>
      <View style={styles.heading}>
        <Text heading={2} size="body">
          {t('plan.costs')}
        </Text>
        <Text size="caption" ink="neutral">
          {t('plan.costsHint')}
        </Text>
      </View>
      {fields.map(({ id, label }, index) => (
        <AmountField
          key={id}
          control={control}
          name={`costs.${index}.amount`}
          label={label}
          room={cardRoom - SIZE.touch}
        >
          <IconButton
            icon={X}
            label={t('plan.cost.remove', { name: label })}
            onPress={() => remove(index)}
          />
        </AmountField>
      ))}
      <View style={styles.add}>
        <Button
          kind="link"
          icon={Plus}
          label={t('plan.cost.add')}
          onPress={add}
        />
      </View>
    </>
  );
}

// Touch targets are larger than what they draw, and may reach into the card's padding.
const styles = StyleSheet.create({
  heading: { marginTop: SPACE.xs, gap: 2 },
  add: { marginVertical: -SPACE.xs },
});
