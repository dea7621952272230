import { FULL } from './record';
import { press, scrollTo, see, type } from './steps';

const back = press('common.back');

export const dispute = {
  ...FULL,
  stops: [
    ['Home: no answer', press('home.attention.more'), see('wait.noAnswer')],
    [
      'DebtDetail: a dispute',
      press('Northgate Recovery'),
      see('calls.busiest'),
    ],
    ['ContactSheet: an answer', press('wait.logAnswer'), see('wait.answers')],
    [
      'ContactSheet: a sent letter',
      press('contact.direction.sent'),
      see('wait.checkOn'),
    ],
    [
      'PickerSheet: missed calls',
      press('common.close', 'common.discard', 'calls.missed_other'),
    ],
    [
      'Timeline: contacts',
      press('common.close', 'common.seeAll'),
      see('calls.earliest'),
    ],
    [
      'Timeline: an empty filter',
      press('timeline.filter.decisions'),
      see('detail.empty.decisions'),
    ],
    [
      'Export: a report to send',
      press('timeline.export'),
      see('export.screen.decisions'),
    ],
    [
      'Timeline: all',
      back,
      press('timeline.filter.all'),
      scrollTo('collector.changed'),
    ],
    [
      'CollectorSheet: full',
      press('collector.changed'),
      see('collector.delete.action'),
    ],
  ],
};

export const changingHands = {
  ...FULL,
  stops: [
    [
      'OnCall: a missed call',
      press('actions.onACall', 'Northgate Recovery', 'contact.missed'),
      see('call.undo'),
    ],
    [
      'ContactSheet: a known name',
      press('call.changeCaller', 'actions.someoneElse', 'contact.missed'),
      type('terms.field.creditor', 'Heron'),
      press('contact.save'),
      see('caller.choiceRequired'),
    ],
    [
      'Dialog: merge a debt',
      type('terms.field.creditor', 'Osprey'),
      press('contact.save', 'common.edit', 'move.debt.action', 'Orbit Card'),
      see('move.debt.asCollector'),
    ],
    [
      'DebtForm: a new collector',
      press('move.debt.asCollector', 'common.edit'),
      type('terms.field.collector', 'Curlew'),
      see('collector.changedOn'),
    ],
  ],
};
