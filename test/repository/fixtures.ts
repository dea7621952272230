import initSqlJs from 'sql.js';
import { insert, NEW_DEVICE, TABLES } from '@/domain/records';
import {
  aCharge,
  aContact,
  aCredit,
  aDebt,
  aDecision,
  anAgreement,
  anAttachment,
  anEarlierCollector,
  aPayment,
  aPlanLine,
  aRule,
  aStatedBalance,
  aStatedDispute,
  NOW,
  someEvidence,
  someSettings,
} from '../support/records';

let sql;
export const loadSql = () => (sql ??= initSqlJs());

/** A debt, and one record in each table that refers to it. */
export function aDebtWithEverything() {
  const debt = aDebt();
  const evidence = someEvidence(debt);
  const key = kind => ({ id: `${kind}:${debt.id}`, debtId: debt.id });
  return {
    debts: debt,
    contacts: aContact(debt),
    collectors: anEarlierCollector(debt),
    evidence,
    attachments: anAttachment(evidence, `${debt.id}.jpg`),
    decisions: aDecision(debt),
    agreements: anAgreement(debt),
    payments: aPayment(debt),
    statedBalances: aStatedBalance(debt),
    statedDisputes: aStatedDispute(debt),
    charges: aCharge(debt),
    credits: aCredit(debt),
    reminders: { ...key('due'), kind: 'due', fireAt: NOW },
    drafts: { ...key('contact'), fields: { person: 'Sam', pressure: null } },
  };
}

export const oneOfEach = () => ({
  settings: someSettings(),
  device: NEW_DEVICE,
  rules: aRule(),
  planLines: aPlanLine('cost', 1, { id: 'rent', label: 'Rent' }),
  ...aDebtWithEverything(),
});

export const insertEach = byTable =>
  Object.entries(byTable).map(([table, record]) => insert(table, record));

export async function contentOf(repository) {
  const content = {};
  for (const table of TABLES) {
    content[table] = await repository.read(table);
  }
  return content;
}

/** What `contentOf` gives when each table holds its record of `byTable`, or nothing. */
export const holding = byTable =>
  Object.fromEntries(
    TABLES.map(table => [
      table,
      { records: table in byTable ? [byTable[table]] : [], unreadable: 0 },
    ]),
  );

/** The file after another program has run `statements` on it. */
export async function edited(bytes, statements) {
  const database = new (await loadSql()).Database(bytes);
  const result = database.run(statements).export();
  database.close();
  return result;
}
