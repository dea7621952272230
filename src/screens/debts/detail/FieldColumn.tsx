import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFlagged } from '@/domain/records/debtState';
import { REVIEW_FIELDS, type Debt, type ReviewField } from '@/domain/records';
import { valueText } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, useTheme } from '@/theme';
import type { Day } from '@/domain/time/days';
import { useToday } from '@/hooks/store';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const LOOKS = {
  confirmed: {
    icon: CircleCheck,
    tone: 'good',
    empty: 'detail.nothingConfirmed',
  },
  needsReview: {
    icon: Search,
    tone: 'caution',
    empty: 'detail.nothingToReview',
  },
} as const;

type Kind = keyof typeof LOOKS;

function columnOf(debt: Debt, name: ReviewField): Kind | null {
  if (isFlagged(debt, name)) {
    return 'needsReview';
  }
  // A blank disputed portion is stored as 0.
  const blank = debt[name] === (name === 'disputedAmount' ? 0 : null);
  return blank ? null : 'confirmed';
}

interface Props {
  debt: Debt;
  kind: Kind;
  /** The day of the last entry behind the balance, once the history has loaded. */
  balanceOn?: Day;
}

export function FieldColumn({ debt, kind, balanceOn }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const { colors, stacked, cardRoom } = useTheme();
  const { icon, empty } = LOOKS[kind];
  const names = REVIEW_FIELDS.filter(name => columnOf(debt, name) === kind);
  const tone = names.length > 0 ? LOOKS[kind].tone : 'neutral';
  const room = (stacked ? cardRoom : (cardRoom - SPACE.sm) / 2) - 2 * SPACE.sm;
  const title = t(`terms.${kind}`);
  const { overpaid, disputedCharges } = debt;
  const balanceLabel = balanceOn
    ? t('ledger.balanceOn', { date: format.shortDay(balanceOn, today) })
    : t('detail.balance');
  const beside: Partial<Record<ReviewField, string | false>> = {
    confirmedBalance:
      overpaid > 0 &&
      t('ledger.statement.overpaid', { amount: format.money(overpaid) }),
    disputedAmount:
      disputedCharges > 0 &&
      t('ledger.withCharges', { amount: format.money(disputedCharges) }),
  };

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.column, { backgroundColor: colors.tint[tone] }]}
    >
      <View style={styles.title}>
        {!stacked && <Icon of={icon} ink={tone} size={16} />}
        <Text heading={2} size="caption" ink={tone} room={room}>
          {title}
        </Text>
      </View>
      {names.length === 0 && (
        <Text size="caption" ink="neutral" room={room}>
          {t(empty)}
        </Text>
      )}
      {names.map(name => (
        <View accessible key={name}>
          <Text size="caption" ink="neutral" room={room}>
            {name === 'confirmedBalance'
              ? balanceLabel
              : t(`terms.field.${name}`)}
          </Text>
          <Text bold room={room}>
            {valueText(debt[name], wording)}
          </Text>
          {!!beside[name] && (
            <Text size="caption" room={room}>
              {beside[name]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
