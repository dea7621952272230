import { memoryCell } from '../../dev/standIns/cell';
import { createPreferences } from '../../dev/standIns/preferences';
import { createLog, LOG_LENGTH } from './log';
import { DatabaseOpenError } from './repository';

const clock = { now: () => 5 };
const newLog = () => createLog(createPreferences(memoryCell({})), clock);

test.each([
  [new TypeError('Alder Energy owes 500'), 'TypeError'],
  [Object.assign(new Error('/Alder.pdf'), { code: 'ENOENT' }), 'Error ENOENT'],
  [Object.assign(new Error(), { code: 'Alder 500' }), 'Error'],
  [new Error('database or disk is full'), 'DiskFull'],
  [
    new DatabaseOpenError('damaged', new RangeError('x')),
    'DatabaseOpenError damaged < RangeError',
  ],
  ['Alder', 'Unknown'],
  [undefined, 'Unknown'],
])('%s is logged as %s, and no more', (error, kind) => {
  const log = newLog();
  log.add('save', error);
  expect(log.entries()).toEqual([{ at: 5, label: 'save', kind }]);
});

test('only the latest entries are kept', () => {
  const log = newLog();
  for (let n = 0; n <= LOG_LENGTH; n++) {
    log.add(`step${n}`, new Error());
  }
  expect(log.entries()).toHaveLength(LOG_LENGTH);
  expect(log.entries()[0].label).toBe('step1');
});
