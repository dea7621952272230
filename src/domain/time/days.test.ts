import {
  atHour,
  dayOf,
  daysBetween,
  isDay,
  isWithinDayLimits,
  plusDays,
} from './days';

const ZONES = [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe', // Clocks move by half an hour.
  'America/Santiago', // 2027-09-05 has no midnight.
  'Africa/Khartoum', // 2000-01-15 had no noon.
  'Pacific/Apia', // Skipped 2011-12-30.
  'Pacific/Kiritimati', // Skipped 1994-12-31.
];

describe.each(ZONES)('the calendar in %s', zone => {
  beforeEach(() => global.setTimeZone(zone));

  test.each([
    ['2027-03-12', 3, '2027-03-15'],
    ['2027-03-30', -2, '2027-03-28'],
    ['2027-10-02', 37, '2027-11-08'],
    ['2027-09-04', 1, '2027-09-05'],
    ['2028-02-20', 14, '2028-03-05'],
    ['2000-01-14', 1, '2000-01-15'],
    ['2011-12-29', 1, '2011-12-30'],
    ['2011-12-30', 1, '2011-12-31'],
    ['1995-01-01', -1, '1994-12-31'],
    ['2027-03-08', 0, '2027-03-08'],
    ['1900-01-01', 73413, '2100-12-31'],
  ])('%s plus %d days is %s', (from, days, to) => {
    expect(isDay(to)).toBe(true);
    expect(plusDays(from, days)).toBe(to);
    expect(daysBetween(from, to)).toBe(days);
  });
});

test.each([
  '2027-02-29',
  '2100-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-01-00',
  '9999-99-99',
  '0027-03-08',
  '2027-3-8',
  '2027-03-08T00:00',
  '',
  null,
  20270308,
])('%j is not a day', value => {
  expect(isDay(value)).toBe(false);
});

test('days run from 1900 to 2100', () => {
  const edges = ['1899-12-31', '1900-01-01', '2100-12-31', '2101-01-01'];
  expect(edges.map(isWithinDayLimits)).toEqual([false, true, true, false]);
});

test.each([
  ['Pacific/Auckland', '2027-03-19T11:30Z', '2027-03-20'],
  ['America/New_York', '2027-03-13T04:59Z', '2027-03-12'],
  ['America/New_York', '2027-03-13T05:00Z', '2027-03-13'],
  ['Pacific/Apia', '2011-12-30T09:59Z', '2011-12-29'],
  ['Pacific/Apia', '2011-12-30T10:00Z', '2011-12-31'],
])('in %s, %s falls on %s', (zone, moment, day) => {
  global.setTimeZone(zone);
  expect(dayOf(Date.parse(moment))).toBe(day);
});

test.each([
  ['Europe/Berlin', '2027-03-27', 9, '2027-03-27T08:00Z'],
  ['Europe/Berlin', '2027-03-28', 9, '2027-03-28T07:00Z'],
  ['America/Los_Angeles', '2027-07-09', 9, '2027-07-09T16:00Z'],
  // A midnight that is skipped gives the next moment; one that repeats, the first.
  ['America/Santiago', '2027-09-05', 0, '2027-09-05T04:00Z'],
  ['Pacific/Apia', '2011-12-30', 0, '2011-12-30T10:00Z'],
  ['America/Havana', '2027-11-07', 0, '2027-11-07T04:00Z'],
])('in %s, %s at hour %d is %s', (zone, day, hour, moment) => {
  global.setTimeZone(zone);
  expect(atHour(day, hour)).toBe(Date.parse(moment));
});
