// Each box adds up by itself: a disputed portion stands under the balance that it is part of.
import type { Debt, Minor } from '../records';
import { isFlagged, trustedBalance } from '../records/debtState';
import type { Wording } from '../wording';
import { known, saying, type FactGroup, type Section } from './blocks';
import type { Overall } from './summary';

type Disputes = Record<
  'confirmed' | 'flagged' | 'ofDoubtful' | 'beyond',
  Minor
>;

function disputesOf(debts: readonly Debt[]): Disputes {
  const sums: Disputes = { confirmed: 0, flagged: 0, ofDoubtful: 0, beyond: 0 };
  for (const debt of debts) {
    const within = Math.min(debt.disputedAmount, debt.confirmedBalance ?? 0);
    const certainty = isFlagged(debt, 'disputedAmount')
      ? 'flagged'
      : 'confirmed';
    sums[trustedBalance(debt) === null ? 'ofDoubtful' : certainty] += within;
    sums.beyond += debt.disputedAmount - within;
  }
  return sums;
}

export function totalsSection(
  { rows, totals, paid, oneDebt }: Overall,
  { t, format }: Wording,
): Section {
  if (oneDebt) {
    return [];
  }
  const { money } = format;
  const { confirmed, flagged, ofDoubtful, beyond } = disputesOf(rows);
  const disputed = t('terms.field.disputedAmount');
  const groups: FactGroup[] = [
    {
      title: t('terms.confirmed'),
      facts: known([
        [t('export.balance'), money(totals.confirmed)],
        [disputed, (confirmed > 0 || flagged === 0) && money(confirmed)],
        [t('export.toReview.disputedAmount'), flagged > 0 && money(flagged)],
        [t('export.undisputed'), money(totals.undisputed)],
      ]),
    },
    {
      title: t('terms.needsReview'),
      doubtful: true,
      facts: known([
        [t('export.balance'), money(totals.unconfirmed)],
        [disputed, ofDoubtful > 0 && money(ofDoubtful)],
        [t('export.debtsToReview'), format.count(totals.reviewCount)],
      ]),
    },
  ];
  const remarks = [
    t('export.aboutTotals', { paid: money(paid) }),
    beyond > 0 && t('export.disputedBeyond', { amount: money(beyond) }),
  ];
  return [
    saying('heading', t('export.totals')),
    () => ({ kind: 'facts', groups }),
    saying('remark', remarks.filter(Boolean).join(' ')),
  ];
}
