import { FULL, HUGE, LONG_NAME } from './record';
import { openDebt, press, see, setPhone, type } from './steps';

const back = press('common.back');

export const debts = {
  ...FULL,
  stops: [
    ['Home: full', see('home.nextDueDates')],
    [
      'Home: all that needs attention',
      press('home.attention.more'),
      see('schedule.overdue.alone'),
    ],
    [
      'PickerSheet: doubtful debts',
      press('home.disputed'),
      see('home.doubtful'),
    ],
    ['Debts: full', press('common.close', 'tabs.Debts'), see('debts.all')],
    ['PickerSheet: sort', press('debts.sortBy'), see('debts.sort.name')],
    [
      'Debts: no match',
      press('common.close'),
      type('common.search', 'zzz'),
      see('debts.noMatch.title'),
    ],
    ['DebtDetail: usual', openDebt('Alder Energy')],
    [
      'DebtDetail: paused',
      back,
      openDebt('Orbit Card'),
      see('terms.pauseMeaning'),
    ],
    [
      'DebtDetail: settled',
      back,
      openDebt('City Library'),
      see('detail.reopen'),
    ],
    ['DebtDetail: full', back, openDebt(LONG_NAME)],
    ['Timeline: full', press('common.seeAll'), see('contact.chart.today')],
    ['DebtForm: full', back, press('common.edit'), see('debtForm.edit')],
    [
      'Dialog: delete a debt',
      press('debtForm.delete.action'),
      see('debtForm.delete.title'),
    ],
    [
      'DebtForm: failed write',
      setPhone({ failNextWrite: true }),
      press('common.delete'),
      see('common.saveFailed'),
    ],
  ],
};

export const calls = {
  ...FULL,
  stops: [
    [
      'PickerSheet: callers',
      press('actions.onACall'),
      see('home.whoIsCalling'),
    ],
    [
      'OnCall: usual',
      press('Alder Energy'),
      type('contact.amountMentioned', '1450'),
      see('call.last.user'),
    ],
    ['ContactSheet: new', press('call.log'), see('contact.save')],
    [
      'ContactSheet: errors',
      press('contact.save'),
      see('contact.toneRequired'),
    ],
    [
      'OnCall: full',
      press('common.close', 'call.changeCaller', LONG_NAME),
      type('contact.amountMentioned', HUGE),
      see('contact.aboveBalance'),
    ],
    ['Dialog: leave a call', back, see('call.leave.title')],
    [
      'OnCall: someone else',
      press('common.discard', 'actions.onACall', 'actions.someoneElse'),
      see('call.unknownCaller'),
    ],
    ['ContactSheet: someone else', press('call.log'), see('contact.nameHint')],
    [
      'ContactSheet: full',
      press('common.close'),
      back,
      openDebt(LONG_NAME),
      press('terms.channel.call'),
      see('contact.edit'),
    ],
    [
      'Dialog: delete a contact',
      press('contact.delete.action'),
      see('contact.delete.title'),
    ],
  ],
};

export const decisions = {
  ...FULL,
  stops: [
    [
      'PickerSheet: debts',
      press('actions.runQuorum'),
      see('Northgate Recovery'),
    ],
    [
      'Quorum: no debt chosen',
      press('common.close'),
      see('quorum.noOutcome.debt'),
    ],
    [
      'Quorum: blank',
      press('quorum.chooseDebt', 'Harbor Dental'),
      see('quorum.noOutcome.proposal'),
    ],
    ['Quorum: errors', press('quorum.save'), see('quorum.sourceRequired')],
    [
      'Quorum: consider',
      type('quorum.proposedAmount', '50'),
      type('quorum.availableFunds', '1000'),
      press('terms.source.general'),
      see('terms.outcome.consider'),
    ],
    [
      'Quorum: saved',
      press('terms.source.housing', 'quorum.save'),
      see('quorum.saved'),
    ],
    ['Quorum: paused', press('quorum.pause.action'), see('detail.resume')],
    [
      'Quorum: data missing',
      press('quorum.changeDebt', 'Northgate Recovery'),
      see('quorum.noOutcome.proposal'),
      type('quorum.proposedAmount', '50'),
      see('terms.outcome.missing'),
    ],
    [
      'Quorum: full',
      press('quorum.changeDebt', LONG_NAME),
      type('quorum.proposedAmount', HUGE),
      type('quorum.availableFunds', HUGE),
      press('quorum.save'),
      see('quorum.saved'),
    ],
    [
      'Decision: full',
      back,
      openDebt(LONG_NAME),
      press('terms.outcome.pause'),
      see('quorum.decision.snapshot'),
    ],
  ],
};
