import { screen } from '@testing-library/react-native';
import { launchWith, press, type } from '../support/app';
import { aDebt, anAgreement } from '../support/records';
import { PLAN_LINES } from '../support/summary';

test('On a call shows the agreement, and whether an offer would fit the plan', async () => {
  const debt = aDebt();
  const agreements = [anAgreement(debt, { count: 12 })];
  await launchWith({ debts: [debt], planLines: PLAN_LINES, agreements });
  await press('On a call');
  expect(screen.getByText(/\$13\.33 is left for your other/)).toBeVisible();
  await press('Add agreement');
  await press('Offered');
  await type('Each payment', '30');
  await press('Save agreement');
  expect(screen.getByText('$20.00 weekly · 0 of 12 paid')).toBeVisible();
  expect(screen.getByText(/it is \$30\.00 short/)).toBeVisible();
});
