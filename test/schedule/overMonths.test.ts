// What is due when the ledger, a typed due date and an agreement meet.
import { isReplaced } from '@/domain/agreements/agreement';
import { setAgreementEnded } from '@/store/agreements/agreements';
import { exported } from '../support/summary';
import { openSchedule } from './schedule';

const MONTHLY = { dueDate: '03-10', repeat: 'monthly', desiredMinPayment: 25 };
const SINGLE = { dueDate: '03-10', desiredMinPayment: 25 };
const standing = owed => [owed.overdue(), owed.next()];

describe('a debt that was paid off and is owed again', () => {
  test('has no arrears for the months in which nothing was owed', async () => {
    const owed = await openSchedule(MONTHLY);
    await owed.paid(500, '03-10');
    owed.on('08-01');
    const balance = await owed.retype({ confirmedBalance: 300 });
    expect(standing(owed)).toEqual([null, [25, '08-10']]);
    const payment = await owed.paid(25, '08-09');
    expect(standing(owed)).toEqual([null, [25, '09-10']]);
    await owed.remove(payment);
    await owed.remove(balance);
    expect(standing(owed)).toEqual([null, null]);
  });

  test('takes its agreement up at the next date', async () => {
    const owed = await openSchedule({ confirmedBalance: 20 });
    await owed.agree({ amount: 20, firstDate: '03-05' });
    await owed.paid(20, '03-05');
    owed.on('04-01');
    await owed.charge(12, '04-01');
    expect(standing(owed)).toEqual([null, [12, '04-02']]);
  });

  test('is not overdue since a single date that was paid', async () => {
    const owed = await openSchedule({ dueDate: '03-10' });
    const payment = await owed.paid(500, '03-09');
    owed.on('05-01');
    await owed.charge(12, '05-01');
    expect(standing(owed)).toEqual([null, null]);
    await owed.remove(payment);
    expect(owed.overdue()).toEqual([512, '03-10']);
  });

  test('keeps a date that was paid ahead', async () => {
    const owed = await openSchedule(MONTHLY);
    await owed.paid(500, '03-05');
    owed.on('03-08');
    await owed.charge(60, '03-08');
    expect(standing(owed)).toEqual([null, [25, '04-10']]);
  });

  test('keeps its arrears when the 0 was a slip, put right that day', async () => {
    const owed = await openSchedule(MONTHLY);
    owed.on('04-20');
    await owed.retype({ confirmedBalance: 0 });
    await owed.retype({ confirmedBalance: 500 });
    expect(owed.overdue()).toEqual([50, '03-10']);
  });

  test('keeps a past date that is typed with the new balance', async () => {
    const owed = await openSchedule(MONTHLY);
    await owed.paid(500, '03-10');
    owed.on('08-01');
    await owed.retype({ confirmedBalance: 300, dueDate: '07-10' });
    expect(owed.overdue()).toEqual([25, '07-10']);
  });
});

test.each([50, null])(
  'a single date that was paid stays paid when the minimum becomes %s',
  async desiredMinPayment => {
    const owed = await openSchedule(SINGLE);
    await owed.paid(25, '03-10');
    owed.on('06-01');
    await owed.retype({ desiredMinPayment });
    expect([owed.all(), owed.debt().dueDate]).toEqual([[], '2027-03-10']);
    await owed.retype({ dueDate: '06-10' });
    expect(owed.all()).toEqual([[desiredMinPayment ?? 475, '06-10']]);
  },
);

