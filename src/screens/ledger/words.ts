import { isFlagged } from '@/domain/records/debtState';
import type { Debt } from '@/domain/records';
import type { Wording } from '@/domain/wording';

export function balanceText({ t, format }: Wording, debt: Debt): string {
  if (debt.confirmedBalance === null) {
    return t('payment.balance.none');
  }
  const state = isFlagged(debt, 'confirmedBalance') ? 'flagged' : 'confirmed';
  return t(`payment.balance.${state}`, {
    balance: format.money(debt.confirmedBalance),
  });
}

/** What deleting a payment would do, in the figures that it would leave. */
export function deletionText(
  { t, format }: Wording,
  before: Debt,
  after: Debt,
): string {
  const { confirmedBalance: balance, disputedAmount: disputed } = after;
  const rises = balance !== null && balance !== before.confirmedBalance;
  return [
    rises
      ? t('payment.delete.balance', { balance: format.money(balance) })
      : t('payment.delete.sameBalance'),
    disputed !== before.disputedAmount &&
      t('payment.delete.disputed', { disputed: format.money(disputed) }),
    rises && after.settled && t('payment.delete.staysSettled'),
    t('payment.delete.final'),
  ]
    .filter(Boolean)
    .join(' ');
}
