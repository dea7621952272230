import { aDebt, TODAY } from '../../../test/support/records';
import { statusOf } from './debtState';
import { totalsOf } from '../debts/totals';

test('status is settled, paused, under review or active, in that order', () => {
  const flagged = { reviewFlags: ['dueDate'] };
  const paused = { ...flagged, pausedUntil: TODAY };
  expect(statusOf(aDebt({ ...paused, settled: true }), TODAY)).toBe('settled');
  expect(statusOf(aDebt(paused), TODAY)).toBe('paused');
  expect(statusOf(aDebt(paused), '2027-03-09')).toBe('review');
  expect(statusOf(aDebt(), TODAY)).toBe('active');
});

test('totals keep doubtful and settled figures out, and stop at 0 per debt', () => {
  expect(
    totalsOf([
      aDebt({ confirmedBalance: 500, disputedAmount: 200 }),
      aDebt({ confirmedBalance: 100, disputedAmount: 150 }),
      aDebt({
        confirmedBalance: 70,
        disputedAmount: 30,
        reviewFlags: ['confirmedBalance'],
      }),
      aDebt({ confirmedBalance: 9, settled: true, reviewFlags: ['dueDate'] }),
    ]),
  ).toEqual({
    confirmed: 600,
    undisputed: 300,
    disputed: 380,
    unconfirmed: 70,
    reviewCount: 1,
  });
});
