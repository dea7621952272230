import { debtFrom } from '@/domain/ledger/figures';
import { emptyTables, USER_TABLES } from '@/domain/records';
import { byTable, contentsOf } from '@/domain/safety/backup/contents';
import { aDebt, aPayment, NOW, withOpenings } from '../support/records';
import { summaryOf } from '../support/summary';

const damaged = aDebt({ confirmedBalance: 10000, disputedAmount: 10000 });
const sound = aDebt({ creditor: 'Birch' });
/** The one payment, which gave up part of the dispute, cannot be read. */
const readable = {
  ...withOpenings({
    debts: [damaged, sound],
    payments: [
      aPayment(damaged, { stillDisputed: 10000, givenUp: 2000, reached: 2000 }),
    ],
  }),
  payments: [],
};
const STANDING = [
  {
    confirmedBalance: 10000,
    disputedAmount: 10000,
    reviewFlags: ['confirmedBalance', 'disputedAmount'],
  },
  sound,
];

function snapshotOf(records) {
  const snapshot = emptyTables(USER_TABLES);
  for (const table in records) {
    snapshot[table].records = records[table];
  }
  return snapshot;
}

test('a backup that lacks an entry restates the stored figures, as needing review', () => {
  const snapshot = snapshotOf(readable);
  snapshot.payments.unreadable = 1;
  const { records } = contentsOf(snapshot, NOW);
  expect(records.debts).toMatchObject(STANDING);
  for (const debt of records.debts) {
    const own = byTable(table =>
      records[table].filter(({ debtId }) => debtId === debt.id),
    );
    expect(debtFrom(debt, snapshotOf(own))).toEqual(debt);
  }
});

test('an export marks the figures of that debt alone', () => {
  const summary = summaryOf(readable, { unreadable: { payments: 1 } });
  expect(summary.debts.map(({ debt }) => debt)).toMatchObject(STANDING);
  expect(summary.totals).toMatchObject({
    confirmed: 50000,
    unconfirmed: 10000,
  });
});
