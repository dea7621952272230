import fc from 'fast-check';
import {
  aContact,
  aDebt,
  aMissedCall,
  aSentLetter,
  NOW,
} from '../../../test/support/records';
import { dayOf, plusDays } from '../time/days';
import { debtsKnownAs } from './callers';
import { countCalls } from './calls';
import { replacesCollector } from './collectors';

const debt = aDebt();
const at = time => ({ at: Date.parse(time) });
afterEach(() => global.setTimeZone('UTC'));

test('only calls to the user count, by the local calendar and clock', () => {
  global.setTimeZone('America/New_York');
  const early = aMissedCall(debt, at('2027-03-14T06:05-04:00'));
  const late = aContact(debt, at('2027-03-18T23:59-04:00'));
  expect(
    countCalls([
      late,
      aContact(debt, at('2027-03-05T12:00-05:00')),
      aContact(debt, { ...at('2027-03-12T07:00-05:00'), direction: null }),
      early,
      aContact(debt, { ...at('2027-03-15T03:00-04:00'), direction: 'sent' }),
      aContact(debt, { ...at('2027-03-15T03:00-04:00'), channel: 'message' }),
    ]),
  ).toEqual({
    total: 4,
    missed: 1,
    undirected: 1,
    busiest: { count: 3, from: '2027-03-12', to: '2027-03-18' },
    earliest: early.at,
    latest: late.at,
  });
  expect(countCalls([aSentLetter(debt)])).toBeNull();
});

test('the most in seven days is what trying every first day gives', () => {
  global.setTimeZone('Australia/Lord_Howe');
  fc.assert(
    fc.property(
      fc.array(fc.nat(60 * 24), { minLength: 1, maxLength: 40 }),
      hours => {
        const calls = hours.map(hour =>
          aContact(debt, { at: NOW + hour * 36e5 }),
        );
        const days = calls.map(call => dayOf(call.at));
        const from = first =>
          days.filter(day => day >= first && day <= plusDays(first, 6)).length;
        expect(countCalls(calls).busiest.count).toBe(
          Math.max(...days.map(from)),
        );
      },
    ),
  );
});

const sold = aDebt({
  creditor: 'O’Brien Gas',
  collector: 'Kestrel',
  reference: 'KC-20931',
  earlierCollectors: 'Heron Agency · HA-7741 · 555 0142',
});

test.each([
  ['obrien', true],
  ['Kestrel Collections Ltd', true],
  ['heron', true],
  ['ha 7741', true],
  ['5550142', true],
  ['Ke', false],
  ['Osprey', false],
  ['', false],
])('a caller who says %j is known: %p', (name, known) => {
  expect(debtsKnownAs([debt, sold], name)).toEqual(known ? [sold] : []);
});

test.each([
  [{ collector: 'Osprey' }, true],
  [{ reference: '' }, true],
  [{ collector: 'Kestrel Collections' }, false],
  [{ reference: 'kc 20931' }, false],
  [{}, false],
])('%j replaces the collector: %p', (typed, replaces) => {
  expect(replacesCollector(sold, typed)).toBe(replaces);
});
