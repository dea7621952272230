import { ENTRY_TABLES, USER_TABLES } from '@/domain/records';
import { createPhone } from '../../test/support/phone';
import { NOW } from '../../test/support/records';
import { generatedRecord } from './generatedRecord';
import { sampleRecord } from './sampleRecord';

const generate = seed =>
  generatedRecord({ seed, debts: 50, entries: 500, now: NOW });
const countIn = (changes, tables) =>
  changes.filter(({ table }) => tables.includes(table)).length;

it.each([
  ['sample', sampleRecord(NOW)],
  ['generated', generate(1)],
])('reads back every row of the %s record', async (_name, changes) => {
  const phone = createPhone();
  await phone.seed(changes);
  const tables = await Promise.all(USER_TABLES.map(table => phone.read(table)));

  expect(tables.flat()).toEqual(changes.map(({ record }) => record));
  expect(ENTRY_TABLES.map(table => countIn(changes, [table]))).not.toContain(0);
});

it('generates the size asked for, the same for the same seed', () => {
  const changes = generate(7);

  expect(countIn(changes, ['debts'])).toBe(50);
  const later = changes.filter(({ record }) => !(record.sequence < 2));
  expect(countIn(later, ENTRY_TABLES)).toBe(500);
  expect(generate(7)).toEqual(changes);
  expect(generate(8)).not.toEqual(changes);
});
