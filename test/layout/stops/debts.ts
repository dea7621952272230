import { open, press, see } from '../steps';

export const full = {
  stops: [
    ['DebtDetail: full', open('DebtDetail', { debtId: 'long' })],
    [
      'DebtDetail: paused',
      open('DebtDetail', { debtId: 'orbit' }),
      see('terms.pauseMeaning'),
    ],
    ['DebtForm: full', open('DebtForm', { debtId: 'long' })],
    [
      'Dialog: delete a debt',
      press('debtForm.delete.action'),
      see('debtForm.delete.title'),
    ],
    [
      'Debts: full',
      press('common.cancel', 'common.back', 'tabs.Debts'),
      see('debts.all'),
    ],
  ],
};
