import fc from 'fast-check';
import { partsOf, plusDays } from '../time/days';
import { dateAt, dateCount, datesUpTo, skipsThatFit } from './calendar';

const calendarOf = (frequency, firstDate, skipped = []) => ({
  frequency,
  firstDate,
  dayOfMonth: partsOf(firstDate)[2],
  skipped,
});
const datesOf = (calendar, most) =>
  Array.from({ length: Math.min(most, dateCount(calendar)) }, (_, at) =>
    dateAt(calendar, at),
  );

test.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2027-12-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
  ['monthly', '2100-01-29', ['2100-02-28', '2100-03-29', '2100-04-29']],
  ['monthly', '2100-11-30', ['2100-12-30']],
  ['weekly', '2100-12-24', ['2100-12-31']],
  ['fortnightly', '2027-03-07', ['2027-03-21', '2027-04-04', '2027-04-18']],
  ['fourWeekly', '2027-03-07', ['2027-04-04', '2027-05-02', '2027-05-30']],
  ['once', '2027-03-07', []],
])('%s from %s goes to %j', (frequency, first, later) => {
  expect(datesOf(calendarOf(frequency, first), 4)).toEqual([first, ...later]);
});

test('counting and skipping agree with a plain list of the dates', () =>
  fc.assert(
    fc.property(
      fc.constantFrom('weekly', 'fortnightly', 'fourWeekly', 'monthly'),
      fc.nat(800),
      fc.uniqueArray(fc.nat(12), { maxLength: 5 }),
      fc.integer({ min: -3, max: 150 }),
      (frequency, start, skips, days) => {
        const first = plusDays('2027-01-01', start);
        const plain = datesOf(calendarOf(frequency, first), 30);
        const skipped = plain.filter((_, at) => skips.includes(at));
        const left = plain.filter(day => !skipped.includes(day));
        const calendar = calendarOf(frequency, first, skipped);
        const day = plusDays(first, days);
        expect(datesOf(calendar, left.length)).toEqual(left);
        expect(datesUpTo(calendar, day)).toBe(
          left.filter(other => other <= day).length,
        );
        expect(skipsThatFit(calendar)).toEqual(skipped);
      },
    ),
  ));

test('a skip that is no date of a changed calendar is dropped', () => {
  const skipped = ['2027-02-26', '2027-03-12', '2027-03-19'];
  expect(
    skipsThatFit(calendarOf('fortnightly', '2027-03-05', skipped)),
  ).toEqual(['2027-03-19']);
});
