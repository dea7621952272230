import { thumbnail, wholePage } from './drawing';

test('a long screenshot keeps every pixel, and a very large photo shrinks', () => {
  const chat = { width: 1080, height: 8000 };
  expect(wholePage(chat).size).toEqual(chat);
  expect(wholePage({ width: 8000, height: 6000 }).size).toEqual({
    width: 5163,
    height: 3872,
  });
});

test.each([
  [1080, 8000, { x: 0, y: 0, width: 1080, height: 1440 }],
  [4000, 3000, { x: 875, y: 0, width: 2250, height: 3000 }],
  [1, 1, { x: 0, y: 0, width: 1, height: 1 }],
])('the thumbnail of %i × %i lies inside it', (width, height, part) => {
  expect(thumbnail({ width, height }).part).toEqual(part);
});
