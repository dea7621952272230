import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import type { PlanGroup, PlanItem } from '@/domain/plan/plan';
import { describeItem } from '@/domain/plan/words';
import { inOneLine } from '@/helper/text';
import { useBriefWording } from '@/hooks/useBriefWording';
import type { Tone } from '@/theme';
import { RowCard } from '../components/Card';
import type { Glyph } from '../components/Icon';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

/** The rest are a tap away. */
const ROWS_SHOWN = 10;

const LOOKS: Record<PlanGroup, { icon: Glyph; tone: Tone }> = {
  priority: { icon: House, tone: 'caution' },
  agreed: { icon: Handshake, tone: 'good' },
  shared: { icon: Wallet, tone: 'brand' },
  leftOut: { icon: Search, tone: 'neutral' },
};

interface Props {
  group: PlanGroup;
  items: PlanItem[];
}

export function DebtGroup({ group, items }: Props): ReactNode {
  const wording = useBriefWording();
  const { t, format } = wording;
  const { navigate } = useNavigation();
  const pick = usePicker();
  const title = t(`plan.part.${group}`);

  const toRow = (item: PlanItem) => {
    const { figure, details, needs } = describeItem[group](item, wording);
    const { id: debtId, creditor } = item.debt;
    const detail = inOneLine(details);
    return {
      words: { value: debtId, label: creditor, detail, figure },
      needs,
      open: () =>
        needs
          ? navigate('DebtForm', { debtId, focus: needs })
          : navigate('DebtDetail', { debtId }),
    };
  };

  async function seeAll(): Promise<void> {
    const rows = items.map(toRow);
    const options = rows.map(({ words }) => words);
    const chosen = await pick({ title, options });
    rows.find(({ words }) => words.value === chosen)?.open();
  }

  const more = {
    label: t('common.seeAll', { total: format.count(items.length) }),
    onPress: seeAll,
  };

  return (
    <Section
      title={title}
      action={items.length > ROWS_SHOWN ? more : undefined}
    >
      <RowCard>
        {items
          .slice(0, ROWS_SHOWN)
          .map(toRow)
          .map(({ words: { value, label, ...rest }, needs, open }) => (
            <Row
              key={value}
              title={label}
              {...LOOKS[group]}
              {...rest}
              chevron={!rest.figure}
              onPress={open}
            >
              {needs === 'desiredMinPayment' && (
                <Text bold size="caption" ink="brand">
                  {t('plan.askDesired')}
                </Text>
              )}
            </Row>
          ))}
      </RowCard>
    </Section>
  );
}
