import { emsOf, fittedSize } from './fit';

const DOUBLED = { scale: 2, textScale: 2 };

test('a long amount shrinks to fit, whoever applies the text size', () => {
  const size = fittedSize('$9,999,999,999.99', 'title', 260, DOUBLED);
  expect(size).toBeLessThan(26);
  expect(
    fittedSize('$9,999,999,999.99', 'title', 260, { scale: 2, textScale: 1 }),
  ).toBe(size / 2);
});

test('the longest amount fits half a card on the smallest phone', () => {
  const amount = '9.999.999.999,99\u00a0US$';
  const size = fittedSize(amount, 'small', 105, { scale: 1, textScale: 1 });
  expect(size * emsOf(amount)).toBeLessThanOrEqual(105);
});

test.each([
  '',
  'CMW-2027-0048-1190-3321',
  'Statement\nJanuary\nFebruary',
  'see example.org/a/very/long/address/in/a/note',
  '这是一份很长的催收通知书请尽快处理',
])('text that can wrap keeps its size: %j', text => {
  expect(fittedSize(text, 'small', 260, DOUBLED)).toBe(28);
});
