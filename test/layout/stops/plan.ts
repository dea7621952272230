import { HUGE } from '../../browser/support/tour/record';
import { open, press, see, type } from '../steps';

export const full = {
  stops: [
    ['Plan: full', open('Plan'), type('plan.income', HUGE)],
    [
      'CostSheet: errors',
      press('plan.cost.add', 'plan.cost.confirm'),
      see('plan.cost.nameRequired'),
    ],
  ],
};
