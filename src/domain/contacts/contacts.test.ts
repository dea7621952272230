import { aContact, aDebt, NOW, TODAY } from '../../../test/support/records';
import {
  aboveBalance,
  latestQuotes,
  newestContactsFirst,
  recentPressure,
} from './contacts';

const debt = aDebt();
afterEach(() => global.setTimeZone('UTC'));

test('within one minute, the contact entered last comes first', () => {
  const entered = [NOW + 60_000, NOW + 30_000, NOW, NOW, NOW - 1].map(at =>
    aContact(debt, { at }),
  );
  expect(newestContactsFirst(entered).map(c => entered.indexOf(c))).toEqual([
    0, 3, 2, 1, 4,
  ]);
});

test('each side’s latest words go by time, and version 1’s are nobody’s', () => {
  const said = (...contacts) =>
    latestQuotes(contacts).map(({ speaker, words }) => `${speaker}: ${words}`);
  const latest = aContact(debt, { at: NOW - 1e6, confirmedResponse: 'No' });
  const older = aContact(debt, {
    at: NOW - 2e6,
    theirWords: 'Pay',
    confirmedResponse: 'Maybe',
  });
  expect(said(latest, older, aContact(debt))).toEqual([
    'they: Pay',
    'user: No',
  ]);
  expect(said({ ...latest, direction: null })).toEqual(['unknown: No']);
  expect(said(aContact(debt))).toEqual([]);
});

test.each([
  [{}, 50001, 1],
  [{}, 50000, 0],
  [{}, 100, 0],
  [{}, null, 0],
  [{ confirmedBalance: 0 }, 100, 100],
  [{ confirmedBalance: null }, 100, 0],
  [{ reviewFlags: ['confirmedBalance'] }, 60000, 0],
])('for %j, %p is %p above the balance', (fields, amount, difference) => {
  expect(aboveBalance(aDebt(fields), amount)).toBe(difference);
});

test('the eight weeks follow the local calendar across a clock change', () => {
  global.setTimeZone('America/New_York');
  const contacts = [
    ['2027-01-23T23:59:59-05:00', 5],
    ['2027-01-24T00:00:00-05:00', 1],
    ['2027-03-13T23:59:59-05:00', 2],
    ['2027-03-14T00:00:00-05:00', 3],
    ['2027-03-20T23:59:59-04:00', 4],
  ].map(([at, pressure]) => aContact(debt, { at: Date.parse(at), pressure }));
  const { weeks, whole } = recentPressure(contacts, '2027-03-20');
  expect(weeks.map(({ total }) => total)).toEqual([1, 0, 0, 0, 0, 0, 1, 2]);
  expect(whole).toEqual({
    from: '2027-01-24',
    low: 1,
    medium: 2,
    high: 1,
    total: 4,
  });
});

test('a contact that a wrong clock dated ahead is in none of the weeks', () => {
  const ahead = aContact(debt, { at: NOW + 2e8 });
  expect(recentPressure([ahead], TODAY).whole.total).toBe(0);
});
