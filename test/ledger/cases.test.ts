import { unexplained } from '@/domain/ledger/lines';
import { aboveBalanceAt, stepsOf } from '@/domain/ledger/overTime';
import { insert } from '@/domain/records';
import { setSettled } from '@/store/debtState';
import { queued } from '@/store/job';
import { Refusal } from '@/store/refusal';
import { changeCurrency } from '@/store/settings/settings';
import { aDecision } from '../support/records';
import { noonOf, openAccount } from './account';

const withBalance = (confirmedBalance, day) =>
  openAccount({ confirmedBalance }, day);
const withDispute = () =>
  openAccount({ confirmedBalance: 500, disputedAmount: 200 });
const gapOf = (account, { entry }) =>
  unexplained(account.ledger().lineOf.get(entry.id)) / 100;
/** An entry with a question left open is not saved. */
const expectAsks = saving => expect(saving).rejects.toBeInstanceOf(Refusal);

describe('the balance', () => {
  test('counts a payment after a statement that arrives later', async () => {
    const account = await withBalance(600);
    await account.pay(50, '03-22');
    const statement = await account.retype({
      confirmedBalance: 612,
      asOf: '03-20',
    });
    expect(await account.figures()).toEqual([562, 0]);
    expect(gapOf(account, statement)).toBe(12);
    await account.remove(statement);
    expect(await account.figures()).toEqual([550, 0]);
  });

  test('is the statement’s when the payment came before it, until a fee explains the gap', async () => {
    const account = await withBalance(600);
    await account.pay(50, '03-10');
    const statement = await account.retype({
      confirmedBalance: 612,
      asOf: '03-20',
    });
    expect(await account.figures()).toEqual([612, 0]);
    expect(gapOf(account, statement)).toBe(62);
    await account.charge(62, '03-15', { inBalance: true });
    expect(await account.figures()).toEqual([612, 0]);
    expect(gapOf(account, statement)).toBe(0);
  });

  test.each([
    [true, 600],
    [false, 550],
  ])('asks about an older payment: included %s', async (inBalance, left) => {
    const account = await withBalance(600);
    await expectAsks(account.pay(50, '02-10'));
    const payment = await account.pay(50, '02-10', { inBalance });
    await account.edit(payment, { note: 'By transfer' });
    expect(await account.figures()).toEqual([left, 0]);
    await account.edit(payment, { inBalance: !inBalance });
    expect(await account.figures()).toEqual([1150 - left, 0]);
  });

  test.each([
    [true, 400],
    [false, 300],
  ])(
    'asks about a payment of its day: included %s',
    async (inBalance, left) => {
      const account = await withBalance(500, '03-31');
      const retyped = await account.retype({ confirmedBalance: 400 });
      await expectAsks(account.pay(100, '03-31'));
      await account.pay(100, '03-31', { inBalance });
      expect(await account.figures()).toEqual([left, 0]);
      await account.remove(retyped);
      expect(await account.figures()).toEqual([400, 0]);
    },
  );

  test('includes what was recorded earlier on its day', async () => {
    const account = await withBalance(500);
    await account.pay(100, '03-31');
    await account.retype({ confirmedBalance: 410 });
    expect(await account.figures()).toEqual([410, 0]);
  });

  test('leaves a payment out of the earlier statements too', async () => {
    const account = await withBalance(600);
    const later = await account.retype({ confirmedBalance: 612 });
    await account.pay(50, '02-10', { inBalance: false });
    await account.remove(later);
    expect(await account.figures()).toEqual([550, 0]);
  });

  test('asks again when a payment is dated back across it', async () => {
    const account = await withBalance(600);
    const payment = await account.pay(50, '03-05');
    await expectAsks(account.edit(payment, { day: '02-20' }));
    await account.edit(payment, { day: '02-20', inBalance: true });
    expect(await account.figures()).toEqual([600, 0]);
    await account.edit(payment, { day: '03-05' });
    expect(await account.figures()).toEqual([550, 0]);
  });

  test('does not ask about a payment from a decision saved after it', async () => {
    const account = await withBalance(500, '03-31');
    const [earlier, later] = [-1, 1].map(ms =>
      aDecision(account.debt(), { createdAt: noonOf('03-31') + ms }),
    );
    await account.store.run(
      queued(({ write }) =>
        write([earlier, later].map(row => insert('decisions', row))),
      ),
    );
    await expectAsks(account.pay(100, '03-31', { decisionId: earlier.id }));
    const { entry } = await account.pay(100, '03-31', { decisionId: later.id });
    expect(entry.decisionId).toBe(later.id);
    expect(await account.figures()).toEqual([400, 0]);
  });

  test('is unknown with none stated, or with a blank one', async () => {
    const account = await withBalance(null);
    await account.pay(50, '03-02');
    expect(await account.figures()).toEqual([null, 0]);
    await account.retype({ confirmedBalance: 300, asOf: '03-01' });
    expect(await account.figures()).toEqual([250, 0]);
    await account.retype({ confirmedBalance: null });
    await account.pay(50, '03-03');
    expect(await account.figures()).toEqual([null, 0]);
  });

  test('stops at 0, with what was overpaid beside it', async () => {
    const account = await withBalance(100);
    await account.pay(150, '03-02');
    await account.charge(30, '03-03');
    expect(account.debt()).toMatchObject({
      confirmedBalance: 0,
      overpaid: 2000,
    });
  });

  test('may not pass the limit for one amount', async () => {
    const account = await withBalance(9_999_999_999.99);
    const refusal = account.store.refusalOf(account.charge(1, '03-02'));
    expect(await refusal).toMatch(/above \$9,999,999,999\.99/);
    expect(await account.phone.read('charges')).toEqual([]);
  });

  test('needs review as its latest stated figure does, whatever is paid', async () => {
    const reviewFlags = ['confirmedBalance'];
    const account = await openAccount({ confirmedBalance: 500, reviewFlags });
    await account.pay(500, '03-02');
    expect(account.debt()).toMatchObject({ reviewFlags });
    const sure = await account.retype({ confirmedBalance: 9, reviewFlags: [] });
    expect(account.debt().reviewFlags).toEqual([]);
    await account.remove(sure);
    expect(account.debt()).toMatchObject({ reviewFlags });
    await account.retype({ reviewFlags: [] });
    expect(await account.phone.read('statedBalances')).toMatchObject([
      { amount: 50000, needsReview: false },
    ]);
  });
});

