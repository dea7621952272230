import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { selectPaymentJustMade } from '@/store/ledger/receipt';
import { selectUnsettledDebts } from '@/store/selectors';
import { ClosingStep } from '../agreements/ClosingStep';
import { ReceiptOffer } from '../ledger/ReceiptOffer';

const SHOWN = 3;

/** What a payment leaves to do: its receipt, and a next step where the payments have run out. */
export function AfterPayments(): ReactNode {
  const debts = useAppSelector(selectUnsettledDebts);
  const payment = useAppSelector(selectPaymentJustMade);
  const paid = debts.find(({ id }) => id === payment?.debtId);
  return (
    <>
      {debts
        .filter(debt => debt === paid || debt.agreedLeft === 0)
        .slice(0, SHOWN)
        .map(debt => (
          <ClosingStep key={debt.id} debt={debt} title={debt.creditor} />
        ))}
      {paid && <ReceiptOffer debtId={paid.id} title={paid.creditor} />}
    </>
  );
}
