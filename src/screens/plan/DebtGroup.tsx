import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { PlanGroup, PlanItem } from '@/domain/plan/plan';
import { describeItem } from '@/domain/plan/words';
import { useWording } from '@/hooks/useWording';
import { RowCard } from '../components/Card';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

/** The rest are a tap away, so that a keystroke never redraws more than these. */
const ROWS_SHOWN = 10;

interface Props {
  group: PlanGroup;
  items: PlanItem[];
}

export function DebtGroup({ group, items }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const pick = usePicker();

  const toRow = (item: PlanItem) => {
    const { figure, details, needs } = describeItem[group](item, wording);
    const { id, creditor } = item.debt;
    const focus =
      needs ?? (group === 'leftOut' ? 'confirmedBalance' : 'desiredMinPayment');
    return {
      words: { value: id, label: creditor, detail: details.join('\n'), figure },
      needs,
      edit: () => navigation.navigate('DebtForm', { debtId: id, focus }),
    };
  };

  async function seeAll(): Promise<void> {
    const rows = items.map(toRow);
    const chosen = await pick({
      title: t(`plan.group.${group}`),
      options: rows.map(({ words }) => words),
    });
    rows.find(({ words }) => words.value === chosen)?.edit();
  }

  const more = {
    label: t('common.seeAll', { total: format.count(items.length) }),
    onPress: seeAll,
  };

  return (
    <Section
      title={t(`plan.group.${group}`)}
      action={items.length > ROWS_SHOWN ? more : undefined}
    >
      <Text size="caption" ink="neutral">
        {t(`plan.method.${group}`)}
      </Text>
      <RowCard>
        {items
          .slice(0, ROWS_SHOWN)
          .map(toRow)
          .map(({ words: { value, label, ...rest }, needs, edit }) => (
            <Row key={value} title={label} {...rest} onPress={edit}>
              {needs && (
                <Text bold size="caption" ink="brand">
                  {t(`plan.ask.${needs}`)}
                </Text>
              )}
            </Row>
          ))}
      </RowCard>
    </Section>
  );
}
