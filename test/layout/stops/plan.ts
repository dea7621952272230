import { HUGE } from '../../browser/support/tour/record';
import { open, press, see, type } from '../steps';

export const full = {
  stops: [
    ['Plan: full', open('Plan'), see('plan.left')],
    ['Plan: form', press('common.edit'), type('plan.part.income', HUGE)],
    [
      'LineSheet: errors',
      press('plan.lines.cost.add', 'plan.addToList'),
      see('plan.nameRequired'),
    ],
  ],
};
