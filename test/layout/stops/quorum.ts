import { HUGE } from '../../browser/support/tour/record';
import { open, press, see, type } from '../steps';

export const decisions = {
  stops: [
    [
      'Decision: full',
      open('Timeline', { debtId: 'long', list: 'decisions' }),
      press('terms.outcome.consider'),
      see('quorum.decision.snapshot'),
    ],
    [
      'Quorum: data missing',
      open('Quorum', { debtId: 'long' }),
      type('quorum.proposedAmount', HUGE),
      press('terms.source.housing'),
      see('terms.outcome.missing'),
    ],
    [
      'Quorum: full',
      type('quorum.availableFunds', HUGE),
      see('terms.outcome.pause'),
    ],
    ['Quorum: saved', press('quorum.save'), see('quorum.saved')],
  ],
};

export const rules = {
  stops: [
    ['Rules: full', press('tabs.Rules'), see('rules.builtIn.title')],
    [
      'RuleSheet: errors',
      press('rules.add', 'rules.save'),
      see('rules.textRequired'),
    ],
  ],
};
