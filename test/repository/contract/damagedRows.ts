import { insert, put, remove, TABLES } from '@/domain/records';
import { aDebt, aPayment, TODAY } from '../../support/records';
import { contentOf, edited, holding, insertEach, oneOfEach } from '../fixtures';

const DAMAGE = {
  settings: ["currency = 'dollars'", 'remindersOn = 2'],
  device: ["lockOn = 'true'"],
  rules: ["kind = 'unheard of'"],
  planLines: ['amount = -1'],
  debts: [
    "confirmedBalance = 'lots'",
    "dueDate = '2027-02-30'",
    "reviewFlags = '[oops'",
  ],
  contacts: ['pressure = 9'],
  collectors: ['until = NULL'],
  evidence: ["title = ''"],
  decisions: ["checks = '[{}]'", "ruleHits = 'null'"],
  payments: ['amount = 12.5'],
  statedBalances: ['amount = 9223372036854775807'],
  statedDisputes: ['amount = NULL'],
  charges: ["includedIn = '[7]'"],
  credits: ['givenUp = -1'],
  agreements: ['amount = -1'],
  attachments: ['position = -1'],
  reminders: ["fireAt = x'00ff'"],
  drafts: ["fields = '{'"],
};

export function damagedRowsContract(stored) {
  const records = oneOfEach();

  async function openAfter(sql, changes = insertEach(records)) {
    const file = await stored(changes, bytes => edited(bytes, sql));
    await file.repository.open();
    return file;
  }

  it.each(TABLES.flatMap(table => DAMAGE[table].map(set => [table, set])))(
    'counts and keeps a row of %s with %s',
    async (table, set) => {
      const { repository, driver } = await openAfter(
        `UPDATE ${table} SET ${set}`,
      );
      const rawRows = () => driver.query({ sql: `SELECT * FROM ${table}` });
      const before = await rawRows();
      const other = aDebt();
      await repository.read(table);
      await repository.write([
        insert('debts', other),
        remove('debts', other.id),
      ]);
      await repository.open();

      expect(await contentOf(repository)).toEqual({
        ...holding(records),
        [table]: { records: [], unreadable: 1 },
      });
      expect(await rawRows()).toEqual(before);
    },
  );

  it('counts a damaged row for its own debt only, and removes it with the debt', async () => {
    const { repository } = await openAfter('UPDATE contacts SET pressure = 9');
    const count = async filter =>
      (await repository.read('contacts', filter)).unreadable;
    expect(await count({ debtId: records.debts.id })).toBe(1);
    expect(await count({ debtId: 'other' })).toBe(0);
    await repository.write([remove('debts', records.debts.id)]);
    expect(await count()).toBe(0);
  });

  it('replaces a damaged row on a put', async () => {
    const { repository } = await openAfter("UPDATE settings SET theme = ''");
    await repository.write([put('settings', records.settings)]);
    expect(await contentOf(repository)).toEqual(holding(records));
  });

  it('names the photo of a damaged row', async () => {
    const { repository } = await openAfter(
      'UPDATE attachments SET position = -1',
    );
    expect(await repository.fileNames()).toEqual([records.attachments.name]);
  });

  it('never gives a path as a photo name', async () => {
    const { repository } = await openAfter(
      "UPDATE attachments SET name = '../other.jpg'",
    );
    expect(await repository.fileNames()).toEqual([]);
  });

  it.each([
    ["amount = 'lots'", 1],
    ['amount = 12.5', 1],
    ['amount = -1', 1],
    ['amount = 9223372036854775807', 1],
    ["paidOn = 'soon'", 1],
    ["paidOn = '2027-04-31'", 1],
    ["paidOn = '08/03/2027'", 1],
    ["paidOn = ''", 1],
    ["amount = 'lots', paidOn = '2020-01-01'", 0],
    ["paidOn = '1899-12-31'", 0],
  ])(
    'leaves a payment with %s out of the sum, and counts %i',
    async (set, unreadable) => {
      const { repository } = await openAfter(
        `UPDATE payments SET ${set} WHERE id = 'bad'`,
        [
          ...insertEach(records),
          insert('payments', aPayment(records.debts, { id: 'bad' })),
        ],
      );
      expect(await repository.paidSince(TODAY)).toEqual({
        total: records.payments.amount,
        unreadable,
      });
    },
  );
}
