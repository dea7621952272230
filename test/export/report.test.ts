import { FORMATS } from '@/domain/export/formats';
import { atOnce } from '@/helper/progress';
import { withFacts } from '../contacts/support';
import {
  aContact,
  aDebt,
  aDecision,
  aMissedCall,
  anAgreement,
  anEarlierCollector,
  aSentLetter,
  someEvidence,
} from '../support/records';
import { exported, summaryOf, wording } from '../support/summary';

const at = time => ({ at: Date.parse(`2027-${time}Z`) });
const debt = aDebt({
  collector: 'Kestrel',
  reference: 'KC-1',
  desiredMinPayment: 4321,
  priority: true,
  pausedUntil: '2027-03-20',
  reviewFlags: ['desiredMinPayment'],
});
const copy = someEvidence(debt, { type: 'letter', title: 'My dispute' });
const RECORDS = withFacts({
  debts: [debt],
  collectors: [anEarlierCollector(debt)],
  evidence: [
    copy,
    someEvidence(debt, {
      number: 2,
      type: 'calculation',
      title: 'What I could pay',
    }),
  ],
  decisions: [aDecision(debt)],
  agreements: [anAgreement(debt, { standing: 'offered', amount: 7654 })],
  contacts: [
    aContact(debt, {
      ...at('01-04T10:00'),
      direction: null,
      confirmedResponse: 'Old words',
    }),
    aContact(debt, {
      ...at('01-12T10:00'),
      pressure: 5,
      theirWords: 'We will visit',
      confirmedResponse: 'Write to me',
    }),
    aMissedCall(debt, at('01-18T07:40')),
    aMissedCall(debt, at('01-18T21:20')),
    aSentLetter(debt, {
      ...at('02-02T10:00'),
      checkOn: '2027-03-04',
      respondBy: '2027-02-05',
      evidenceId: copy.id,
    }),
  ],
});

const ofOneDebt = (format, ticks) =>
  atOnce(
    FORMATS[format].content(
      { ...summaryOf(RECORDS, ticks), oneDebt: true },
      wording,
    ),
  )
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');

const PRIVATE = [
  /43\.21/,
  /Desired minimum/,
  /Payment can be considered/,
  /76\.54/,
  /Paused/,
  /Priority/,
  /Pressure 5/,
];

test.each([
  'Heron Agency HA-7741 555 0142 Until Feb 20, 2027 Kestrel KC-1 Since Feb 20, 2027',
  'Calls 4, of which 2 missed Most in 7 days 3 calls, Jan 12, 2027 to Jan 18, 2027',
  'Earliest time of day 07:40 Latest time of day 21:20 Not noted who called 1',
  '10:00 Call Tone: Neutral Noted: Old words',
  'Call from them Tone: Neutral They said: “We will visit” I said: “Write to me”',
  'Jan 18, 2027 2 missed calls 07:40, 21:20',
  'Feb 2, 2027 Letter from me Reply was due by Feb 5, 2027 · No answer recorded Evidence: E1 My dispute',
  'Evidence E2 Calculation',
])('the report on one debt says: %s', words => {
  expect(ofOneDebt('pdf')).toContain(words);
});

test.each(PRIVATE)('it has %s only with "Include my decisions"', pattern => {
  expect(ofOneDebt('pdf', { notes: true, evidence: true })).not.toMatch(
    pattern,
  );
  expect(ofOneDebt('pdf', { decisions: true })).toMatch(pattern);
  expect(exported('pdf', RECORDS)).toMatch(pattern);
});

test('it confirms no figure', () => {
  expect(ofOneDebt('pdf')).toContain('As recorded Balance $500.00');
  expect(ofOneDebt('pdf')).not.toMatch(/confirmed/i);
});

test('it names the user’s own working only with their notes', () => {
  expect(ofOneDebt('pdf', { decisions: true })).not.toContain('could pay');
  expect(ofOneDebt('pdf', { notes: true })).toContain('What I could pay');
});

test.each(['text', 'csv'])(
  '%s keeps the decision and the desired minimum',
  format => {
    expect(ofOneDebt(format)).toMatch(/43\.21.*Payment can be considered/);
  },
);

describe('the totals add up on the page', () => {
  const totalsOf = (...debts) =>
    exported('text', { debts: debts.map(aDebt) }).split('\n\n')[1];

  test('with a disputed portion that needs review', () => {
    expect(
      totalsOf({
        confirmedBalance: 91000,
        disputedAmount: 20000,
        reviewFlags: ['disputedAmount'],
      }),
    ).toContain(`Confirmed
  Balance: $910.00
  Disputed portion (needs review): $200.00
  Undisputed: $710.00
Needs review
  Balance: $0.00
  Debts to review: 1`);
  });

  test('with a dispute above its balance, and one on a doubtful balance', () => {
    const text = totalsOf(
      { confirmedBalance: 10000, disputedAmount: 15000 },
      { confirmedBalance: 30000 },
      {
        confirmedBalance: 8000,
        disputedAmount: 2000,
        reviewFlags: ['confirmedBalance'],
      },
    );
    expect(text).toContain(`Balance: $400.00
  Disputed portion: $100.00
  Undisputed: $300.00
Needs review
  Balance: $80.00
  Disputed portion: $20.00`);
    expect(text).toContain('A further $50.00 is disputed');
  });
});
