import { HUGE } from '../../browser/support/tour/record';
import { open, press, see, type } from '../steps';

export const call = {
  stops: [
    [
      'DebtHistory: contacts',
      open('DebtHistory', { debtId: 'long', list: 'contacts' }),
    ],
    [
      'OnCall: full',
      open('OnCall', { debtId: 'long' }),
      type('contact.amountMentioned', HUGE),
    ],
    [
      'ContactSheet: errors',
      press('call.log', 'contact.save'),
      see('contact.toneRequired'),
    ],
  ],
};