describe('500 with 200 disputed', () => {
  async function paidTwice() {
    const account = await withDispute();
    const first = await account.pay(250, '03-05');
    await expectAsks(account.pay(250, '03-05'));
    const second = await account.pay(250, '03-05', { stillDisputed: 0 });
    expect(await account.figures()).toEqual([0, 0]);
    return { account, first, second };
  }

  test.each(['first', 'second'])(
    'paid twice by mistake, with the %s deleted',
    async which => {
      const { account, ...payments } = await paidTwice();
      await account.remove(payments[which]);
      expect(await account.figures()).toEqual([250, 200]);
    },
  );

  test('paid twice, with the first edited to 100', async () => {
    const { account, first } = await paidTwice();
    await account.edit(first, { amount: 100 });
    expect(await account.figures()).toEqual([150, 150]);
  });

  test('gives up nothing once an edit keeps the payments short of it', async () => {
    const account = await withDispute();
    const first = await account.pay(300, '03-05');
    await account.pay(100, '03-06', { stillDisputed: 100 });
    await account.edit(first, { amount: 30 });
    expect(await account.figures()).toEqual([370, 200]);
  });

  test('comes back with its payment deleted, though the balance was retyped', async () => {
    const account = await withDispute();
    const payment = await account.pay(400, '03-05', { stillDisputed: 100 });
    await account.retype({ confirmedBalance: 500 });
    expect(await account.figures()).toEqual([500, 100]);
    await account.remove(payment);
    expect(await account.figures()).toEqual([500, 200]);
  });

  test('can be given up beyond what a payment reaches, and goes with it', async () => {
    const account = await withDispute();
    const payment = await account.pay(400, '03-05', { stillDisputed: 0 });
    await account.edit(payment, { note: 'By transfer' });
    expect(await account.figures()).toEqual([100, 0]);
    await account.remove(payment);
    expect(await account.figures()).toEqual([500, 200]);
  });

  test('follows a payment that shrinks, and asks about one that grows', async () => {
    const account = await withDispute();
    const payment = await account.pay(400, '03-05', { stillDisputed: 0 });
    await account.edit(payment, { amount: 350 });
    expect(await account.figures()).toEqual([150, 150]);
    await expectAsks(account.edit(payment, { amount: 450 }));
    await expectAsks(account.edit(payment, { stillDisputed: 201 }));
  });

  test('never falls unasked when an edit pushes another payment into it', async () => {
    const account = await withDispute();
    const first = await account.pay(100, '03-05');
    await account.pay(100, '03-06');
    await account.edit(first, { amount: 300 });
    expect(await account.figures()).toEqual([100, 200]);
  });

  test('asks about a forgotten payment that reaches into it only with the later ones', async () => {
    const account = await withDispute();
    await account.pay(250, '03-10');
    await expectAsks(account.pay(250, '03-05'));
    await account.pay(250, '03-05', { stillDisputed: 50 });
    expect(await account.figures()).toEqual([0, 50]);
  });

  test('asks about any credit', async () => {
    const account = await withDispute();
    await expectAsks(account.credit(20, '03-05'));
    const credit = await account.credit(20, '03-05', { stillDisputed: 180 });
    expect(await account.figures()).toEqual([480, 180]);
    await account.remove(credit);
    expect(await account.figures()).toEqual([500, 200]);
  });

  test('is left as it was last typed when an earlier payment goes', async () => {
    const account = await withDispute();
    const payment = await account.pay(400, '03-05', { stillDisputed: 100 });
    await account.retype({ disputedAmount: 7 });
    await account.edit(payment, { amount: 450 });
    await account.remove(payment);
    expect(await account.figures()).toEqual([500, 7]);
  });
});

