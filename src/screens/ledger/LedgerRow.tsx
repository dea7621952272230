import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { dateOf, isMovement, type Item } from '@/domain/ledger/items';
import { remarksOn, signedText } from '@/domain/ledger/words';
import type { Debt, History, LedgerTable } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useBriefWording } from '@/hooks/useBriefWording';
import type { Tone } from '@/theme';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';

const LOOKS: Record<LedgerTable, { icon: Glyph; tone: Tone }> = {
  statedBalances: { icon: Scale, tone: 'brand' },
  statedDisputes: { icon: Flag, tone: 'brand' },
  charges: { icon: CirclePlus, tone: 'danger' },
  payments: { icon: HandCoins, tone: 'good' },
  credits: { icon: CircleMinus, tone: 'good' },
};

/** A short note, such as "Late fee", names a charge or credit better than its kind does. */
const SHORT_NOTE = /^.{1,40}$/;

interface Props {
  item: Item;
  debt: Debt;
  history: History;
  onPress: () => void;
}

export function LedgerRow({ item, debt, history, onPress }: Props): ReactNode {
  const wording = useBriefWording();
  const { t, format } = wording;
  const { table, entry } = item;
  const { amount, note } = entry;
  const named =
    (table === 'charges' || table === 'credits') && SHORT_NOTE.test(note);
  const date = dateOf(item);
  const remarks = remarksOn(item, history, wording);
  const doubtful = !isMovement(item) && remarks.some(Boolean);

  return (
    <Row
      icon={LOOKS[table].icon}
      tone={doubtful ? 'caution' : LOOKS[table].tone}
      title={
        named
          ? note
          : t(amount === null ? 'ledger.leftBlank' : `ledger.${table}.name`)
      }
      detail={inOneLine([
        date ? format.day(date) : t('fields.noDate'),
        ...remarks,
      ])}
      figure={
        amount === null ? undefined : signedText(item, debt, history, wording)
      }
      onPress={onPress}
    >
      {!!note && !named && (
        <Text size="caption" ink="neutral" numberOfLines={2}>
          {note}
        </Text>
      )}
    </Row>
  );
}
