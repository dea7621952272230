import { settledText } from '@/domain/ledger/words';
import { closingStep, lastDue, upcomingOn } from '@/domain/schedule/due';
import { dueRemark } from '@/domain/schedule/words';
import {
  deleteAgreement,
  setAgreementEnded,
} from '@/store/agreements/agreements';
import { setSettled } from '@/store/debtState';
import { editDebt } from '@/store/debts/debts';
import { saveMovement } from '@/store/ledger/entries';
import { changeCurrency } from '@/store/settings/settings';
import { UNANSWERED } from '../ledger/account';
import { exported, wording } from '../support/summary';
import { openSchedule } from './schedule';

async function agreedWeekly(terms, debt) {
  const owed = await openSchedule(debt);
  owed.agreement = await owed.agree({
    amount: 20,
    firstDate: '03-05',
    ...terms,
  });
  return owed;
}

const monthly = (fields, day) =>
  openSchedule(
    { dueDate: '03-10', repeat: 'monthly', desiredMinPayment: 25, ...fields },
    day,
  );

describe('agreed 20 weekly from 5 March', () => {
  test('a payment moves the date on, and deleting it moves the date and the reminders back', async () => {
    const owed = await agreedWeekly();
    await owed.set({ remindersOn: true });
    const payment = await owed.paid(20, '03-05');
    expect([owed.overdue(), owed.next()]).toEqual([null, [20, '03-12']]);
    expect(owed.debt().dueDate).toBe('2027-03-12');
    owed.on('03-02');
    expect((await owed.reminders())[0]).toBe('03-10');
    await owed.remove(payment);
    expect(owed.next()).toEqual([20, '03-05']);
    expect((await owed.reminders()).slice(0, 2)).toEqual(['03-03', '03-10']);
  });

  test('missed dates are overdue while the next still comes, with its reminder', async () => {
    const owed = await agreedWeekly();
    await owed.set({ remindersOn: true });
    owed.on('03-13');
    expect(owed.overdue()).toEqual([40, '03-05']);
    expect(owed.next()).toEqual([20, '03-19']);
    expect((await owed.reminders())[0]).toBe('03-17');
  });

  test.each([
    [40, '03-11', {}, [20, '03-19']],
    [40, '03-05', {}, [20, '03-19']],
    [25, '03-05', {}, [15, '03-12']],
    [80, '03-05', {}, [20, '03-19']],
    [80, '03-05', { countsUntil: '03-26' }, [20, '04-02']],
    [80, '03-05', { countsUntil: '01-01' }, [20, '03-12']],
  ])('%d paid on %s, %j, leaves %j', async (amount, day, said, next) => {
    const owed = await agreedWeekly();
    await owed.paid(amount, day, said);
    expect([owed.overdue(), owed.next()]).toEqual([null, next]);
  });

  test('a part payment leaves the rest overdue', async () => {
    const owed = await agreedWeekly();
    await owed.paid(15, '03-05');
    owed.on('03-06');
    expect(owed.overdue()).toEqual([5, '03-05']);
    expect(owed.next()).toEqual([20, '03-12']);
  });

  test('a balance of 50 ends it after 20, 20 and 10', async () => {
    const owed = await agreedWeekly({}, { confirmedBalance: 50 });
    const dates = owed.all();
    expect(dates).toEqual([
      [20, '03-05'],
      [20, '03-12'],
      [10, '03-19'],
    ]);
    for (const [amount, day] of dates) {
      await owed.paid(amount, day);
    }
    expect([owed.all(), owed.debt().dueDate]).toEqual([[], null]);
    expect(closingStep(owed.debt())).toBe('settle');
  });

  test('an offer makes nothing due until it is agreed', async () => {
    const owed = await agreedWeekly({ standing: 'offered' });
    expect(owed.debt()).toMatchObject({ dueDate: null, agreed: null });
    await owed.correct(owed.agreement, { standing: 'inWriting' });
    expect(owed.next()).toEqual([20, '03-05']);
  });

  test('a skipped date is passed over, and the number of payments stays', async () => {
    const owed = await agreedWeekly({ count: 3 });
    await owed.skip('03-12');
    expect(owed.all()).toEqual([
      [20, '03-05'],
      [20, '03-19'],
      [20, '03-26'],
    ]);
    await owed.skip('03-05');
    owed.on('03-13');
    expect([owed.overdue(), owed.next()]).toEqual([null, [20, '03-19']]);
    expect(lastDue(owed.debt()).day).toBe('2027-04-02');
    await owed.skip('03-12', false);
    expect(owed.overdue()).toEqual([20, '03-12']);
  });

  test('a total ends it, sooner for what was paid extra, and then a new date is asked for', async () => {
    const owed = await agreedWeekly({ total: 100 });
    await owed.paid(70, '03-05', { countsUntil: '01-01' });
    expect(owed.all()).toEqual([
      [20, '03-12'],
      [10, '03-19'],
    ]);
    await owed.paid(30, '03-12');
    expect([owed.all(), closingStep(owed.debt())]).toEqual([[], 'newDate']);
    await owed.retype({ dueDate: '04-01' });
    expect([owed.next(), closingStep(owed.debt())]).toEqual([
      [400, '04-01'],
      null,
    ]);
  });

  test('new terms start at the next date, make no arrears and count no payment twice', async () => {
    const owed = await agreedWeekly({ total: 200 });
    await owed.paid(20, '03-12');
    owed.on('03-15');
    const newer = await owed.changeTerms({ amount: 30 });
    expect([owed.overdue(), owed.next()]).toEqual([null, [30, '03-19']]);
    expect(owed.debt().agreedLeft).toBe(18000);
    await owed.run(deleteAgreement(newer));
    expect([owed.overdue(), owed.next()]).toEqual([
      [20, '03-12'],
      [20, '03-19'],
    ]);
  });

  test('a part payment toward the next date goes with it to the new terms', async () => {
    const owed = await agreedWeekly({ total: 200 });
    await owed.paid(20, '03-05');
    await owed.paid(5, '03-10');
    await owed.changeTerms({ amount: 30 });
    expect([owed.next(), owed.debt().agreedLeft]).toEqual([
      [25, '03-12'],
      17500,
    ]);
  });

  test('ending it stops the dates, and does not bring back the one that it replaced', async () => {
    const owed = await agreedWeekly({}, { dueDate: '03-02', repeat: 'weekly' });
    await owed.run(setAgreementEnded(owed.agreement, true));
    expect([owed.all(), owed.debt().dueDate]).toEqual([[], null]);
    await owed.run(setAgreementEnded(owed.agreement, false));
    expect(owed.next()).toEqual([20, '03-05']);
  });

  test('what is due keeps its face value in another currency', async () => {
    const owed = await agreedWeekly({ count: 3 });
    await owed.paid(15, '03-05');
    await owed.run(changeCurrency({ currency: 'JPY', exponent: 0 }));
    const copy = {
      partPaid: 15,
      agreedAmount: 20,
      agreedTotal: 60,
      agreedLeft: 45,
    };
    expect(owed.debt()).toMatchObject(copy);
    await owed.retype({ notes: 'Replayed' });
    expect(owed.debt()).toMatchObject(copy);
  });
});

