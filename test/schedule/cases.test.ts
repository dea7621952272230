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
  const it = await openSchedule(debt);
  it.agreement = await it.agree({ amount: 20, firstDate: '03-05', ...terms });
  return it;
}

const monthly = (fields, day) =>
  openSchedule(
    { dueDate: '03-10', repeat: 'monthly', desiredMinPayment: 25, ...fields },
    day,
  );

describe('agreed 20 weekly from 5 March', () => {
  test('a payment moves the date on, and deleting it moves the date and the reminders back', async () => {
    const it = await agreedWeekly();
    await it.set({ remindersOn: true });
    const payment = await it.paid(20, '03-05');
    expect([it.overdue(), it.next()]).toEqual([null, [20, '03-12']]);
    expect(it.debt().dueDate).toBe('2027-03-12');
    it.on('03-02');
    expect((await it.reminders())[0]).toBe('03-10');
    await it.remove(payment);
    expect(it.next()).toEqual([20, '03-05']);
    expect((await it.reminders()).slice(0, 2)).toEqual(['03-03', '03-10']);
  });

  test('missed dates are overdue while the next still comes, with its reminder', async () => {
    const it = await agreedWeekly();
    await it.set({ remindersOn: true });
    it.on('03-13');
    expect(it.overdue()).toEqual([40, '03-05']);
    expect(it.next()).toEqual([20, '03-19']);
    expect((await it.reminders())[0]).toBe('03-17');
  });

  test.each([
    [40, '03-11', {}, [20, '03-19']],
    [40, '03-05', {}, [20, '03-19']],
    [25, '03-05', {}, [15, '03-12']],
    [80, '03-05', {}, [20, '03-19']],
    [80, '03-05', { countsUntil: '03-26' }, [20, '04-02']],
    [80, '03-05', { countsUntil: '01-01' }, [20, '03-12']],
  ])('%d paid on %s, %j, leaves %j', async (amount, day, said, next) => {
    const it = await agreedWeekly();
    await it.paid(amount, day, said);
    expect([it.overdue(), it.next()]).toEqual([null, next]);
  });

  test('a part payment leaves the rest overdue', async () => {
    const it = await agreedWeekly();
    await it.paid(15, '03-05');
    it.on('03-06');
    expect(it.overdue()).toEqual([5, '03-05']);
    expect(it.next()).toEqual([20, '03-12']);
  });

  test('a balance of 50 ends it after 20, 20 and 10', async () => {
    const it = await agreedWeekly({}, { confirmedBalance: 50 });
    const dates = it.all();
    expect(dates).toEqual([
      [20, '03-05'],
      [20, '03-12'],
      [10, '03-19'],
    ]);
    for (const [amount, day] of dates) {
      await it.paid(amount, day);
    }
    expect([it.all(), it.debt().dueDate]).toEqual([[], null]);
    expect(closingStep(it.debt())).toBe('settle');
  });

  test('an offer makes nothing due until it is agreed', async () => {
    const it = await agreedWeekly({ standing: 'offered' });
    expect(it.debt()).toMatchObject({ dueDate: null, agreed: null });
    await it.correct(it.agreement, { standing: 'inWriting' });
    expect(it.next()).toEqual([20, '03-05']);
  });

  test('a skipped date is passed over, and the number of payments stays', async () => {
    const it = await agreedWeekly({ count: 3 });
    await it.skip('03-12');
    expect(it.all()).toEqual([
      [20, '03-05'],
      [20, '03-19'],
      [20, '03-26'],
    ]);
    await it.skip('03-05');
    it.on('03-13');
    expect([it.overdue(), it.next()]).toEqual([null, [20, '03-19']]);
    expect(lastDue(it.debt()).day).toBe('2027-04-02');
    await it.skip('03-12', false);
    expect(it.overdue()).toEqual([20, '03-12']);
  });

  test('a total ends it, sooner for what was paid extra, and then a new date is asked for', async () => {
    const it = await agreedWeekly({ total: 100 });
    await it.paid(70, '03-05', { countsUntil: '01-01' });
    expect(it.all()).toEqual([
      [20, '03-12'],
      [10, '03-19'],
    ]);
    await it.paid(30, '03-12');
    expect([it.all(), closingStep(it.debt())]).toEqual([[], 'newDate']);
    await it.retype({ dueDate: '04-01' });
    expect([it.next(), closingStep(it.debt())]).toEqual([[400, '04-01'], null]);
  });

  test('new terms start at the next date, make no arrears and count no payment twice', async () => {
    const it = await agreedWeekly({ total: 200 });
    await it.paid(20, '03-12');
    it.on('03-15');
    const newer = await it.changeTerms({ amount: 30 });
    expect([it.overdue(), it.next()]).toEqual([null, [30, '03-19']]);
    expect(it.debt().agreedLeft).toBe(18000);
    await it.run(deleteAgreement(newer));
    expect([it.overdue(), it.next()]).toEqual([
      [20, '03-12'],
      [20, '03-19'],
    ]);
  });

  test('a part payment toward the next date goes with it to the new terms', async () => {
    const it = await agreedWeekly({ total: 200 });
    await it.paid(20, '03-05');
    await it.paid(5, '03-10');
    await it.changeTerms({ amount: 30 });
    expect([it.next(), it.debt().agreedLeft]).toEqual([[25, '03-12'], 17500]);
  });

  test('ending it stops the dates, and does not bring back the one that it replaced', async () => {
    const it = await agreedWeekly({}, { dueDate: '03-02', repeat: 'weekly' });
    await it.run(setAgreementEnded(it.agreement, true));
    expect([it.all(), it.debt().dueDate]).toEqual([[], null]);
    await it.run(setAgreementEnded(it.agreement, false));
    expect(it.next()).toEqual([20, '03-05']);
  });

  test('what is due keeps its face value in another currency', async () => {
    const it = await agreedWeekly({ count: 3 });
    await it.paid(15, '03-05');
    await it.run(changeCurrency({ currency: 'JPY', exponent: 0 }));
    const copy = {
      partPaid: 15,
      agreedAmount: 20,
      agreedTotal: 60,
      agreedLeft: 45,
    };
    expect(it.debt()).toMatchObject(copy);
    await it.retype({ notes: 'Replayed' });
    expect(it.debt()).toMatchObject(copy);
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
    const it = await monthly();
    for (const [amount, day] of payments) {
      await it.paid(amount, day);
    }
    it.on('03-13');
    expect([it.overdue(), it.next()]).toEqual([null, [25, '04-10']]);
  });

  test('a payment older than the schedule does not cover its first date', async () => {
    const it = await monthly();
    await it.pay(25, '02-10', { inBalance: true });
    expect(it.next()).toEqual([25, '03-10']);
  });

  test('a newer one does, however far off that is', async () => {
    const it = await monthly({}, '01-05');
    await it.paid(25, '01-05');
    expect(it.next()).toEqual([25, '04-10']);
  });

  test.each([
    ['03-26', {}, '04-10'],
    ['03-27', {}, '05-10'],
    ['03-15', { paidFor: '04-10' }, '05-10'],
  ])('a second payment on %s, %j, leaves %s', async (day, said, next) => {
    const it = await monthly();
    await it.paid(25, '03-10');
    await it.paid(25, day, said);
    expect(it.next()).toEqual([25, next]);
  });

  test('a payment holds as many dates as whole minimums', async () => {
    const it = await monthly();
    await it.paid(99, '03-10', { countsUntil: '12-10' });
    expect(it.next()).toEqual([25, '06-10']);
    await it.retype({ desiredMinPayment: 60 });
    expect(it.all(2)).toEqual([
      [60, '06-10'],
      [60, '07-10'],
    ]);
  });

  test('deleting the first of two payments lets the second cover the date', async () => {
    const it = await monthly();
    const first = await it.paid(10, '03-01');
    await it.paid(25, '03-05');
    await it.remove(first);
    expect(it.next()).toEqual([25, '04-10']);
  });

  test('a typed date is the next one due, whatever was paid or deleted before', async () => {
    const it = await monthly();
    await it.paid(25, '03-09');
    const last = await it.paid(25, '03-10');
    await it.retype({ dueDate: '03-10' });
    await it.remove(last);
    expect(it.next()).toEqual([25, '03-10']);
    await it.paid(25, '03-10');
    expect(it.next()).toEqual([25, '04-10']);
  });

  test('a new frequency runs from the date that is due', async () => {
    const it = await monthly();
    await it.paid(25, '03-10');
    it.on('04-01');
    await it.retype({ repeat: 'weekly' });
    expect(it.all(2)).toEqual([
      [25, '04-10'],
      [25, '04-17'],
    ]);
  });

  test('it ends when the balance reaches 0', async () => {
    const it = await monthly({ confirmedBalance: 30 });
    expect(it.all()).toEqual([
      [25, '03-10'],
      [5, '04-10'],
    ]);
    await it.paid(30, '03-10');
    expect([it.all(), it.debt().dueDate]).toEqual([[], null]);
  });

  test('a payment that covered one of its dates does not count toward an agreement too', async () => {
    const it = await monthly();
    await it.paid(25, '03-10');
    await it.agree({ amount: 20, firstDate: '03-15' });
    expect(it.next()).toEqual([20, '03-15']);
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
    const it = await monthly({ repeat: 'none', desiredMinPayment });
    await it.paid(part, '03-08');
    expect(it.next()).toEqual([rest, '03-10']);
    await it.paid(rest, '03-12');
    expect([it.all(), it.debt().dueDate]).toEqual([[], '2027-03-10']);
  },
);

test('31 January 2028 leads to 29 February, and then to 31 March', async () => {
  const it = await monthly();
  const debtId = it.debt().id;
  await it.run(editDebt(debtId, { dueDate: '2028-01-31' }));
  for (const next of ['2028-02-29', '2028-03-31']) {
    const day = it.debt().dueDate;
    it.phone.set({ now: Date.parse(day) });
    const details = { ...UNANSWERED, amount: 2500, day };
    await it.run(saveMovement({ form: 'payments', debtId }, details));
    expect(it.next()).toEqual([25, next]);
  }
});

test('new terms that start on 28 February keep the 31st', async () => {
  const it = await openSchedule({}, '01-20');
  await it.agree({ amount: 20, frequency: 'monthly', firstDate: '01-31' });
  await it.paid(20, '01-31');
  await it.changeTerms({ amount: 30 });
  expect(it.all(2)).toEqual([
    [30, '02-28'],
    [30, '03-31'],
  ]);
});

test('an agreement that is entered late counts the payments from seven days before its first date', async () => {
  const it = await openSchedule(
    { confirmedBalance: 3000, dueDate: '01-10' },
    '01-01',
  );
  for (const day of ['02-02', '02-03', '03-10', '04-12']) {
    await it.paid(189.9, day);
  }
  await it.agree({
    amount: 189.9,
    frequency: 'monthly',
    firstDate: '02-10',
    count: 12,
  });
  expect([it.overdue(), it.next()]).toEqual([null, [189.9, '05-10']]);
  const due = upcomingOn(it.debt(), '2027-04-12');
  expect(dueRemark(it.debt(), due, wording)).toBe('4 of 12');
});

test('the last payment takes up what rounding down left over', async () => {
  const it = await agreedWeekly({ amount: 33.33, count: 3, total: 100 });
  expect(it.all().map(([amount]) => amount)).toEqual([33.33, 33.33, 33.34]);
});

test('a settlement of 3,200 for 1,280 in three leaves nothing said of the rest', async () => {
  const it = await openSchedule({ confirmedBalance: 3200 }, '02-20');
  await it.agree({
    amount: 426.67,
    frequency: 'monthly',
    firstDate: '03-01',
    count: 3,
    total: 1280,
    settles: true,
  });
  await it.paid(426.67, '03-01');
  await it.paid(426.67, '04-01');
  expect([it.all(), closingStep(it.debt())]).toEqual([
    [[426.66, '05-01']],
    null,
  ]);
  await it.paid(426.66, '05-01');
  expect([it.all(), closingStep(it.debt())]).toEqual([[], 'settle']);

  await it.run(setSettled(it.debt().id, true));
  expect(settledText(it.debt(), wording)).toBe(
    'Settled on May 1, 2027, $1,280.00 paid',
  );
  const rows = Object.entries(it.history()).map(([table, { records }]) => [
    table,
    records,
  ]);
  for (const format of ['text', 'csv', 'pdf']) {
    const text = exported(format, {
      debts: [it.debt()],
      ...Object.fromEntries(rows),
    });
    expect(text).toMatch(/1,?280/);
    expect(text).not.toMatch(/1,?920/);
  }
});

test('nothing is due on a settled debt', async () => {
  const it = await agreedWeekly();
  await it.set({ remindersOn: true });
  await it.run(setSettled(it.debt().id, true));
  expect([it.all(), await it.reminders()]).toEqual([[], []]);
});

describe('reminders, on 1 March at 10:00 with a lead of 2 days', () => {
  async function dueOn(dueDate, fields, time = '10:00') {
    const it = await openSchedule({ dueDate, ...fields });
    it.at = hour => it.phone.set({ now: Date.parse(`2027-03-01T${hour}Z`) });
    it.at(time);
    await it.set({ remindersOn: true });
    return it;
  }

  test('a date inside the lead time gets the next 09:00, and no other', async () => {
    const it = await dueOn('03-03');
    expect(await it.reminders()).toEqual(['03-02']);
    it.on('03-02');
    expect(await it.reminders()).toEqual([]);
  });

  test('a longer lead loses none', async () => {
    const it = await dueOn('03-04');
    await it.set({ reminderLeadDays: 7 });
    expect(await it.reminders()).toEqual(['03-02']);
  });

  test('a shorter lead, or switching them off and on, gives no second one', async () => {
    const it = await dueOn('03-03', {}, '08:00');
    expect(await it.reminders()).toEqual(['03-01']);
    it.at('10:00');
    for (const change of [
      { reminderLeadDays: 1 },
      { remindersOn: false },
      { remindersOn: true },
    ]) {
      await it.set(change);
      expect(await it.reminders()).toEqual([]);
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
