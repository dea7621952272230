import fc from 'fast-check';
import { aDebt, aPayment, NOW, TODAY } from '../../../test/support/records';
import { fieldsAfterEdit } from '../records/debtState';
import { LIMITS } from '../records/limits';
import { debtShape, faultIn, paymentShape } from '../records';
import { effectOfDeleting, effectOfSaving, newPayment } from './effect';

const EARLIER = '2027-03-01';

function openAccount(fields) {
  const account = { debt: aDebt(fields), payments: [] };
  const find = id => account.payments.find(payment => payment.id === id);
  function apply({ debt, changed }, goneId) {
    const rows = new Map(
      [...account.payments, ...changed].map(row => [row.id, row]),
    );
    rows.delete(goneId);
    Object.assign(account, { debt, payments: [...rows.values()] });
  }
  return Object.assign(account, {
    figures: () => [account.debt.confirmedBalance, account.debt.disputedAmount],
    remove: id => apply(effectOfDeleting(account, find(id)), id),
    retype(typed) {
      account.debt = {
        ...account.debt,
        ...fieldsAfterEdit(account.debt, typed, NOW),
      };
    },
    /** Returns what was asked. */
    save(id, amount, { paidOn = TODAY, included = false, still } = {}) {
      const details = { amount, paidOn, note: '' };
      const payment = {
        ...(find(id) ?? newPayment(id, account.debt, details, NOW)),
        ...details,
      };
      const answers = [];
      for (;;) {
        const result = effectOfSaving(account, payment, answers);
        if (result.changed) {
          apply(result);
          return answers.map(({ question }) => question.about);
        }
        const values = {
          included,
          excess: true,
          dispute: still ?? result.balance,
        };
        answers.push({ question: result, value: values[result.about] });
      }
    },
  });
}

test.each([
  [60, [], [40, 40]],
  [61, ['dispute'], [39, 39]],
  [100, ['dispute'], [0, 0]],
  [101, ['excess', 'dispute'], [0, 0]],
])('paying %i of 100 with 40 disputed asks %j', (amount, asked, figures) => {
  const account = openAccount({ confirmedBalance: 100, disputedAmount: 40 });
  expect(account.save('a', amount)).toEqual(asked);
  expect(account.figures()).toEqual(figures);
});

test('deleting one of two copies of a full payment leaves the debt paid', () => {
  const account = openAccount({ confirmedBalance: 100, disputedAmount: 40 });
  account.save('a', 100);
  account.save('b', 100);
  account.remove('a');
  expect(account.figures()).toEqual([0, 0]);
  account.remove('b');
  expect(account.figures()).toEqual([100, 40]);
});

test('a new date asks only when it crosses the day the balance was typed', () => {
  const account = openAccount({ confirmedBalance: 100, disputedAmount: 90 });
  account.save('a', 30, { still: 5 });
  expect(account.save('a', 30, { paidOn: EARLIER })).toEqual(['included']);
  expect(account.save('a', 30, { paidOn: '2027-02-01' })).toEqual([]);
  expect(account.save('a', 30)).toEqual([]);
  expect(account.figures()).toEqual([70, 5]);
  account.save('a', 30, { paidOn: EARLIER, included: true });
  expect(account.figures()).toEqual([100, 90]);
});

test('a reversal stops the disputed portion at the original amount', () => {
  const account = openAccount({ confirmedBalance: 100, disputedAmount: 90 });
  account.save('a', 80);
  account.retype({ originalAmount: 50 });
  account.remove('a');
  expect(account.figures()).toEqual([100, 50]);
});

test('an answer given for other figures is asked for again', () => {
  const debt = aDebt({ confirmedBalance: 50 });
  const payment = aPayment(debt, { amount: 200, applied: 0 });
  const question = { about: 'excess', balance: 100, amount: 200 };
  expect(
    effectOfSaving({ debt, payments: [] }, payment, [
      { question, value: true },
    ]),
  ).toEqual({ ...question, balance: 50 });
});

test('after any steps, the balance is the typed one less the payments since', () => {
  const money = fc.oneof(
    { weight: 9, arbitrary: fc.nat(200) },
    fc.integer({ min: 0, max: LIMITS.amount }),
  );
  const step = fc.record({
    action: fc.constantFrom(
      'save',
      'save',
      'save',
      'save',
      'remove',
      'remove',
      'retype',
    ),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    amount: money.filter(Boolean),
    early: fc.boolean(),
    balance: fc.option(money),
  });
  fc.assert(
    fc.property(
      money,
      money,
      fc.array(step, { maxLength: 20, size: 'max' }),
      (start, disputedAmount, steps) => {
        const reviewFlags = ['confirmedBalance', 'disputedAmount'];
        const account = openAccount({
          confirmedBalance: start,
          disputedAmount,
          reviewFlags,
        });
        let typed = start;
        let disputedThen = disputedAmount;
        let older = new Set();
        const counted = new Map();

        for (const { action, id, amount, early, balance } of steps) {
          if (action === 'retype') {
            account.retype({ confirmedBalance: balance });
            [typed, disputedThen] = [balance, account.debt.disputedAmount];
            older = new Set(account.payments.map(payment => payment.id));
            counted.clear();
          } else if (action === 'save') {
            const included = early && id === 'a';
            account.save(id, amount, {
              paidOn: early ? EARLIER : TODAY,
              included,
            });
            counted.set(id, included || older.has(id) ? 0 : amount);
          } else if (account.payments.some(payment => payment.id === id)) {
            account.remove(id);
            counted.delete(id);
            older.delete(id);
          }
          const paid = [...counted.values()].reduce((a, b) => a + b, 0);
          expect(account.debt.confirmedBalance).toBe(
            typed === null ? null : Math.max(0, typed - paid),
          );
          expect(
            [
              faultIn(debtShape, account.debt),
              ...account.payments.map(row => faultIn(paymentShape, row)),
            ].filter(Boolean),
          ).toEqual([]);
        }

        account.payments.forEach(({ id }) => account.remove(id));
        expect(account.figures()).toEqual([typed, disputedThen]);
        expect(account.debt.reviewFlags).toEqual(reviewFlags);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});
