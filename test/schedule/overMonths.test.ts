// What is due when the ledger, a typed due date and an agreement meet.
import { isReplaced } from '@/domain/agreements/agreement';
import { setAgreementEnded } from '@/store/agreements/agreements';
import { openSchedule } from './schedule';

const MONTHLY = { dueDate: '03-10', repeat: 'monthly', desiredMinPayment: 25 };
const SINGLE = { dueDate: '03-10', desiredMinPayment: 25 };
const standing = it => [it.overdue(), it.next()];

describe('a debt that was paid off and is owed again', () => {
  test('has no arrears for the months in which nothing was owed', async () => {
    const it = await openSchedule(MONTHLY);
    await it.paid(500, '03-10');
    it.on('08-01');
    const balance = await it.retype({ confirmedBalance: 300 });
    expect(standing(it)).toEqual([null, [25, '08-10']]);
    const payment = await it.paid(25, '08-09');
    expect(standing(it)).toEqual([null, [25, '09-10']]);
    await it.remove(payment);
    await it.remove(balance);
    expect(standing(it)).toEqual([null, null]);
  });

  test('takes its agreement up at the next date', async () => {
    const it = await openSchedule({ confirmedBalance: 20 });
    await it.agree({ amount: 20, firstDate: '03-05' });
    await it.paid(20, '03-05');
    it.on('04-01');
    await it.charge(12, '04-01');
    expect(standing(it)).toEqual([null, [12, '04-02']]);
  });

  test('is not overdue since a single date that was paid', async () => {
    const it = await openSchedule({ dueDate: '03-10' });
    const payment = await it.paid(500, '03-09');
    it.on('05-01');
    await it.charge(12, '05-01');
    expect(standing(it)).toEqual([null, null]);
    await it.remove(payment);
    expect(it.overdue()).toEqual([512, '03-10']);
  });

  test('keeps a date that was paid ahead', async () => {
    const it = await openSchedule(MONTHLY);
    await it.paid(500, '03-05');
    it.on('03-08');
    await it.charge(60, '03-08');
    expect(standing(it)).toEqual([null, [25, '04-10']]);
  });

  test('keeps its arrears when the 0 was a slip, put right that day', async () => {
    const it = await openSchedule(MONTHLY);
    it.on('04-20');
    await it.retype({ confirmedBalance: 0 });
    await it.retype({ confirmedBalance: 500 });
    expect(it.overdue()).toEqual([50, '03-10']);
  });

  test('keeps a past date that is typed with the new balance', async () => {
    const it = await openSchedule(MONTHLY);
    await it.paid(500, '03-10');
    it.on('08-01');
    await it.retype({ confirmedBalance: 300, dueDate: '07-10' });
    expect(it.overdue()).toEqual([25, '07-10']);
  });
});

test.each([50, null])(
  'a single date that was paid stays paid when the minimum becomes %s',
  async desiredMinPayment => {
    const it = await openSchedule(SINGLE);
    await it.paid(25, '03-10');
    it.on('06-01');
    await it.retype({ desiredMinPayment });
    expect([it.all(), it.debt().dueDate]).toEqual([[], '2027-03-10']);
    await it.retype({ dueDate: '06-10' });
    expect(it.all()).toEqual([[desiredMinPayment ?? 475, '06-10']]);
  },
);

describe('a payment in the week before an agreement’s first date', () => {
  const terms = { amount: 40, frequency: 'monthly', firstDate: '05-20' };

  test('counts toward one entered late, though older dates were missed', async () => {
    const it = await openSchedule(MONTHLY);
    await it.paid(40, '05-18');
    it.on('05-25');
    await it.agree(terms);
    expect(standing(it)).toEqual([null, [40, '06-20']]);
  });

  test('counts too when it is recorded afterwards', async () => {
    const it = await openSchedule(MONTHLY);
    it.on('05-25');
    await it.agree(terms);
    await it.pay(40, '05-18', { paidFor: '05-20' });
    expect(standing(it)).toEqual([null, [40, '06-20']]);
  });

  test('stays with the earlier terms when it was made for one of their dates', async () => {
    const it = await openSchedule();
    await it.agree({ amount: 20, firstDate: '03-05' });
    await it.paid(20, '03-05');
    it.on('03-13');
    await it.agree({ amount: 30, firstDate: '03-12' });
    expect(it.overdue()).toEqual([30, '03-12']);
  });

  test('stays with them too when it was made on time but went to older arrears', async () => {
    const it = await openSchedule();
    await it.agree({ amount: 20, firstDate: '03-05' });
    await it.paid(20, '03-26');
    it.on('04-03');
    await it.agree({ amount: 30, firstDate: '04-02' });
    expect(it.overdue()).toEqual([30, '04-02']);
  });

  test('follows changed terms, whatever was missed before the agreement', async () => {
    const it = await openSchedule(MONTHLY);
    it.on('05-01');
    await it.agree(terms);
    await it.paid(15, '05-18');
    it.on('05-19');
    await it.changeTerms({ amount: 30 });
    expect(it.next()).toEqual([15, '05-20']);
  });

  test('stays with the single date that it paid', async () => {
    const it = await openSchedule(SINGLE);
    await it.paid(25, '03-10');
    await it.agree({ amount: 20, firstDate: '03-15' });
    expect(it.next()).toEqual([20, '03-15']);
  });
});

test('an ended agreement can be taken up again only until a date is typed', async () => {
  const it = await openSchedule(MONTHLY);
  const agreement = await it.agree({ amount: 20, firstDate: '03-05' });
  const replaced = () =>
    isReplaced(agreement, { debt: it.debt(), history: it.history() });
  await it.run(setAgreementEnded(agreement, true));
  expect(replaced()).toBe(false);
  await it.retype({ dueDate: '04-01' });
  expect(replaced()).toBe(true);
});
