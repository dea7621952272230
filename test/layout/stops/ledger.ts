import { open, press, see, type } from '../steps';

export const payment = {
  stops: [
    [
      'Timeline: payments',
      open('Timeline', { debtId: 'long', list: 'payments' }),
    ],
    [
      'LedgerSheet: errors',
      press('actions.recordPayment', 'ledger.payments.save'),
      see('fields.amount.positive'),
    ],
    [
      'LedgerSheet: questions',
      type('payment.amount', '9999999999'),
      type('ledger.date', '2025-12-01'),
      press('export.no'),
      type('ledger.still.label', '0'),
      see('ledger.included.inBalance'),
    ],
    [
      'LedgerSheet: a stated balance',
      press('common.close', 'common.discard', 'ledger.statedBalances.name'),
      see('ledger.statedBalances.delete'),
    ],
  ],
};