describe('monthly from 10 March, with a desired minimum of 25', () => {
  test.each([
    [[[100, '03-12']]],
    [
      [
        [10, '03-01'],
        [25, '03-05'],
      ],
    ],
    [
      [
        [10, '03-10'],
        [15, '03-11'],
      ],
    ],
  ])('%j leaves 10 April', async payments => {
    const owed = await monthly();
    for (const [amount, day] of payments) {
      await owed.paid(amount, day);
    }
    owed.on('03-13');
    expect([owed.overdue(), owed.next()]).toEqual([null, [25, '04-10']]);
  });

  test('a payment older than the schedule does not cover its first date', async () => {
    const owed = await monthly();
    await owed.pay(25, '02-10', { inBalance: true });
    expect(owed.next()).toEqual([25, '03-10']);
  });

  test('a newer one does, however far off that is', async () => {
    const owed = await monthly({}, '01-05');
    await owed.paid(25, '01-05');
    expect(owed.next()).toEqual([25, '04-10']);
  });

  test.each([
    ['03-26', {}, '04-10'],
    ['03-27', {}, '05-10'],
    ['03-15', { paidFor: '04-10' }, '05-10'],
  ])('a second payment on %s, %j, leaves %s', async (day, said, next) => {
    const owed = await monthly();
    await owed.paid(25, '03-10');
    await owed.paid(25, day, said);
    expect(owed.next()).toEqual([25, next]);
  });

  test('a payment holds as many dates as whole minimums', async () => {
    const owed = await monthly();
    await owed.paid(99, '03-10', { countsUntil: '12-10' });
    expect(owed.next()).toEqual([25, '06-10']);
    await owed.retype({ desiredMinPayment: 60 });
    expect(owed.all(2)).toEqual([
      [60, '06-10'],
      [60, '07-10'],
    ]);
  });

  test('deleting the first of two payments lets the second cover the date', async () => {
    const owed = await monthly();
    const first = await owed.paid(10, '03-01');
    await owed.paid(25, '03-05');
    await owed.remove(first);
    expect(owed.next()).toEqual([25, '04-10']);
  });

  test('a typed date is the next one due, whatever was paid or deleted before', async () => {
    const owed = await monthly();
    await owed.paid(25, '03-09');
    const last = await owed.paid(25, '03-10');
    await owed.retype({ dueDate: '03-10' });
    await owed.remove(last);
    expect(owed.next()).toEqual([25, '03-10']);
    await owed.paid(25, '03-10');
    expect(owed.next()).toEqual([25, '04-10']);
  });

  test('a new frequency runs from the date that is due', async () => {
    const owed = await monthly();
    await owed.paid(25, '03-10');
    owed.on('04-01');
    await owed.retype({ repeat: 'weekly' });
    expect(owed.all(2)).toEqual([
      [25, '04-10'],
      [25, '04-17'],
    ]);
  });

  test('it ends when the balance reaches 0', async () => {
    const owed = await monthly({ confirmedBalance: 30 });
    expect(owed.all()).toEqual([
      [25, '03-10'],
      [5, '04-10'],
    ]);
    await owed.paid(30, '03-10');
    expect([owed.all(), owed.debt().dueDate]).toEqual([[], null]);
  });

  test('a payment that covered one of its dates does not count toward an agreement too', async () => {
    const owed = await monthly();
    await owed.paid(25, '03-10');
    await owed.agree({ amount: 20, firstDate: '03-15' });
    expect(owed.next()).toEqual([20, '03-15']);
  });
});

