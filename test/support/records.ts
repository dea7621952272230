// Valid records for tests. Pass only the fields that the test is about.
import { BLANK_DEBT, newDebt } from '@/domain/records/debtState';
import { BLANK_CONTACT, insert, NOT_ASKED } from '@/domain/records';
import { dayOf } from '@/domain/time/days';
import { withSchedule } from '@/domain/schedule/copy';

export const NOW = Date.parse('2027-03-08T12:00:00Z');
export const TODAY = '2027-03-08';

let serial = 0;
const nextId = kind => `${kind}-${++serial}`;

export const aRegion = (fields = {}) => ({
  locale: 'en-US',
  languages: ['en'],
  currency: 'USD',
  decimalMark: '.',
  groupingMark: ',',
  uses24HourClock: true,
  timeZone: 'UTC',
  ...fields,
});

export const someSettings = (fields = {}) => ({
  id: 'settings',
  currency: 'USD',
  exponent: 2,
  minBasicBalance: 30000,
  startDate: '2027-01-12',
  pauseDays: 14,
  remindersOn: false,
  reminderLeadDays: 2,
  language: 'system',
  theme: 'system',
  ...fields,
});

export const aDebt = (fields = {}) => ({
  ...newDebt(
    nextId('debt'),
    {
      ...BLANK_DEBT,
      creditor: 'Alder Energy',
      confirmedBalance: 50000,
      ...fields,
    },
    NOW,
  ),
  ...fields,
});

export const aContact = (debt, fields = {}) => ({
  ...BLANK_CONTACT,
  id: nextId('contact'),
  debtId: debt.id,
  at: NOW,
  tone: 'neutral',
  pressure: 1,
  ...fields,
});

const NOBODY_SPOKE = { tone: null, pressure: null };

export const aMissedCall = (debt, fields = {}) =>
  aContact(debt, { ...NOBODY_SPOKE, missed: true, ...fields });

export const aSentLetter = (debt, fields = {}) =>
  aContact(debt, {
    ...NOBODY_SPOKE,
    direction: 'sent',
    channel: 'letter',
    ...fields,
  });

export const anEarlierCollector = (debt, fields = {}) => ({
  id: nextId('collector'),
  debtId: debt.id,
  name: 'Heron Agency',
  reference: 'HA-7741',
  phone: '555 0142',
  since: null,
  until: '2027-02-20',
  ...fields,
});

export const someEvidence = (debt, fields = {}) => ({
  id: nextId('evidence'),
  debtId: debt.id,
  number: 1,
  type: 'receipt',
  datedOn: dayOf(fields.createdAt ?? NOW),
  title: 'January statement',
  body: '',
  createdAt: NOW,
  ...fields,
});

export const anAttachment = (entry, name, position = 0) => ({
  id: nextId('attachment'),
  debtId: entry.debtId,
  entryId: entry.id,
  name,
  position,
});

/** The `evidence` and `attachments` tables, with an item for each file name. */
export function evidenceWithFiles(debt, names, fields = {}) {
  const evidence = names.map(() => someEvidence(debt, fields));
  const attachments = names.map((name, at) => anAttachment(evidence[at], name));
  return { evidence, attachments };
}

export const insertsOf = tables =>
  Object.entries(tables).flatMap(([table, rows]) =>
    rows.map(row => insert(table, row)),
  );

const ledgerEntry =
  (kind, own) =>
  (debt, fields = {}) => ({
    id: nextId(kind),
    debtId: debt.id,
    // After the entries that `withOpenings` adds.
    sequence: serial + 1,
    evidenceId: null,
    createdAt: NOW,
    note: '',
    ...own,
    ...fields,
  });
const MOVEMENT = { amount: 5000, includedIn: [], notIncludedIn: [] };
const OPENING = { day: '2026-01-01', needsReview: false };

