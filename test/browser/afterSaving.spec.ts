// What is saved from the foot of Debt detail must come into sight.
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { NOW } from '../support/records';
import { expect, openApp, test } from './support';
import { userOf } from './support/user';

test.use({ viewport: { width: 320, height: 568 } });

test('Debt detail returns to its figures after an agreement or a charge', async ({
  page,
}) => {
  await openApp(page, { record: sampleRecord(NOW) });
  const user = userOf(page);
  await user.press(
    'Harbor Dental',
    'agreement.add',
    'agreement.standing.inWriting',
  );
  await user.type('agreement.field.amount', '10');
  await user.type('agreement.field.firstDate', '2027-04-01');
  await user.press('agreement.save');
  await expect(user.text('schedule.rate.monthly')).toBeInViewport();

  await user.press('ledger.charges.add');
  await user.type('ledger.amount', '5');
  await user.press('ledger.charges.save');
  await expect(user.text('detail.updated')).toBeInViewport();
});