describe('a disputed charge', () => {
  const allDisputed = () =>
    openAccount({
      originalAmount: 100,
      confirmedBalance: 100,
      disputedAmount: 100,
    });

  test('comes on top of the stated portion', async () => {
    const account = await allDisputed();
    await account.charge(25, '03-05', { disputed: true });
    expect(await account.figures()).toEqual([125, 125]);
    await account.retype({ disputedAmount: 80 });
    expect(await account.figures()).toEqual([125, 105]);
  });

  test('is counted apart from one that is not disputed', async () => {
    const account = await withBalance(380);
    await account.charge(12, '03-05');
    await account.charge(12, '03-06', { disputed: true });
    expect(await account.figures()).toEqual([404, 12]);
    expect(account.ledger().totals.charges).toBe(2400);
  });

  test.each([
    [true, 100],
    [false, 125],
  ])('is asked about if back-dated: included %s', async (inDispute, sum) => {
    const account = await allDisputed();
    const answers = { disputed: true, inBalance: true };
    await expectAsks(account.charge(25, '02-20', answers));
    await account.charge(25, '02-20', { ...answers, inDispute });
    expect(await account.figures()).toEqual([100, sum]);
  });

  test('takes no other dispute with it when it is refunded and then deleted', async () => {
    const account = await allDisputed();
    const fee = await account.charge(25, '03-05', { disputed: true });
    await account.credit(25, '03-09', { stillDisputed: 100 });
    expect(account.debt().disputedCharges).toBe(0);
    await account.remove(fee);
    expect(await account.figures()).toEqual([75, 100]);
  });
});

describe('a collector’s figure', () => {
  const above = (account, dollars, at) =>
    aboveBalanceAt(account.debt(), account.history(), dollars * 100, at);

  test('is held against the balance of its own time', async () => {
    const account = await withBalance(1000);
    account.on('03-08');
    await account.pay(400, '03-08');
    const times = ['03-01', '03-09'].map(noonOf);
    times.push(noonOf('03-08') - 1, noonOf('03-08') + 1);
    expect(times.map(at => above(account, 1000, at)?.amount)).toEqual([
      undefined,
      40000,
      undefined,
      40000,
    ]);
  });

  test('names the first balance when it is older than any', async () => {
    const account = await withBalance(1000, '03-08');
    expect(above(account, 1150, noonOf('03-01'))).toEqual({
      amount: 15000,
      comparedWith: '2027-03-08',
    });
  });

  test('counts a payment that a later statement lost', async () => {
    const account = await withBalance(600);
    await account.retype({ confirmedBalance: 601, asOf: '03-20' });
    await account.pay(50, '03-05', { inBalance: false });
    expect(above(account, 600, noonOf('03-10')).amount).toBe(5000);
  });

  test.each([
    { confirmedBalance: null },
    { confirmedBalance: 5, reviewFlags: ['confirmedBalance'] },
  ])('is not compared with %j', async fields => {
    expect(above(await openAccount(fields), 9, noonOf('03-02'))).toBeNull();
  });
});

test('settling records the day, ends the chart at 0, and can be undone', async () => {
  const account = await withBalance(3200);
  await account.pay(1280, '03-30');
  const { id } = account.debt();
  await account.store.run(setSettled(id, true));
  expect(account.debt()).toMatchObject({
    settledOn: '2027-03-31',
    paid: 128000,
  });
  expect(stepsOf(account.debt(), account.ledger()).at(-1)).toEqual({
    day: '2027-03-31',
    balance: 0,
  });
  await account.store.run(setSettled(id, false));
  expect(account.debt().settledOn).toBeNull();
  expect(await account.figures()).toEqual([1920, 0]);
});

test('a change of currency keeps every face value, and what was given up', async () => {
  const account = await withDispute();
  await account.charge(20, '03-02', { disputed: true });
  const payment = await account.pay(400, '03-05', { stillDisputed: 100 });
  await account.credit(10, '03-06', { stillDisputed: 90 });
  await account.store.run(changeCurrency({ currency: 'JPY', exponent: 0 }));
  await account.edit(payment, { note: 'By transfer' });
  expect(account.debt()).toMatchObject({
    confirmedBalance: 110,
    disputedAmount: 90,
    paid: 400,
  });
});

test('cents that were edited out of a balance do not stand in the way of yen', async () => {
  const account = await openAccount({
    confirmedBalance: 500.5,
    disputedAmount: 200,
  });
  const [opening] = account.ledger().items;
  await account.pay(400, '03-05', { stillDisputed: 0 });
  await account.edit(opening, { amount: 500 });
  await account.store.run(changeCurrency({ currency: 'JPY', exponent: 0 }));
  await account.retype({ notes: 'Replayed' });
  expect(account.debt()).toMatchObject({
    confirmedBalance: 100,
    disputedAmount: 0,
  });
});