test.each([
  [{}, 25],
  [{ desiredMinPayment: null }, null],
  [{ desiredMinPayment: null, repeat: 'none' }, 500],
  [{ desiredMinPayment: null, repeat: 'none', disputedAmount: 200 }, 300],
  [{ disputedAmount: 490 }, 10],
  [{ disputedAmount: 500 }, null],
  [{ confirmedBalance: null }, 25],
  [{ reviewFlags: ['desiredMinPayment'] }, null],
  [{ reviewFlags: ['confirmedBalance'] }, null],
  [{ reviewFlags: ['disputedAmount'] }, null],
  [{ reviewFlags: ['dueDate'] }, 25],
])('with no agreement and %j, the amount due is %s', async (fields, amount) => {
  expect((await monthly(fields)).next()).toEqual([amount, '03-10']);
});

test.each([
  [25, 10, 15],
  [null, 100, 400],
])(
  'a single date with a minimum of %s stays, but is not due once that is paid',
  async (desiredMinPayment, part, rest) => {
    const owed = await monthly({ repeat: 'none', desiredMinPayment });
    await owed.paid(part, '03-08');
    expect(owed.next()).toEqual([rest, '03-10']);
    await owed.paid(rest, '03-12');
    expect([owed.all(), owed.debt().dueDate]).toEqual([[], '2027-03-10']);
  },
);

test('31 January 2028 leads to 29 February, and then to 31 March', async () => {
  const owed = await monthly();
  const debtId = owed.debt().id;
  await owed.run(editDebt(debtId, { dueDate: '2028-01-31' }));
  for (const next of ['2028-02-29', '2028-03-31']) {
    const day = owed.debt().dueDate;
    owed.phone.set({ now: Date.parse(day) });
    const details = { ...UNANSWERED, amount: 2500, day };
    await owed.run(saveMovement({ form: 'payments', debtId }, details));
    expect(owed.next()).toEqual([25, next]);
  }
});

test('new terms that start on 28 February keep the 31st', async () => {
  const owed = await openSchedule({}, '01-20');
  await owed.agree({ amount: 20, frequency: 'monthly', firstDate: '01-31' });
  await owed.paid(20, '01-31');
  await owed.changeTerms({ amount: 30 });
  expect(owed.all(2)).toEqual([
    [30, '02-28'],
    [30, '03-31'],
  ]);
});

