import { searchable, searchWords } from './search';

const finds = (query, text) =>
  searchWords(query).every(word => searchable(text).includes(word));

test.each([
  ['492912345678', '4929 1234 5678'],
  ['4929 1234 5678', '492912345678'],
  ['rf1074x', 'RF-1074-X'],
  ['RF-1074-X', 'rf / 1074 x'],
  ['obrien', 'O’Brien'],
  ['smith-jones', 'Smith Jones'],
  ['1240.50', 'Asked for $1,240.50'],
  ['router refund', 'a refund for the router'],
])('%j finds %j', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['rent', 'Alder Enterprises'],
  ['refund modem', 'a refund for the router'],
  ['12-34', '34-12'],
  ['100%', '100 days'],
])('%j does not find %j', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test('punctuation alone asks for nothing, and a pasted page for ten words', () => {
  expect(searchWords(' - … ')).toEqual([]);
  const page = Array.from({ length: 500 }, (_, at) => `word${at}`).join(' ');
  expect(searchWords(page)).toHaveLength(10);
});
