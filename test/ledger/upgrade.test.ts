// Version 1's own logic wrote the debts in `version1.json`, from random payments, edits and retyped
// balances. `afterDeleting` is the balance that it left when each payment was deleted.
import { readFileSync } from 'node:fs';
import { debtFrom, figuresOf } from '@/domain/ledger/figures';
import { movementValues } from '@/domain/ledger/form';
import { propose } from '@/domain/ledger/movement';
import { ledgerOf, replay, withItem } from '@/domain/ledger/replay';
import { HISTORY_TABLES } from '@/domain/records';
import { BACKUP_TABLES_1 } from '@/domain/upgrade/version1';
import { readTables } from '@/store/job';
import { restoreBackup } from '@/store/safety/backup/restore';
import { backupOf, startStore } from '../safety/backup/support';
import { createPhone } from '../support/phone';
import { withRepository } from '../support/sqlJs';
import { wording } from '../support/summary';
import { diskWith, RECORDS_1, version1File } from '../upgrade/support';

const CASES = JSON.parse(readFileSync('test/ledger/version1.json'));

const ROWS = {
  debts: CASES.map(({ debt }) => debt),
  payments: CASES.flatMap(({ payments }) => payments),
  balanceChanges: CASES.flatMap(({ balanceChanges }) => balanceChanges),
};

function literal(value) {
  if (typeof value === 'string' || Array.isArray(value)) {
    return `'${Array.isArray(value) ? JSON.stringify(value) : value}'`;
  }
  return value === null ? 'NULL' : Number(value);
}

const INSERTS = Object.entries(ROWS)
  .flatMap(([table, rows]) =>
    rows.map(
      row =>
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.values(row).map(literal)});`,
    ),
  )
  .join('');

const upgraded = async (sql, look) =>
  withRepository(await diskWith(await version1File(sql)), look);

async function accountIn(repository, debtId) {
  const [debt] = (await repository.read('debts', { id: debtId })).records;
  const history = await readTables(repository, HISTORY_TABLES, { debtId });
  return { debt, history, ledger: ledgerOf(history) };
}

const withoutEntry = ({ items }, id) =>
  replay(items.filter(({ entry }) => entry.id !== id));

const pick = (row, ...names) =>
  Object.fromEntries(names.map(name => [name, row[name]]));

async function expectEveryCase(repository) {
  for (const old of CASES) {
    const { debt, history, ledger } = await accountIn(repository, old.debt.id);
    expect(debt).toMatchObject(
      pick(
        old.debt,
        'id',
        'confirmedBalance',
        'disputedAmount',
        'dueDate',
        'reviewFlags',
      ),
    );
    expect(debtFrom(debt, history)).toEqual(debt);
    expect(history.payments.records).toMatchObject(
      old.payments.map(row => pick(row, 'id', 'amount', 'paidOn', 'createdAt')),
    );
    expect(history.statedDisputes.records.filter(({ day }) => day)).toEqual([]);
    for (const { id, newBalance } of old.balanceChanges) {
      expect(ledger.lineOf.get(id).item.entry.amount).toBe(newBalance);
    }

    for (const { id, amount } of old.payments) {
      const left = figuresOf(withoutEntry(ledger, id)).confirmedBalance;
      expect([id, left]).toEqual([id, old.afterDeleting[id]]);

      // Saving its form untouched changes nothing either.
      const { item } = ledger.lineOf.get(id);
      const subject = { ledger, item, decisions: [] };
      const values = movementValues(subject, wording.format);
      const saved = propose(subject, {
        ...values,
        amount,
        stillDisputed: null,
      });
      expect(debt).toMatchObject(figuresOf(withItem(ledger, saved.item)));
    }
  }
}

afterEach(() => global.setTimeZone('UTC'));

describe.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s, every debt keeps its figures and payments',
  timeZone => {
    test('from a database', async () => {
      global.setTimeZone(timeZone);
      await upgraded(INSERTS, expectEveryCase);
    });

    test('from a backup', async () => {
      const phone = createPhone({ region: { timeZone } });
      const store = await startStore(phone);
      const records = {
        ...Object.fromEntries(BACKUP_TABLES_1.map(table => [table, []])),
        settings: RECORDS_1.settings,
        ...ROWS,
      };
      const backup = await store.check(await backupOf(records, { version: 1 }));
      await store.run(restoreBackup(backup, {}));
      await expectEveryCase(phone.services.repository);
    });
  },
);

test('what a payment took off the dispute still goes with it', async () => {
  const { ledger } = await upgraded(
    `UPDATE debts SET disputedAmount = 8600 WHERE id = 'harbor';
     UPDATE payments SET disputedApplied = 1400 WHERE id = 'sample-7'`,
    repository => accountIn(repository, 'harbor'),
  );
  expect(figuresOf(ledger).disputedAmount).toBe(8600);
  expect(figuresOf(withoutEntry(ledger, 'sample-7')).disputedAmount).toBe(
    10000,
  );
});

test.each([
  ['payments', "amount = 'lots' WHERE id = 'sample-7'", 'harbor', 'payments'],
  ['payments', "applied = -1 WHERE id = 'sample-7'", 'harbor', 'payments'],
  ['balanceChanges', "newBalance = 'x'", 'orbit', 'statedBalances'],
])(
  'a row of %s with %s stays unreadable, and the balance stands',
  async (table, set, id, nowIn) => {
    const { debt, history, ledger } = await upgraded(
      `UPDATE ${table} SET ${set}`,
      repository => accountIn(repository, id),
    );
    const { confirmedBalance } = RECORDS_1.debts.find(row => row.id === id);
    expect(history[nowIn].unreadable).toBe(1);
    expect([debt.confirmedBalance, ledger.balance]).toEqual([
      confirmedBalance,
      confirmedBalance,
    ]);
  },
);

test.each([
  "confirmedBalance = 'lots'",
  "reviewFlags = '['",
  'balanceRevision = -1',
])('a debt with %s stays unreadable, and keeps its payments', async set => {
  const { debt, history } = await upgraded(
    `UPDATE debts SET ${set} WHERE id = 'harbor'`,
    repository => accountIn(repository, 'harbor'),
  );
  expect(debt).toBeUndefined();
  expect(history.payments.records).toHaveLength(2);
});

test('the draft of a payment keeps its day', async () => {
  const { records } = await upgraded(
    `INSERT INTO drafts VALUES ('payment:pine:', 'pine', '{"note":"x","paidOn":"2027-03-02"}')`,
    repository => repository.read('drafts', { debtId: 'pine' }),
  );
  expect(records[0].fields).toMatchObject({ note: 'x', day: '2027-03-02' });
});
