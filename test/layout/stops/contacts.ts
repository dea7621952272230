import { HUGE } from '../../browser/support/tour/record';
import { open, press, see, type } from '../steps';

export const call = {
  stops: [
    [
      'Timeline: contacts',
      open('Timeline', { debtId: 'long', list: 'contacts' }),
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

export const dispute = {
  stops: [
    [
      'DebtDetail: a dispute',
      open('DebtDetail', { debtId: 'northgate' }),
      see('calls.busiest'),
    ],
    ['ContactSheet: an answer', press('wait.logAnswer'), see('wait.answers')],
    ['ContactSheet: a sent letter', press('contact.direction.sent')],
    [
      'Timeline: all',
      press('common.close', 'common.discard'),
      open('Timeline', { debtId: 'northgate' }),
    ],
    [
      'CollectorSheet: full',
      press('collector.changed'),
      see('collector.delete.action'),
    ],
    [
      'OnCall: a missed call',
      press('common.close'),
      open('OnCall', { debtId: 'northgate' }),
      press('contact.missed'),
      see('call.undo'),
    ],
    [
      'ContactSheet: a known name',
      open('OnCall', {}),
      press('call.log'),
      type('terms.field.creditor', 'Westbourne'),
      see('caller.newDebt'),
    ],
  ],
};
