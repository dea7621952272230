import { FULL, HUGE, LONG_NAME } from './record';
import { openDebt, press, see, type } from './steps';

export const ledger = {
  ...FULL,
  stops: [
    [
      'Timeline: payments and charges',
      openDebt('Orbit Card'),
      press('common.seeAll'),
      see('ledger.unexplained.more'),
    ],
    [
      'LedgerSheet: a stated balance',
      press('ledger.statedBalances.name'),
      see('ledger.will.balance'),
    ],
    [
      'Dialog: delete a ledger entry',
      press('ledger.statedBalances.delete'),
      see('ledger.statedBalances.askDelete'),
    ],
    [
      'DebtForm: a new balance',
      press('common.cancel', 'common.close', 'common.back', 'common.edit'),
      type('terms.field.confirmedBalance', '1035'),
      see('ledger.will.balance'),
    ],
    [
      'LedgerSheet: errors',
      press('debtForm.save'),
      see('detail.list.payments'),
      press('common.back'),
      openDebt(LONG_NAME),
      press('actions.recordPayment', 'ledger.payments.save'),
      see('fields.amount.positive'),
    ],
    [
      'LedgerSheet: a charge',
      press('common.close', 'ledger.charges.add'),
      type('ledger.amount', '25'),
      type('ledger.date', '2025-12-01'),
      press('ledger.iDispute'),
      see('ledger.included.inDispute'),
    ],
    [
      'LedgerSheet: a payment with questions',
      press('common.close', 'common.discard', 'actions.recordPayment'),
      type('payment.amount', HUGE),
      type('ledger.date', '2025-12-01'),
      press('export.no'),
      type('ledger.still.label', '0'),
      see('ledger.overpaidBy'),
    ],
    [
      'DebtDetail: a cleared balance',
      press('ledger.payments.save'),
      see('payment.next.addReceipt'),
    ],
    [
      'DebtDetail: settled after a payment',
      press('actions.markSettled'),
      see('ledger.settled.on'),
    ],
  ],
};
