import fc from 'fast-check';
import {
  aContact,
  aDebt,
  aRule,
  someEvidence,
  someSettings,
} from '../../../test/support/records';
import { decisionShape, faultIn } from '../records';
import { findingsOf, runQuorum } from './quorum';

const RUNS = { seed: 20270308, numRuns: 4000 };
const KINDS = ['housing', 'pressure', 'disputed', 'newDebt'];

// A case is made of offsets from each boundary, so that most cases lie on or beside one.
const mostly = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 5 }, { arbitrary: rare, weight: 1 });
const orAbsent = usual => mostly(usual, fc.constant(null));
const rarely = mostly(fc.constant(false), fc.constant(true));
const margin = mostly(
  fc.constantFrom(-1, 0, 1),
  fc.integer({ min: -1e6, max: 1e6 }),
);
const figure = fc.oneof(
  fc.constantFrom(0, 1),
  fc.integer({ min: 2, max: 4e11 }),
);

const cases = fc
  .record({
    payment: figure.map(amount => amount + 1),
    minimum: figure,
    disputed: figure,
    spareFunds: orAbsent(margin),
    spareBalance: orAbsent(margin),
    dueIn: orAbsent(fc.constantFrom(-400, -1, 0, 1, 2, 3, 4, 400)),
    flagged: fc.record({
      confirmedBalance: rarely,
      dueDate: rarely,
      disputedAmount: rarely,
      originalAmount: rarely,
    }),
    ticked: fc.boolean(),
    source: fc.constantFrom('general', 'housing', 'borrowed', 'other'),
    contacts: fc.array(
      fc.record({
        daysAgo: fc.constantFrom(-1, 0, 6, 7, 8, 90),
        minute: fc.constantFrom(0, 720, 1439),
        pressure: fc.constantFrom(0, 2, 3, 4, 5),
        tone: fc.constantFrom('calm', 'neutral', 'insistent', 'hostile'),
      }),
      { maxLength: 2 },
    ),
    unreadableContact: rarely,
    unreadableEvidence: rarely,
    evidence: fc.constantFrom(0, 1, 1, 2),
    enabled: fc.subarray(KINDS),
    // Days beside a clock change, a leap day and a new year. Santiago skips midnight on 5 September.
    place: fc.constantFrom(
      ['UTC', 2028, 2, 27],
      ['America/New_York', 2027, 3, 12],
      ['Europe/Berlin', 2027, 11, 2],
      ['America/Santiago', 2027, 9, 12],
      ['Pacific/Kiritimati', 2027, 1, 3],
    ),
  })
  .map(c => ({
    ...c,
    funds:
      c.spareFunds === null
        ? null
        : Math.max(0, c.payment + c.minimum + c.spareFunds),
    balance:
      c.spareBalance === null
        ? null
        : Math.max(0, c.payment + c.disputed + c.spareBalance),
  }));

/** The product's rules word for word, sharing no code with the app. */
function literalReading(c) {
  const judge = (known, holds) =>
    known ? (holds ? 'pass' : 'fail') : 'unknown';
  const pressured = c.contacts.some(
    one => one.daysAgo <= 7 && (one.pressure >= 4 || one.tone === 'hostile'),
  );
  const results = [
    judge(c.funds !== null, c.funds - c.payment >= c.minimum),
    judge(
      c.balance !== null && !c.flagged.confirmedBalance,
      c.payment <= c.balance - c.disputed,
    ),
    judge(c.dueIn !== null && !c.flagged.dueDate, c.dueIn >= 3 || c.ticked),
    judge(pressured || !c.unreadableContact, !pressured),
    judge(c.evidence >= 1, true),
  ];
  const ruleHits = [
    c.source === 'housing' && 'housing',
    results[3] === 'fail' && 'pressure',
    c.balance !== null &&
      c.payment > c.balance - c.disputed &&
      c.disputed > 0 &&
      'disputed',
    c.source === 'borrowed' && 'newDebt',
  ].filter(kind => c.enabled.includes(kind));

  let outcome = 'consider';
  if (results.includes('unknown')) {
    outcome = 'missing';
  } else if (results.includes('fail') || ruleHits.length > 0) {
    outcome = 'pause';
  }
  return { results, ruleHits, outcome };
}

