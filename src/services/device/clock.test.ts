import { localizeDouble } from '../../../test/doubles/localize';
import { startRuntime } from '../../../test/doubles/platform';

const HERMES_CACHE = { spans: 32, joinsWithinMs: 19 * 86_400_000 };

afterEach(() => jest.restoreAllMocks());

test('after a change of zone, and only then, it reads more dates than Hermes can cache', () => {
  const settings = localizeDouble();
  startRuntime('android', settings.modules);
  const { clock } = require('./clock');
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  const reads = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  expect(clock.now()).toBe(1_800_000_000_000);
  expect(reads).not.toHaveBeenCalled();

  settings.timeZone = 'Asia/Tokyo';
  clock.now();
  const dates = reads.mock.contexts;
  expect(dates.length).toBeGreaterThan(HERMES_CACHE.spans);
  expect(dates[1] - dates[0]).toBeGreaterThan(HERMES_CACHE.joinsWithinMs);

  reads.mockClear();
  clock.now();
  expect(reads).not.toHaveBeenCalled();
});
