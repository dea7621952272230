import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REVIEW_FIELDS, type Debt, type ReviewField } from '@/domain/records';
import { isBlank, isFlagged } from '@/domain/records/debtState';
import type { Day } from '@/domain/time/days';
import { valueText } from '@/domain/wording';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const LOOKS = {
  confirmed: { icon: CircleCheck, tone: 'good' },
  needsReview: { icon: Search, tone: 'caution' },
} as const;

/** The share of the card that an empty column keeps. */
const EMPTY_SHARE = 0.3;

interface Props {
  debt: Debt;
  /** The day of the last entry behind the balance, once the history has loaded. */
  balanceOn?: Day;
}

interface FieldProps extends Props {
  name: ReviewField;
  room: number;
}

function Field({ debt, balanceOn, name, room }: FieldProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const styles = useStyles();
  const isBalance = name === 'confirmedBalance';
  const balanceLabel = balanceOn
    ? t('ledger.balanceOn', { date: format.shortDay(balanceOn, today) })
    : t('detail.balance');
  const { overpaid, disputedCharges } = debt;
  const remark = isBalance
    ? overpaid > 0 &&
      t('ledger.statement.overpaid', { amount: format.money(overpaid) })
    : name === 'disputedAmount' &&
      disputedCharges > 0 &&
      t('ledger.withCharges', { amount: format.money(disputedCharges) });

  return (
    <View accessible style={!isBalance && styles.field}>
      <Text size="caption" ink="neutral" room={room}>
        {isBalance ? balanceLabel : t(`terms.field.${name}`)}
      </Text>
      <Text
        bold
        size={isBalance && debt[name] !== null ? 'title' : 'caption'}
        room={room}
      >
        {valueText(debt[name], wording)}
      </Text>
      {!!remark && (
        <Text size="caption" room={room}>
          {remark}
        </Text>
      )}
    </View>
  );
}

interface ColumnProps extends Props {
  kind: keyof typeof LOOKS;
  names: ReviewField[];
  share: number;
}

function Column({ kind, names, share, ...field }: ColumnProps): ReactNode {
  const { t } = useWording();
  const { colors, stacked, cardRoom } = useTheme();
  const styles = useStyles();
  const empty = names.length === 0;
  const tone = empty ? 'neutral' : LOOKS[kind].tone;
  const width = stacked ? cardRoom : (cardRoom - SPACE.sm) * share;
  const room = width - 2 * SPACE.sm;
  const title = t(`terms.${kind}`);

  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.column,
        { width },
        empty ? styles.empty : { backgroundColor: colors.tint[tone] },
      ]}
    >
      <View style={styles.title}>
        {!stacked && !empty && (
          <Icon of={LOOKS[kind].icon} ink={tone} size={16} />
        )}
        <Text heading={2} size="caption" ink={tone} room={room}>
          {title}
        </Text>
      </View>
      {empty && (
        <Text size="caption" ink="neutral" room={room}>
          {t('detail.nothing')}
        </Text>
      )}
      {names.map(name => (
        <Field key={name} {...field} name={name} room={room} />
      ))}
    </View>
  );
}

/** Each field under "Confirmed" or "Needs review", with the balance in large type. */
export function FieldColumns(props: Props): ReactNode {
  const { debt } = props;
  const styles = useStyles();
  const flagged = REVIEW_FIELDS.filter(name => isFlagged(debt, name));
  const confirmed = REVIEW_FIELDS.filter(
    name => !flagged.includes(name) && !isBlank(debt, name),
  );
  const [hasLeft, hasRight] = [confirmed.length > 0, flagged.length > 0];
  const uneven = hasLeft ? 1 - EMPTY_SHARE : EMPTY_SHARE;
  const share = hasLeft === hasRight ? 0.5 : uneven;
  return (
    <View style={styles.columns}>
      <Column {...props} kind="confirmed" names={confirmed} share={share} />
      <Column {...props} kind="needsReview" names={flagged} share={1 - share} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, stacked }) => ({
  columns: { flexDirection: stacked ? 'column' : 'row', gap: SPACE.sm },
  column: { gap: SPACE.xs, padding: SPACE.sm, borderRadius: RADIUS.card },
  empty: { padding: SPACE.sm - 1, borderWidth: 1, borderColor: colors.divider },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
}));
