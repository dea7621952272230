import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectAgenda } from '@/store/selectors';
import { RowCard } from '../components/Card';
import { useAddDebt } from '../components/debt/useAddDebt';
import { usePicker } from '../components/overlay/usePicker';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { DeadlineRow, describeDeadline } from './DeadlineRow';

export const DATES_SHOWN = 3;

export function NextDates(): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const { navigate } = useNavigation();
  const pick = usePicker();
  const addDebt = useAddDebt();
  const { upcoming } = useAppSelector(selectAgenda);
  const title = t('home.nextDueDates');

  async function showAll(): Promise<void> {
    const options = upcoming.map(deadline => {
      const { id, creditor } = deadline.debt;
      const { due, detail } = describeDeadline(deadline, today, wording);
      const figure = due?.amount ? format.money(due.amount) : undefined;
      return { value: id, label: creditor, detail, figure };
    });
    const debtId = await pick({ title, options });
    if (debtId) {
      navigate('DebtDetail', { debtId });
    }
  }

  const label = t('common.seeAll', { total: format.count(upcoming.length) });
  const more = { label: `${label}: ${title}`, onPress: showAll };
  return (
    <Section
      tight
      title={title}
      more={upcoming.length > DATES_SHOWN ? more : undefined}
      action={{ ...addDebt, icon: undefined }}
    >
      {upcoming.length === 0 ? (
        <Text ink="neutral">{t('home.noDueDates')}</Text>
      ) : (
        <RowCard>
          {upcoming.slice(0, DATES_SHOWN).map(deadline => (
            <DeadlineRow key={deadline.debt.id} deadline={deadline} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
