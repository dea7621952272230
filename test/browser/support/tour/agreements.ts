import { FULL, HUGE, LONG_NAME } from './record';
import { openDebt, press, see, type } from './steps';

export const agreements = {
  ...FULL,
  stops: [
    [
      'DebtDetail: an agreement',
      openDebt('Harbor Dental'),
      see('agreement.paidOf'),
    ],
    ['PickerSheet: skip a date', press('schedule.skip')],
    [
      'LedgerSheet: paying ahead',
      press('common.close', 'schedule.iPaid'),
      see('schedule.ahead.next'),
    ],
    [
      'DebtDetail: after a payment',
      press('ledger.payments.save'),
      see('payment.next.addReceipt'),
    ],
    [
      'AgreementSheet: in force',
      press('schedule.rate.monthly'),
      see('agreement.changeTerms'),
    ],
    [
      'Dialog: end an agreement',
      press('agreement.end.inForce'),
      see('agreement.askEnd'),
    ],
    [
      'AgreementSheet: new terms',
      press(
        'common.cancel',
        'agreement.changeTerms',
        'agreement.standing.inWriting',
      ),
      see('agreement.plan.leaves'),
    ],
    [
      'AgreementSheet: errors',
      press('common.close', 'common.discard', 'common.back'),
      openDebt(LONG_NAME),
      press('agreement.add'),
      type('agreement.field.amount', HUGE),
      type('agreement.field.firstDate', '2027-03-01'),
      type('agreement.field.count', '2'),
      press('agreement.save'),
      see('agreement.refused.tooLarge'),
    ],
  ],
};
