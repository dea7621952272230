import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { budgetOf } from '@/domain/plan/budget';
import { leftForDebts } from '@/domain/plan/plan';
import { useAppSelector } from '@/hooks/store';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import { readPlan } from '@/store/plan/plan';
import { RowCard } from '../components/Card';
import { FigureCard } from '../components/FigureCard';
import { Columns } from '../components/layout/Columns';
import { UnreadableNotice } from '../components/Notice';
import { Row } from '../components/Row';

/** It shows no figure unless the whole plan could be read. The plan's own screen says why. */
function PlanCard({ alone }: { alone: boolean }): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const { value: lines, failed } = useRead(readPlan);
  const left =
    lines?.unreadable === 0 && !failed
      ? leftForDebts(budgetOf(lines.records))
      : null;
  const label = t('actions.monthlyPlan');
  const note = t(left === null ? 'home.planHint' : 'home.leftForDebts');
  const plan = {
    icon: Calculator,
    figure: left === null ? undefined : format.money(Math.max(0, left)),
    onPress: () => navigate('Plan'),
  };
  return alone ? (
    <RowCard>
      <Row {...plan} chevron title={label} detail={note} />
    </RowCard>
  ) : (
    <FigureCard
      {...plan}
      label={label}
      note={note}
      noteInk={left === null ? 'brand' : 'neutral'}
    />
  );
}

/** What the plan leaves each month, and what has been paid so far. */
export function Progress({ since }: { since: string }): ReactNode {
  const { t, format } = useWording();
  const paid = useAppSelector(state => state.app.paid);
  return (
    <>
      <Columns>
        <PlanCard alone={paid.total === 0} />
        {paid.total > 0 && (
          <FigureCard
            icon={HandCoins}
            label={t('home.paid')}
            figure={format.money(paid.total)}
            note={t('home.since', { date: since })}
            noteInk="neutral"
          />
        )}
      </Columns>
      <UnreadableNotice what="payments" count={paid.unreadable} />
    </>
  );
}
