import { characterCount, fold, unbroken } from './text';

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