test('an agreement that is entered late counts the payments from seven days before its first date', async () => {
  const owed = await openSchedule(
    { confirmedBalance: 3000, dueDate: '01-10' },
    '01-01',
  );
  for (const day of ['02-02', '02-03', '03-10', '04-12']) {
    await owed.paid(189.9, day);
  }
  await owed.agree({
    amount: 189.9,
    frequency: 'monthly',
    firstDate: '02-10',
    count: 12,
  });
  expect([owed.overdue(), owed.next()]).toEqual([null, [189.9, '05-10']]);
  const due = upcomingOn(owed.debt(), '2027-04-12');
  expect(dueRemark(owed.debt(), due, wording)).toBe('4 of 12');
});

test('the last payment takes up what rounding down left over', async () => {
  const owed = await agreedWeekly({ amount: 33.33, count: 3, total: 100 });
  expect(owed.all().map(([amount]) => amount)).toEqual([33.33, 33.33, 33.34]);
});

test('a settlement of 3,200 for 1,280 in three leaves nothing said of the rest', async () => {
  const owed = await openSchedule({ confirmedBalance: 3200 }, '02-20');
  await owed.agree({
    amount: 426.67,
    frequency: 'monthly',
    firstDate: '03-01',
    count: 3,
    total: 1280,
    settles: true,
  });
  await owed.paid(426.67, '03-01');
  await owed.paid(426.67, '04-01');
  expect([owed.all(), closingStep(owed.debt())]).toEqual([
    [[426.66, '05-01']],
    null,
  ]);
  await owed.paid(426.66, '05-01');
  expect([owed.all(), closingStep(owed.debt())]).toEqual([[], 'settle']);

  await owed.run(setSettled(owed.debt().id, true));
  expect(settledText(owed.debt(), wording)).toBe(
    'Settled on May 1, 2027, $1,280.00 paid',
  );
  const rows = Object.entries(owed.history()).map(([table, { records }]) => [
    table,
    records,
  ]);
  for (const format of ['text', 'csv', 'pdf']) {
    const text = exported(format, {
      debts: [owed.debt()],
      ...Object.fromEntries(rows),
    });
    expect(text).toMatch(/1,?280/);
    expect(text).not.toMatch(/1,?920/);
  }
});

test('nothing is due on a settled debt', async () => {
  const owed = await agreedWeekly();
  await owed.set({ remindersOn: true });
  await owed.run(setSettled(owed.debt().id, true));
  expect([owed.all(), await owed.reminders()]).toEqual([[], []]);
});

describe('reminders, on 1 March at 10:00 with a lead of 2 days', () => {
  async function dueOn(dueDate, fields, time = '10:00') {
    const owed = await openSchedule({ dueDate, ...fields });
    owed.at = hour =>
      owed.phone.set({ now: Date.parse(`2027-03-01T${hour}Z`) });
    owed.at(time);
    await owed.set({ remindersOn: true });
    return owed;
  }

  test('a date inside the lead time gets the next 09:00, and no other', async () => {
    const owed = await dueOn('03-03');
    expect(await owed.reminders()).toEqual(['03-02']);
    owed.on('03-02');
    expect(await owed.reminders()).toEqual([]);
  });

  test('a longer lead loses none', async () => {
    const owed = await dueOn('03-04');
    await owed.set({ reminderLeadDays: 7 });
    expect(await owed.reminders()).toEqual(['03-02']);
  });

  test('a shorter lead, or switching them off and on, gives no second one', async () => {
    const owed = await dueOn('03-03', {}, '08:00');
    expect(await owed.reminders()).toEqual(['03-01']);
    owed.at('10:00');
    for (const change of [
      { reminderLeadDays: 1 },
      { remindersOn: false },
      { remindersOn: true },
    ]) {
      await owed.set(change);
      expect(await owed.reminders()).toEqual([]);
    }
  });

  test('a date that is today gets none', async () => {
    expect(await (await dueOn('03-01')).reminders()).toEqual([]);
  });

  test('they go on though the app is never opened again', async () => {
    const reminders = await (
      await dueOn('03-10', { repeat: 'monthly' })
    ).reminders();
    expect(reminders.slice(0, 3)).toEqual(['03-08', '04-08', '05-08']);
    expect([reminders.length, reminders[49]]).toEqual([50, '2031-04-08']);
  });
});
