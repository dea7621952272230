import { fittedSize } from './fit';

const DOUBLED = { scale: 2, textScale: 2 };

test('a long amount shrinks to fit, whoever applies the text size', () => {
  const size = fittedSize('$9,999,999,999.99', 'title', 260, DOUBLED);
  expect(size).toBeLessThan(26);
  expect(
    fittedSize('$9,999,999,999.99', 'title', 260, { scale: 2, textScale: 1 }),
  ).toBe(size / 2);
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
