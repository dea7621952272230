import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { isFlagged, statusOf } from '@/domain/records/debtState';
import type { Deadline } from '@/domain/schedule/deadlines';
import { overdueOn, upcomingOn, type Due } from '@/domain/schedule/due';
import { dueRemark } from '@/domain/schedule/words';
import { daysBetween, type Day } from '@/domain/time/days';
import type { Wording } from '@/domain/wording';
import { inOneLine } from '@/helper/text';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectAgenda } from '@/store/selectors';
import { DueRow } from '../agreements/DueRow';
import { Card, RowCard } from '../components/Card';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { AfterPayments } from './AfterPayments';

const SHOWN = 3;

const NEAR_DAYS = ['home.today', 'home.tomorrow'] as const;

function describe(
  { debt, kind, day }: Deadline,
  today: Day,
  wording: Wording,
): { due: Due | null; detail: string } {
  const { t, format } = wording;
  const dueOn = day < today ? overdueOn : upcomingOn;
  const due = kind === 'due' ? dueOn(debt, today) : null;
  const date = format.shortDay(day, today);
  const near = NEAR_DAYS[daysBetween(today, day)];
  const passed = t(due ? 'home.since' : 'home.passed', { date });
  const detail = inOneLine([
    day < today ? passed : near ? t(near) : date,
    !!due && isFlagged(debt, 'dueDate') && t('home.dateNeedsReview'),
    !!due && dueRemark(debt, due, wording),
    debt.priority && t('debts.priority'),
    statusOf(debt, today) === 'paused' && t('home.pausedHere'),
  ]);
  return { due, detail };
}

interface GroupProps {
  title: string;
  deadlines: Deadline[];
}

function Group({ title, deadlines }: GroupProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const navigation = useNavigation();
  const pick = usePicker();
  const open = (debtId?: string): void => {
    if (debtId) {
      navigation.navigate('DebtDetail', { debtId });
    }
  };

  function rowOf(deadline: Deadline): ReactNode {
    const { debt } = deadline;
    const { due, detail } = describe(deadline, today, wording);
    const row = { title: debt.creditor, detail, onPress: () => open(debt.id) };
    const tone = deadline.day < today ? 'caution' : undefined;
    return due ? (
      <DueRow key={debt.id} {...row} debt={debt} due={due} />
    ) : (
      <Row key={debt.id} {...row} chevron icon={Mail} tone={tone} />
    );
  }

  async function showAll(): Promise<void> {
    const options = deadlines.map(deadline => {
      const { id, creditor } = deadline.debt;
      const { due, detail } = describe(deadline, today, wording);
      const figure = due?.amount ? format.money(due.amount) : undefined;
      return { value: id, label: creditor, detail, figure };
    });
    open(await pick({ title, options }));
  }

  const label = t('common.seeAll', { total: format.count(deadlines.length) });
  const action = { label, name: `${label}: ${title}`, onPress: showAll };
  return (
    <Section
      title={title}
      action={deadlines.length > SHOWN ? action : undefined}
    >
      {deadlines.length === 0 ? (
        <Card>
          <Text ink="neutral">{t('home.noDueDates')}</Text>
        </Card>
      ) : (
        <RowCard>{deadlines.slice(0, SHOWN).map(rowOf)}</RowCard>
      )}
    </Section>
  );
}

export function Agenda(): ReactNode {
  const { t } = useWording();
  const { respondBy, overdue, upcoming } = useAppSelector(selectAgenda);
  return (
    <>
      {respondBy.length > 0 && (
        <Group title={t('terms.field.respondBy')} deadlines={respondBy} />
      )}
      {overdue.length > 0 && (
        <Group title={t('home.overdue')} deadlines={overdue} />
      )}
      <Group title={t('home.nextDueDates')} deadlines={upcoming} />
      <AfterPayments />
    </>
  );
}