describe('a payment in the week before an agreement’s first date', () => {
  const terms = { amount: 40, frequency: 'monthly', firstDate: '05-20' };

  test('counts toward one entered late, though older dates were missed', async () => {
    const owed = await openSchedule(MONTHLY);
    await owed.paid(40, '05-18');
    owed.on('05-25');
    await owed.agree(terms);
    expect(standing(owed)).toEqual([null, [40, '06-20']]);
  });

  test('counts too when it is recorded afterwards', async () => {
    const owed = await openSchedule(MONTHLY);
    owed.on('05-25');
    await owed.agree(terms);
    await owed.pay(40, '05-18', { paidFor: '05-20' });
    expect(standing(owed)).toEqual([null, [40, '06-20']]);
  });

  test('stays with the earlier terms when it was made for one of their dates', async () => {
    const owed = await openSchedule();
    await owed.agree({ amount: 20, firstDate: '03-05' });
    await owed.paid(20, '03-05');
    owed.on('03-13');
    await owed.agree({ amount: 30, firstDate: '03-12' });
    expect(owed.overdue()).toEqual([30, '03-12']);
  });

  test('stays with them too when it was made on time but went to older arrears', async () => {
    const owed = await openSchedule();
    await owed.agree({ amount: 20, firstDate: '03-05' });
    await owed.paid(20, '03-26');
    owed.on('04-03');
    await owed.agree({ amount: 30, firstDate: '04-02' });
    expect(owed.overdue()).toEqual([30, '04-02']);
  });

  test('follows changed terms, whatever was missed before the agreement', async () => {
    const owed = await openSchedule(MONTHLY);
    owed.on('05-01');
    await owed.agree(terms);
    await owed.paid(15, '05-18');
    owed.on('05-19');
    await owed.changeTerms({ amount: 30 });
    expect(owed.next()).toEqual([15, '05-20']);
  });

  test('stays with the single date that it paid', async () => {
    const owed = await openSchedule(SINGLE);
    await owed.paid(25, '03-10');
    await owed.agree({ amount: 20, firstDate: '03-15' });
    expect(owed.next()).toEqual([20, '03-15']);
  });
});

test('an ended agreement can be taken up again only until a date is typed', async () => {
  const owed = await openSchedule(MONTHLY);
  const agreement = await owed.agree({ amount: 20, firstDate: '03-05' });
  const replaced = () =>
    isReplaced(agreement, { debt: owed.debt(), history: owed.history() });
  await owed.run(setAgreementEnded(agreement, true));
  expect(replaced()).toBe(false);
  await owed.retype({ dueDate: '04-01' });
  expect(replaced()).toBe(true);
});

test.each([
  ['02-23', {}],
  ['02-10', { paidFor: '03-05' }],
])(
  'skipping the first date keeps a payment of %s, %j, in the total',
  async (day, said) => {
    const owed = await openSchedule();
    await owed.agree({ amount: 20, firstDate: '03-05', count: 3 });
    await owed.pay(15, day, { inBalance: false, ...said });
    expect(owed.debt().agreedLeft).toBe(4500);
    await owed.skip('03-05');
    expect(owed.debt().agreedLeft).toBe(4500);
    expect(owed.all()).toEqual([
      [20, '03-12'],
      [20, '03-19'],
      [5, '03-26'],
    ]);
  },
);

describe('a finished agreement that loses a payment after a new date was typed', () => {
  async function reopened() {
    const owed = await openSchedule();
    const agreement = await owed.agree({
      amount: 20,
      firstDate: '03-05',
      count: 2,
    });
    await owed.paid(20, '03-05');
    const last = await owed.paid(20, '03-12');
    await owed.retype({ ...MONTHLY, dueDate: '04-10' });
    owed.on('03-15');
    expect(standing(owed)).toEqual([null, [25, '04-10']]);
    await owed.remove(last);
    return { owed, agreement };
  }

  test('is in force again, and no export calls it paid', async () => {
    const { owed, agreement } = await reopened();
    const [debt, history] = [owed.debt(), owed.history()];
    expect(standing(owed)).toEqual([[20, '03-12'], null]);
    expect(isReplaced(agreement, { debt, history })).toBe(false);
    const text = exported('text', {
      debts: [debt],
      agreements: history.agreements.records,
      payments: history.payments.records,
    });
    expect(text).toContain('1 of 2 paid');
    expect(text).not.toContain('Paid in full');
  });

  test('gives way to that date once it is paid, and counts no payment twice', async () => {
    const { owed } = await reopened();
    await owed.paid(20, '03-15');
    expect(standing(owed)).toEqual([null, [25, '04-10']]);
  });

  test('gives way to that date once it is ended', async () => {
    const { owed, agreement } = await reopened();
    await owed.run(setAgreementEnded(agreement, true));
    expect(standing(owed)).toEqual([null, [25, '04-10']]);
  });
});
