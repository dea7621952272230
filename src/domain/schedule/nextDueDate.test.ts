import { aDebt } from '../../../test/support/records';
import { nextDueDate } from './nextDueDate';

test.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2027-12-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
  ['monthly', '2100-01-29', ['2100-02-28']],
  ['monthly', '2100-11-30', ['2100-12-30', null]],
  ['weekly', '2100-12-24', ['2100-12-31', null]],
  ['fortnightly', '2027-03-07', ['2027-03-21', '2027-04-04']],
  ['none', '2027-03-07', [null]],
  ['weekly', null, [null]],
])('%s from %s goes to %j', (repeat, dueDate, expected) => {
  const debt = aDebt({ repeat, dueDate });
  expect(expected.map(() => (debt.dueDate = nextDueDate(debt)))).toEqual(
    expected,
  );
});
