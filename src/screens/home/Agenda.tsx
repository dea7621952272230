import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { daysBetween } from '@/domain/time/days';
import type { Deadline } from '@/domain/schedule/deadlines';
import {
  isFlagged,
  statusOf,
  trustedBalance,
} from '@/domain/records/debtState';
import { inOneLine } from '@/helper/text';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectAgenda } from '@/store/selectors';
import { Card, RowCard } from '../components/Card';
import { usePicker } from '../components/overlay/usePicker';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

const SHOWN = 3;

interface GroupProps {
  title: string;
  deadlines: Deadline[];
}

function Group({ title, deadlines }: GroupProps): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const navigation = useNavigation();
  const pick = usePicker();
  const open = (debtId?: string): void => {
    if (debtId) {
      navigation.navigate('DebtDetail', { debtId });
    }
  };

  function describe({ debt, kind, day }: Deadline) {
    const days = daysBetween(today, day);
    const distance = t(days > 0 ? 'home.inDays' : 'home.daysAgo', {
      count: Math.abs(days),
    });
    const doubtful = kind === 'due' && isFlagged(debt, 'dueDate');
    const balance = trustedBalance(debt);
    const facts = [
      format.shortDay(day, today),
      doubtful && t('home.dateNeedsReview'),
      !doubtful && (days === 0 ? t('home.today') : distance),
      balance === null && t('home.balanceNotConfirmed'),
      statusOf(debt, today) === 'paused' && t('home.pausedHere'),
    ];
    return {
      icon: kind === 'due' ? Calendar : Mail,
      detail: inOneLine(facts),
      figure: balance === null ? undefined : format.money(balance),
      tone: doubtful || days < 0 ? ('caution' as const) : undefined,
    };
  }

  async function showAll(): Promise<void> {
    const options = deadlines.map(item => ({
      value: item.debt.id,
      label: item.debt.creditor,
      ...describe(item),
    }));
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
        <RowCard>
          {deadlines.slice(0, SHOWN).map(item => (
            <Row
              key={item.debt.id}

              title={item.debt.creditor}
              {...describe(item)}
              onPress={() => open(item.debt.id)}
            />
          ))}
        </RowCard>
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
    </>
  );
}