export const aPayment = ledgerEntry('payment', {
  ...MOVEMENT,
  ...NOT_ASKED,
  paidOn: TODAY,
  decisionId: null,
  // Recorded before the debt's due date was typed.
  scheduleNumber: 0,
  countsUntil: null,
});
export const aCharge = ledgerEntry('charge', {
  ...MOVEMENT,
  day: TODAY,
  disputed: false,
});
export const aCredit = ledgerEntry('credit', {
  ...MOVEMENT,
  ...NOT_ASKED,
  day: TODAY,
});
export const aStatedBalance = ledgerEntry('stated', {
  ...OPENING,
  amount: 50000,
});
export const aStatedDispute = ledgerEntry('disputed', {
  ...OPENING,
  amount: 0,
});

/**
 * Adds the entries, dated 1 January 2026, from which the given payments, charges and credits lead to
 * each debt's figures. Tables that have `statedBalances` of their own are left as they are.
 */
export function withOpenings(tables) {
  if (!tables.debts || tables.statedBalances) {
    return tables;
  }
  const added = { debts: [], statedBalances: [], statedDisputes: [] };
  for (const debt of [tables.debts].flat()) {
    const own = table =>
      (tables[table] ?? []).filter(({ debtId }) => debtId === debt.id);
    const sum = (table, name = 'amount') =>
      own(table).reduce((total, row) => total + row[name], 0);
    const { confirmedBalance: left, reviewFlags } = debt;
    const taken = sum('payments') + sum('credits') - sum('charges');
    const balance = aStatedBalance(debt, {
      sequence: 0,
      amount: left === null ? null : left + taken,
      needsReview: reviewFlags.includes('confirmedBalance'),
    });
    const dispute = aStatedDispute(debt, {
      sequence: 1,
      amount:
        debt.disputedAmount - debt.disputedCharges + sum('payments', 'givenUp'),
      needsReview: reviewFlags.includes('disputedAmount'),
    });
    added.debts.push(
      withSchedule(
        { ...debt, paid: sum('payments') },
        {
          agreements: { records: own('agreements') },
          payments: { records: own('payments') },
        },
      ),
    );
    if (left !== null || balance.needsReview) {
      added.statedBalances.push(balance);
    }
    if (dispute.amount > 0 || dispute.needsReview) {
      added.statedDisputes.push(dispute);
    }
  }
  return { ...tables, ...added };
}

export const aDecision = (debt, fields = {}) => ({
  id: nextId('decision'),
  debtId: debt.id,
  currency: 'USD',
  exponent: 2,
  proposedAmount: 10000,
  source: 'general',
  availableFunds: 100000,
  checks: [
    ['basicExpenses', { code: 'fundsEnough', left: 90000, minimum: 30000 }],
    [
      'confirmedBalance',
      {
        code: 'withinBalance',
        payable: 50000,
        disputed: 0,
        disputedFlagged: false,
      },
    ],
    ['dueDate', { code: 'dueLater', day: '2027-03-25', days: 17 }],
    ['pressure', { code: 'noPressure', count: 0 }],
    ['evidence', { code: 'evidenceSaved', count: 1 }],
  ].map(([key, reason]) => ({ key, result: 'pass', reason })),
  ruleHits: [],
  outcome: 'consider',
  createdAt: NOW,
  ...fields,
});

export const aRule = (fields = {}) => ({
  id: nextId('rule'),
  kind: 'custom',
  text: 'Sleep on it first',
  enabled: true,
  createdAt: NOW,
  ...fields,
});

export const anAgreement = (debt, fields = {}) => ({
  id: nextId('agreement'),
  debtId: debt.id,
  standing: 'inWriting',
  amount: 2000,
  frequency: 'weekly',
  firstDate: '2027-03-12',
  dayOfMonth: Number(fields.firstDate?.slice(8) ?? 12),
  count: null,
  total: null,
  settles: false,
  skipped: [],
  scheduleNumber: fields.standing === 'offered' ? 0 : 2,
  enteredOn: TODAY,
  endedOn: null,
  evidenceId: null,
  note: '',
  createdAt: NOW,
  ...fields,
});

export const aPlanLine = (kind, amount, fields = {}) => ({
  id: nextId('line'),
  kind,
  label: '',
  usual: null,
  amount,
  period: 'monthly',
  position: serial,
  ...fields,
});
