import { characterCount, cleanText, fold, unbroken } from './text';

test.each([
  ['Crédit SAUVÉ', 'credit sauve'],
  ['Cre\u0301dit', 'crédit'],
  ['Žółć', 'zolc'],
  ['STRAẞE', 'strasse'],
  ['İş Bankası', 'is bankasi'],
  ['Sønder Æble', 'sonder aeble'],
  ['Þórður', 'thordur'],
  ['Ħamrun', 'hamrun'],
  ['ΧΡΈΟΣ', 'χρεοσ'],
  ['ＡＢＣ\u00a0１２', 'abc 12'],
  ['O’Dell', "o'dell"],
  ['O´Dell', "o'dell"],
  ['Oʻzbek', "o'zbek"],
  ['“North”', '"north"'],
  ['AB\u201112–3', 'ab-12-3'],
  ['In\u00adkasso\u200b \u200e12', 'inkasso 12'],
  ['أَحْمَد', 'احمد'],
])('a search treats %j and %j alike', (stored, typed) => {
  expect(fold(stored)).toBe(fold(typed));
});

test('folding keeps symbols and other scripts', () => {
  expect(fold('100% _ Кредит 信用 😀')).toBe('100% _ кредит 信用 😀');
});

test('an emoji counts as one character', () => {
  expect(['', 'abc', '信用😀'].map(characterCount)).toEqual([0, 3, 3]);
});

test('every kind of space becomes one that does not break', () => {
  expect(unbroken('1 2\u202f3\u20094')).toBe('1\u00a02\u00a03\u00a04');
});

test.each([
  ['Acme\u202e', 'Acme'],
  ['\0=5+5', '=5+5'],
  ['\u2067a\u200f\x1b\x7f\x9b\ufeffb\u2069', 'ab'],
  ['a\r\nb\rc\u2028d\te', 'a\nb\nc\nd\te'],
  ['\u200b \u200d\u3164\u2800\ufe0f\u00ad\u{e0041}', ''],
])('%j is stored as %j', (typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});

test.each([
  '👨\u200d👩\u200d👧 ❤\ufe0f',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  'می\u200cخواهم',
  'क्\u200dष',
  'ภาษา\u200bไทย',
])('%s keeps its joiners', text => {
  expect(cleanText(text)).toBe(text);
});
