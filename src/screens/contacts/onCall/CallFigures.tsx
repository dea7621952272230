import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { isFlagged, trustedBalance } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { settledText } from '@/domain/ledger/words';
import { FigureCard } from '../../components/FigureCard';
import { Columns } from '../../components/layout/Columns';
import { Notice } from '../../components/Notice';

/** Only a confirmed figure is set large, so that a doubtful one is not read out by mistake. */
export function CallFigures({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  if (debt.settled) {
    return (
      <Notice
        tone="good"
        title={t('call.settled')}
        text={settledText(debt, wording)}
      />
    );
  }
  const confirmed = trustedBalance(debt) !== null;

  function describe(name: 'confirmedBalance' | 'disputedAmount') {
    const value = debt[name];
    const figure = t('terms.notConfirmed');
    if (value === null) {
      return { figure };
    }
    const amount = format.money(value);
    return isFlagged(debt, name)
      ? { figure, note: t('home.partNeedsReview', { amount }) }
      : { figure: amount };
  }

  return (
    <Columns>
      <FigureCard
        icon={confirmed ? CircleCheck : Search}
        label={t(confirmed ? 'terms.confirmed' : 'detail.balance')}
        {...describe('confirmedBalance')}
      />
      <FigureCard
        icon={Scale}
        label={t('home.disputed')}
        {...describe('disputedAmount')}
      />
    </Columns>
  );
}
