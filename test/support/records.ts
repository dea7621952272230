// Valid records for tests. Pass only the fields that the test is about.
import { BLANK_DEBT, newDebt } from '@/domain/records/debtState';
import { insert } from '@/domain/records';
import { dayOf } from '@/domain/time/days';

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
  id: nextId('contact'),
  debtId: debt.id,
  at: NOW,
  channel: 'call',
  person: '',
  amountMentioned: null,
  tone: 'neutral',
  confirmedResponse: '',
  pressure: 1,
  evidenceId: null,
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

export const aPayment = (debt, fields = {}) => ({
  id: nextId('payment'),
  debtId: debt.id,
  amount: 5000,
  applied: fields.amount ?? 5000,
  disputedApplied: 0,
  lowersBalance: true,
  balanceRevision: debt.balanceRevision,
  paidOn: TODAY,
  note: '',
  createdAt: NOW,
  ...fields,
});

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
