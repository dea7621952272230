import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  aStatedBalance,
  NOW,
  evidenceWithFiles,
  someEvidence,
} from '../../../test/support/records';
import { exported, PLAN_LINES } from '../../../test/support/summary';
import { FORMAT_NAMES } from './formats';

const DAY = 86_400_000;

const withEveryText = text => {
  const debt = aDebt({
    creditor: text,
    collector: text,
    reference: text,
    notes: text,
  });
  return {
    debts: [debt],
    contacts: [aContact(debt, { person: text, confirmedResponse: text })],
    evidence: [someEvidence(debt, { title: text })],
    payments: [aPayment(debt, { note: text })],
    planLines: PLAN_LINES.map(line => ({ ...line, label: text })),
  };
};

describe.each(FORMAT_NAMES)('%s', format => {
  const debt = aDebt({ notes: 'my own note' });
  const records = {
    debts: [debt],
    payments: [aPayment(debt, { note: 'lent by Mum' })],
    ...evidenceWithFiles(debt, ['a.jpg'], { body: 'long text' }),
    planLines: PLAN_LINES,
  };
  const BUDGET = /2,?137|2,?037|Rent|100\.00/;

  test('has notes and the budget only when each is ticked', () => {
    expect(exported(format, records, { budget: true })).not.toMatch(
      /own note|Mum/,
    );
    expect(exported(format, records, { budget: true })).toMatch(/2,?137\.00/);
    expect(exported(format, records, { notes: true })).toContain('my own note');
    expect(exported(format, records, { notes: true })).not.toMatch(BUDGET);
  });

  test('never has photos or the text of evidence', () => {
    expect(
      exported(format, records, { notes: true, budget: true }),
    ).not.toMatch(/a\.jpg|long text/);
  });

  test.each([
    'Žółć Кредит 信用 😀',
    '{{name}} {{text}} $t(common.save) $$ 100%',
  ])('keeps %s as typed wherever it appears', text => {
    const ticks = { notes: true, budget: true };
    expect(exported(format, withEveryText(text), ticks)).toBe(
      exported(format, withEveryText('PLAIN'), ticks).split('PLAIN').join(text),
    );
  });
});

test('the text opens with the notice, and keeps doubtful figures apart', () => {
  const debt = aDebt({
    disputedAmount: 5000,
    originalAmount: 70000,
    reviewFlags: ['dueDate', 'originalAmount'],
    pausedUntil: '2027-03-20',
  });
  const text = exported('text', {
    debts: [
      debt,
      aDebt({
        creditor: 'Zed',
        reviewFlags: ['confirmedBalance'],
        confirmedBalance: 900,
      }),
      aDebt({ settled: true }),
    ],
    payments: [aPayment(debt, { paidOn: '2027-02-01' })],
    decisions: [aDecision(debt, { currency: 'JPY', exponent: 0 })],
  });
  const [opening, totals, alder] = text.split('\n\n');
  expect(opening).toMatch(/^These are private notes and admit nothing\.\n/);
  expect(opening).toContain('Reviewing since Jan 12, 2027');
  expect(totals).toContain('Confirmed\n  Balance: $500.00\n');
  expect(totals).toContain('Needs review\n  Balance: $9.00\n');
  expect(alder).toBe(`Alder Energy
Status: Paused
Total paid: $50.00
Confirmed
  Balance: $500.00
  Disputed portion: $50.00
Needs review
  Due date: Not entered
  Original amount: $700.00
Paused until Mar 20, 2027
  The pause exists only in the Fernfold app. The creditor is not told, and dates keep running.
Payments
  Feb 1, 2027 · Payment · $50.00
Latest decision
  Mar 8, 2027 · Decision · Payment can be considered
    Proposed payment: ¥10,000 · Money source: General
    All five checks passed.`);
});

test.each(['text', 'pdf'])(
  '%s tells the funds behind a check only with the budget',
  format => {
    const debt = aDebt();
    const reason = { code: 'fundsLow', left: 1234, minimum: 30000 };
    const checks = [{ key: 'basicExpenses', result: 'fail', reason }];
    const records = { debts: [debt], decisions: [aDecision(debt, { checks })] };
    expect(exported(format, records)).toContain('Basic expenses: Fail');
    expect(exported(format, records)).not.toMatch(/12\.34|300\.00/);
    expect(exported(format, records, { budget: true })).toContain('$12.34');
  },
);

test.each(['text', 'pdf'])('%s counts what could not be read', format => {
  const unreadable = { debts: 1, contacts: 2, payments: 1, planLines: 1 };
  const records = { debts: [aDebt()] };
  expect(exported(format, records, { unreadable })).toMatch(
    /1 debt can’t be read[^]*3 entries can’t/,
  );
  expect(exported(format, records, { unreadable, budget: true })).toContain(
    '4 entries',
  );
});

test('the report escapes markup and loads nothing', () => {
  const html = exported('pdf', withEveryText('<b>x</b> &lt;'), {
    notes: true,
    budget: true,
  });
  expect(html).toContain('<h2>&lt;b&gt;x&lt;/b&gt; &amp;lt;</h2>');
  expect(html).not.toMatch(/<b>|<script|<link|src=|href=|url\(/);
});

test('the report lists each debt’s own entries by date', () => {
  const [debt, other] = [aDebt(), aDebt({ creditor: 'Zed' })];
  const html = exported('pdf', {
    debts: [other, debt],
    contacts: [
      aContact(debt, { at: NOW - 2 * DAY, amountMentioned: 52500 }),
      aContact(other),
    ],
    evidence: [someEvidence(debt, { createdAt: NOW - 3 * DAY })],
    decisions: [aDecision(debt, { createdAt: NOW - 1 })],
    payments: [aPayment(debt), aPayment(debt, { paidOn: '2027-01-31' })],
    statedBalances: [aStatedBalance(debt, { day: '2027-03-01' })],
  });
  const table = html.match(/History: Alder Energy[^]*?<\/table>/)[0];
  const rows = [...table.matchAll(/<tr><td.*?>(.*?)<\/td><td.*?>(.*?)<\/td>/g)];
  expect(rows.map(([, date, entry]) => `${date} ${entry}`)).toEqual([
    'Jan 31, 2027 Payment',
    'Mar 1, 2027 Balance stated',
    'Mar 5, 2027 Evidence E1',
    'Mar 6, 2027, 12:00 Call from them',
    'Mar 8, 2027 Decision',
    'Mar 8, 2027 Payment',
  ]);
  expect(table).toContain('$525.00 · $25.00 above');
  expect(table).toContain('Receipt · January statement');
});
