import { open, press, see, type } from '../steps';

export const inForce = {
  stops: [
    ['DebtDetail: an agreement', open('DebtDetail', { debtId: 'harbor' })],
    [
      'AgreementSheet: in force',
      press('schedule.rate.monthly'),
      see('agreement.changeTerms'),
    ],
    [
      'AgreementSheet: new terms',
      press('agreement.changeTerms'),
      see('agreement.plan.leaves'),
    ],
    [
      'AgreementSheet: errors',
      type('agreement.field.count', '2000'),
      press('agreement.save'),
      see('agreement.refused.otherTotal'),
    ],
  ],
};
