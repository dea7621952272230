import { open, press, see } from '../steps';

export const payment = {
  stops: [
    [
      'DebtHistory: payments',
      open('DebtHistory', { debtId: 'long', list: 'payments' }),
    ],
    [
      'PaymentSheet: errors',
      press('actions.recordPayment', 'payment.save'),
      see('fields.amount.positive'),
    ],
  ],
};
