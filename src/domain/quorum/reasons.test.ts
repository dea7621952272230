import { createI18n } from '@/i18n';
import {
  aContact,
  aDebt,
  aRegion,
  NOW,
  someSettings,
  TODAY,
} from '../../../test/support/records';
import { createFormatter } from '../wording/formatter';
import {
  checkBalance,
  checkBasicExpenses,
  checkDueDate,
  checkEvidence,
  checkPressure,
} from './checks';
import { describeReason } from './reasons';
import { describeStakes } from './stakes';

const DAY_MS = 86_400_000;
const unit = someSettings();
const wording = { t: createI18n().t, format: createFormatter(aRegion(), unit) };
const said = ({ result, reason }) =>
  `${result}: ${describeReason(reason, unit, wording)}`;

test.each([
  [21230, 51230, 'pass: Would leave $300.00 (minimum $300.00).'],
  [21231, 51230, 'fail: Would leave $299.99, below the $300.00 minimum.'],
  [
    100,
    0,
    'fail: Would take $1.00 more than the funds, leaving nothing for the $300.00 minimum.',
  ],
  [100, null, 'unknown: No available funds entered.'],
])('paying %d out of %s', (payment, funds, expected) => {
  expect(said(checkBasicExpenses(payment, funds, 30000))).toBe(expected);
});

test.each([
  [{ confirmedBalance: 40000 }, 'pass: Within the $400.00 confirmed.'],
  [{ confirmedBalance: 0 }, 'fail: More than the $0.00 confirmed.'],
  [{ disputedAmount: 10000 }, 'pass: Within $400.00, after $100.00 disputed.'],
  [
    { disputedAmount: 60000 },
    'fail: More than the $0.00 left after the $600.00 disputed.',
  ],
  [
    { disputedAmount: 10001, reviewFlags: ['disputedAmount'] },
    'fail: More than the $399.99 left after the $100.01 disputed, a figure marked “Needs review”.',
  ],
  [
    { reviewFlags: ['confirmedBalance'] },
    'unknown: Balance of $500.00 marked “Needs review”.',
  ],
  [{ confirmedBalance: null }, 'unknown: No confirmed balance entered.'],
])('paying 400 on a debt with %j', (fields, expected) => {
  expect(said(checkBalance(40000, aDebt(fields)))).toBe(expected);
});

test.each([
  ['2027-03-11', false, 'pass: Due Mar 11, 2027, 3 days after this check.'],
  [
    '2027-03-09',
    false,
    'fail: Due Mar 9, 2027, 1 day after this check. Under 3 days, and not agreed in writing.',
  ],
  [
    '2027-03-08',
    false,
    'fail: Due Mar 8, 2027, the day of this check. Under 3 days, and not agreed in writing.',
  ],
  [
    '2027-03-06',
    false,
    'fail: Due Mar 6, 2027, 2 days before this check, and not agreed in writing.',
  ],
  ['2027-03-06', true, 'pass: Due Mar 6, 2027, as agreed in writing.'],
  [null, true, 'unknown: No due date entered.'],
])('due %s, ticked: %s', (dueDate, ticked, expected) => {
  expect(said(checkDueDate(aDebt({ dueDate }), ticked, TODAY))).toBe(expected);
});

test.each([
  [[], 0, 'pass: No contact in the 7 days before this check.'],
  [
    [{ pressure: 3 }, { pressure: 5, at: NOW - 8 * DAY_MS }],
    0,
    'pass: 1 contact in the 7 days before this check, not hostile and below pressure 4.',
  ],
  [
    [{ pressure: 4 }, { pressure: 5, at: NOW - DAY_MS }],
    1,
    'fail: A call on Mar 8, 2027 had pressure 4.',
  ],
  [
    [{ tone: 'hostile', channel: 'letter' }],
    0,
    'fail: A letter on Mar 8, 2027 was hostile, with pressure 1.',
  ],
  [[{}], 2, 'unknown: 2 contacts could not be read.'],
])('contacts %j and %d unreadable', (contacts, unreadable, expected) => {
  const records = contacts.map(fields => aContact(aDebt(), fields));
  expect(said(checkPressure({ records, unreadable }, TODAY))).toBe(expected);
});

test('evidence is counted, and its absence is not a failure', () => {
  expect(said(checkEvidence(1))).toBe('pass: 1 item saved.');
  expect(said(checkEvidence(0))).toBe('unknown: No evidence found.');
});

test('a reason keeps the currency that it was saved in', () => {
  const { reason } = checkBasicExpenses(500, 1000, 300);
  expect(
    describeReason(reason, { currency: 'JPY', exponent: 0 }, wording),
  ).toBe('Would leave ¥500 (minimum ¥300).');
});

describe('what is at stake in a pause of 14 days', () => {
  const stakes = fields => describeStakes(aDebt(fields), 14, TODAY, wording);

  test.each([
    [{ priority: true }, /priority debt/],
    [{ dueDate: TODAY }, /due date, Mar 8, falls inside/],
    [{ dueDate: '2027-03-22' }, /due date, Mar 22, falls inside/],
    [{ respondBy: '2027-03-22' }, /respond-by date, Mar 22, falls inside/],
    [{ dueDate: '2027-04-01', pausedUntil: '2027-04-01' }, /Apr 1/],
  ])('%j is named, with free debt advice', (fields, expected) => {
    expect(stakes(fields)).toMatch(expected);
    expect(stakes(fields)).toMatch(/free debt advice/);
  });

  test.each([{}, { dueDate: '2027-03-23' }, { respondBy: '2027-03-07' }])(
    '%j adds nothing',
    fields => {
      expect(stakes(fields)).toBe('');
    },
  );
});
