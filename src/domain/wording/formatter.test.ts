import { regionOf } from '../../../test/support/money';
import { createFormatter } from './formatter';

const USD = { currency: 'USD', exponent: 2 };
const formatterIn = (locale, fields = {}, language = locale.slice(0, 2)) =>
  createFormatter(regionOf(locale, fields), USD, language);

test.each([
  ['es', 'en-US', 'dic 13, 2026', 'dic 13'],
  ['pt', 'en-GB', '13 dez. 2026', '13 dez.'],
  ['pt', 'pt-BR', '13 de dez. de 2026', '13 de dez.'],
  ['en', 'pt-BR', '13 Dec 2026', '13 Dec'],
  ['en', 'ru-RU', '13 Dec 2026', '13 Dec'],
  ['en', 'ja-JP', '2026 Dec 13', 'Dec 13'],
  ['en', 'th-TH', '13 Dec 2569 BE', '13 Dec'],
])('%s on a %s phone writes %s', (language, locale, long, short) => {
  const { day, shortDay, money } = formatterIn(locale, {}, language);
  expect(day('2026-12-13')).toBe(long);
  expect(shortDay('2026-12-13', '2026-12-01')).toBe(short);
  expect(money(123456)).toBe(formatterIn(locale).money(123456));
});

test('money is in the chosen currency unless it keeps its own', () => {
  const { money, amounts } = formatterIn('en-US');
  expect(money(8400)).toBe('$84.00');
  expect(money(8400, { currency: 'JPY', exponent: 0 })).toBe('¥8,400');
  expect(money(8400, { currency: 'USD', exponent: 3 })).toBe('$8.400');
  expect(amounts.parse('84').amount).toBe(8400);
});

test.each([
  'America/New_York',
  'America/Santiago',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('a day is shown as itself in %s', timeZone => {
  global.setTimeZone(timeZone);
  const { day } = formatterIn('en-US', { timeZone });
  expect(day('2027-04-01')).toBe('Apr 1, 2027');
  expect(day('2027-09-05')).toBe('Sep 5, 2027');
  expect(day('2011-12-30')).toBe('Dec 30, 2011');
  expect(day('1900-01-01')).toBe('Jan 1, 1900');
});

test('a short day leaves out only the current year', () => {
  const { shortDay } = formatterIn('en-GB');
  expect(shortDay('2027-12-31', '2027-01-01')).toBe('31 Dec');
  expect(shortDay('2028-01-01', '2027-12-31')).toBe('1 Jan 2028');
});

test('the year is that of the calendar shown, which in Iran turns in March', () => {
  const { day, shortDay } = formatterIn('fa-IR');
  expect(shortDay('2027-02-01', '2027-12-01')).toBe(day('2027-02-01'));
  expect(shortDay('2027-11-01', '2027-12-01')).not.toContain('۱۴۰۶');
});

test.each([
  ['Europe/Berlin', '2027-03-28T00:59Z', '28 Mar 2027, 01:59'],
  ['Europe/Berlin', '2027-03-28T01:00Z', '28 Mar 2027, 03:00'],
  ['Europe/Berlin', '2027-10-31T00:30Z', '31 Oct 2027, 02:30'],
  ['Europe/Berlin', '2027-10-31T01:30Z', '31 Oct 2027, 02:30'],
  ['Asia/Kathmandu', '2027-03-08T18:20Z', '9 Mar 2027, 00:05'],
  ['America/Havana', '2027-03-14T05:00Z', '14 Mar 2027, 01:00'],
  ['Pacific/Apia', '2011-12-30T10:00Z', '31 Dec 2011, 00:00'],
])('in %s, %s is %s', (timeZone, instant, expected) => {
  global.setTimeZone(timeZone);
  const { moment } = formatterIn('en-IE', { timeZone });
  expect(moment(Date.parse(instant))).toBe(expected);
});

test('day and time move together when the phone changes zone', () => {
  const instant = Date.parse('2027-07-01T03:00Z');
  global.setTimeZone('Asia/Tokyo');
  const { moment } = formatterIn('en-US', { timeZone: 'Asia/Tokyo' });
  expect(moment(instant)).toBe('Jul 1, 2027, 12:00');
  global.setTimeZone('America/Los_Angeles');
  expect(moment(instant)).toBe('Jun 30, 2027, 20:00');
});

test('a 12-hour clock starts at 12, and stays on one line', () => {
  global.setTimeZone('UTC');
  const { time } = formatterIn('en-US', { uses24HourClock: false });
  expect(time(Date.parse('2027-03-08T00:05Z'))).toBe('12:05\u00a0AM');
  expect(time(Date.parse('2027-03-08T15:30Z'))).toBe('3:30\u00a0PM');
});

test('counts avoid the narrow space that the font lacks', () => {
  expect(formatterIn('fr-FR').count(20000)).toBe('20\u00a0000');
});
