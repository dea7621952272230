import {
  atOnce,
  Cancelled,
  commitTo,
  eachInTurn,
  inSlices,
  mapping,
  partOfProgress,
} from './progress';

let now = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => now));

const NUMBERS = Array.from({ length: 200 }, (_, at) => at);

/** Takes a millisecond for each number. */
const doubling = (seen = []) =>
  mapping(NUMBERS, number => {
    now += 1;
    seen.push(number);
    return 2 * number;
  });

test('slow work gives the same result, and says how far it has got', async () => {
  const twice = () => eachInTurn([1, 2], () => doubling());
  const reports = [];
  const onProgress = done => reports.push(done);

  const progress = partOfProgress({ onProgress }, 0.5, 1);
  expect(await inSlices(twice(), progress)).toEqual(atOnce(twice()));
  expect(atOnce(twice())[1][199]).toBe(398);
  expect(reports).toEqual([18, 20, 22, 25, 27, 29, 31].map(part => part / 32));
});

test('a waiting tap is answered after one slice, and can cancel the rest', async () => {
  const stop = new AbortController();
  const seen = [];
  setTimeout(() => stop.abort(), 0);

  await expect(inSlices(doubling(seen), stop)).rejects.toThrow(Cancelled);
  expect(seen).toHaveLength(50);
});

test('quick work never pauses', async () => {
  const onProgress = jest.fn();
  await inSlices(mapping(NUMBERS, String), { onProgress });
  expect(onProgress).not.toHaveBeenCalled();
});

test('cancelled work cannot be committed to', () => {
  const stop = new AbortController();
  const onCommitted = jest.fn();
  stop.abort();
  expect(() => commitTo({ signal: stop.signal, onCommitted })).toThrow(
    Cancelled,
  );
  expect(onCommitted).not.toHaveBeenCalled();
});