function inputsOf(c) {
  const [zone, year, month, date] = c.place;
  global.setTimeZone(zone);
  const dayIn = days =>
    new Date(Date.UTC(year, month - 1, date + days)).toISOString().slice(0, 10);
  const debt = aDebt({
    confirmedBalance: c.balance,
    disputedAmount: c.disputed,
    dueDate: c.dueIn === null ? null : dayIn(c.dueIn),
    reviewFlags: Object.keys(c.flagged).filter(name => c.flagged[name]),
  });
  const contacts = c.contacts.map(({ daysAgo, minute, ...fields }) =>
    aContact(debt, {
      ...fields,
      at: new Date(year, month - 1, date - daysAgo, 0, minute).getTime(),
    }),
  );
  const evidence = Array.from({ length: c.evidence }, () => someEvidence(debt));
  return [
    {
      proposedAmount: c.payment,
      availableFunds: c.funds,
      source: c.source,
      agreedInWriting: c.ticked,
    },
    {
      debt,
      history: {
        contacts: {
          records: contacts,
          unreadable: Number(c.unreadableContact),
        },
        evidence: {
          records: evidence,
          unreadable: Number(c.unreadableEvidence),
        },
      },
      rules: [
        ...KINDS.map(kind =>
          aRule({ kind, enabled: c.enabled.includes(kind) }),
        ),
        aRule(),
      ],
      settings: someSettings({ minBasicBalance: c.minimum }),
      today: dayIn(0),
    },
  ];
}

afterAll(() => global.setTimeZone('UTC'));

test('the quorum agrees with a literal reading of its rules, and can always be stored', () => {
  const codes = new Set();
  const outcomes = new Set();
  fc.assert(
    fc.property(cases, c => {
      const verdict = runQuorum(...inputsOf(c));
      const { checks, ruleHits, outcome } = verdict;
      const results = checks.map(({ result }) => result);
      expect({ results, ruleHits, outcome }).toEqual(literalReading(c));
      expect(
        faultIn(decisionShape, { ...verdict, id: 'a', createdAt: 0 }),
      ).toBeNull();
      checks.forEach(({ reason }) => codes.add(reason.code));
      outcomes.add(outcome);
    }),
    RUNS,
  );
  expect([codes.size, outcomes.size]).toEqual([19, 3]);
});

describe('the cases often land on', () => {
  const sample = fc.sample(cases, RUNS);
  const only = holds => c => c.contacts.length === 1 && holds(c.contacts[0]);
  const civil = one => one.daysAgo <= 7 && one.tone !== 'hostile';
  test.each([
    ['exactly the minimum left', c => c.spareFunds === 0],
    ['one unit under the minimum', c => c.spareFunds === -1],
    ['exactly what is payable', c => c.spareBalance === 0 && c.disputed > 0],
    ['one unit more', c => c.spareBalance === -1 && c.disputed > 0],
    ['a date 3 days away', c => c.dueIn === 3 && !c.ticked],
    ['a date 2 days away', c => c.dueIn === 2 && !c.ticked],
    ['pressure 4', only(one => civil(one) && one.pressure === 4)],
    ['pressure 3', only(one => civil(one) && one.pressure === 3)],
    [
      'the first minute that counts',
      only(one => one.daysAgo === 7 && one.minute === 0 && one.pressure > 3),
    ],
    [
      'the minute before it',
      only(one => one.daysAgo === 8 && one.minute === 1439 && one.pressure > 3),
    ],
  ])('%s', (_name, holds) => {
    expect(sample.filter(holds).length).toBeGreaterThan(20);
  });
});

test('an unfinished proposal has no verdict, and shows nothing that finishing it would overturn', () => {
  const gaps = fc.subarray(
    [
      { proposedAmount: null },
      { source: null },
      { availableFunds: 'unreadable' },
    ],
    { minLength: 1 },
  );
  fc.assert(
    fc.property(cases, gaps, (c, missing) => {
      const [proposal, situation] = inputsOf(c);
      const whole = runQuorum(proposal, situation);
      expect(findingsOf(proposal, situation).verdict).toEqual(whole);

      const partial = findingsOf(
        Object.assign({}, proposal, ...missing),
        situation,
      );
      const told = partial.checks.filter(check => !check.waitsFor);
      expect(partial.verdict).toBeNull();
      expect(told.length).toBeGreaterThanOrEqual(3);
      expect(whole.checks).toEqual(expect.arrayContaining(told));
      expect(whole.ruleHits).toEqual(expect.arrayContaining(partial.ruleHits));
    }),
    { ...RUNS, numRuns: 500 },
  );
});
