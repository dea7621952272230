// Any valid record, edges included. Pass `ids` to choose its id and debtId.
import fc from 'fast-check';
import { LIMITS } from '@/domain/records/limits';
import {
  BUILT_IN_RULES,
  CHANNELS,
  CHECK_KEYS,
  DIRECTIONS,
  EVIDENCE_TYPES,
  FREQUENCIES,
  LANGUAGES,
  OUTCOMES,
  PERIODS,
  REPEATS,
  REVIEW_FIELDS,
  SOURCES,
  STANDINGS,
  THEMES,
  TONES,
  USUAL_COSTS,
} from '@/domain/records';

const plain = fields => fc.record(fields, { noNullPrototype: true });
const oneOf = choices => fc.constantFrom(...choices);
const between = (min, max) => fc.integer({ min, max });
const optional = fc.option;

const AWKWARD = [
  ...`aAbé É'’"%_\\\n\0\ufeff\ue010\ue000ßЖ信😀`,
  '\ud83d',
  '\ude00',
];
export const anyText = fc.string({ unit: oneOf(AWKWARD), maxLength: 12 });
const filledText = anyText.filter(text => /\S/.test(text));

const flag = fc.boolean();
const count = fc.maxSafeNat();
const money = between(0, LIMITS.amount);
const instant = between(
  Date.UTC(LIMITS.firstYear, 0, 1),
  Date.UTC(LIMITS.lastYear, 11, 31),
);
export const anyDay = instant.map(at =>
  new Date(at).toISOString().slice(0, 10),
);
const moneyUnit = {
  currency: oneOf(['USD', 'JPY', 'KWD', 'COP']),
  exponent: between(0, 4),
};

const reason = (codes, figures = {}) =>
  plain({ code: oneOf(codes), ...figures });
const REASONS = {
  basicExpenses: [
    reason(['fundsEnough', 'fundsLow'], { left: money, minimum: money }),
    reason(['fundsShort'], { short: money, minimum: money }),
    reason(['fundsMissing']),
  ],
  confirmedBalance: [
    reason(['withinBalance', 'aboveBalance'], {
      payable: money,
      disputed: money,
      disputedFlagged: flag,
    }),
    reason(['balanceFlagged'], { balance: money }),
    reason(['balanceMissing']),
  ],
  dueDate: [
    reason(['dueLater', 'dueSoon', 'duePast'], { day: anyDay, days: count }),
    reason(['dueAgreed', 'dueFlagged'], { day: anyDay }),
    reason(['dueMissing']),
  ],
  pressure: [
    reason(['noPressure', 'contactsUnreadable'], { count }),
    reason(['pressured'], {
      day: anyDay,
      channel: oneOf(CHANNELS),
      pressure: between(0, LIMITS.pressure),
      hostile: flag,
    }),
  ],
  evidence: [reason(['evidenceSaved'], { count }), reason(['evidenceMissing'])],
};
const checks = fc.tuple(
  ...CHECK_KEYS.map(key =>
    plain({
      key: fc.constant(key),
      result: oneOf(['pass', 'fail', 'unknown']),
      reason: fc.oneof(...REASONS[key]),
    }),
  ),
);

function ledgerFields(id, debtId) {
  const entry = {
    id,
    debtId,
    sequence: count,
    evidenceId: optional(id),
    createdAt: instant,
    note: anyText,
    amount: money,
  };
  const stated = { ...entry, day: anyDay, needsReview: flag };
  const ids = fc.array(id, { maxLength: 2 });
  const movement = { ...entry, includedIn: ids, notIncludedIn: ids };
  const answer = { stillDisputed: money, givenUp: money, reached: money };
  return {
    statedBalances: { ...stated, amount: optional(money) },
    statedDisputes: { ...stated, day: optional(anyDay) },
    charges: { ...movement, day: anyDay, disputed: flag },
    payments: {
      ...movement,
      ...answer,
      paidOn: anyDay,
      decisionId: optional(id),
      scheduleNumber: count,
      countsUntil: optional(anyDay),
    },
    credits: { ...movement, ...answer, day: anyDay },
  };
}

const someDays = fc.array(anyDay, { maxLength: 2 });
const termFields = id => ({
  id,
  standing: oneOf(STANDINGS),
  frequency: oneOf(FREQUENCIES),
  dayOfMonth: between(1, 31),
  count: optional(between(1, 1000)),
  settles: flag,
  skipped: someDays,
});

const fieldsByTable = ({ id = fc.uuid(), debtId = fc.uuid() }) => ({
  settings: {
    id: fc.constant('settings'),
    ...moneyUnit,
    minBasicBalance: money,
    startDate: anyDay,
    pauseDays: between(1, LIMITS.pauseDays),
    remindersOn: flag,
    reminderLeadDays: between(0, LIMITS.reminderLeadDays),
    language: oneOf(['system', ...LANGUAGES]),
    theme: oneOf(THEMES),
  },
  device: {
    id: fc.constant('device'),
    lockOn: flag,
    biometricsOn: flag,
    codeVerifier: optional(filledText),
    wrongTries: count,
    lastWrongTryAt: optional(instant),
    lastBackupAt: optional(instant),
    backupName: optional(filledText),
    backupVerifier: optional(filledText),
    changedSince: optional(instant),
    nudgeDismissedAt: optional(instant),
  },
  rules: {
    id,
    kind: oneOf([...BUILT_IN_RULES, 'custom']),
    text: anyText,
    enabled: flag,
    createdAt: instant,
  },
  planLines: {
    id,
    kind: oneOf(['income', 'cost']),
    label: anyText,
    usual: optional(oneOf(USUAL_COSTS)),
    period: oneOf(PERIODS),
    amount: money,
    position: count,
  },
  debts: {
    id,
    creditor: filledText,
    receivedDate: optional(anyDay),
    dueDate: optional(anyDay),
    originalAmount: optional(money),
    confirmedBalance: optional(money),
    disputedAmount: money,
    desiredMinPayment: optional(money),
    notes: anyText,
    reviewFlags: fc.subarray([...REVIEW_FIELDS]),
    repeat: oneOf(REPEATS),
    collector: anyText,
    reference: anyText,
    phone: anyText,
    waits: fc.array(
      plain({ id, at: instant, channel: oneOf(CHANNELS), checkOn: anyDay }),
      { maxLength: 2 },
    ),
    earlierCollectors: anyText,
    priority: flag,
    respondBy: optional(anyDay),
    settled: flag,
    pausedUntil: optional(anyDay),
    typedDueDate: optional(anyDay),
    dueTypedOn: anyDay,
    dueDayOfMonth: optional(between(1, 31)),
    scheduleNumber: count,
    skippedDates: someDays,
    datesCovered: count,
    partPaid: count,
    agreed: optional(plain(termFields(id))),
    agreedAmount: money,
    agreedTotal: optional(count),
    agreedLeft: optional(count),
    settledOn: optional(anyDay),
    overpaid: count,
    disputedCharges: money,
    paid: count,
    owedAgainOn: optional(anyDay),
    lastEvidenceNumber: count,
    createdAt: instant,
    updatedAt: instant,
  },
  contacts: {
    id,
    debtId,
    at: instant,
    channel: oneOf(CHANNELS),
    person: anyText,
    amountMentioned: optional(money),
    direction: optional(oneOf(DIRECTIONS)),
    missed: flag,
    tone: optional(oneOf(TONES)),
    pressure: optional(between(0, LIMITS.pressure)),
    theirWords: anyText,
    confirmedResponse: anyText,
    checkOn: optional(anyDay),
    waitDismissed: flag,
    answerTo: fc.array(id, { maxLength: 2 }),
    respondBy: optional(anyDay),
    evidenceId: optional(id),
  },
  collectors: {
    id,
    debtId,
    name: filledText,
    reference: anyText,
    phone: anyText,
    since: optional(anyDay),
    until: anyDay,
  },
  evidence: {
    id,
    debtId,
    number: count,
    type: oneOf(EVIDENCE_TYPES),
    datedOn: anyDay,
    title: filledText,
    body: anyText,
    createdAt: instant,
  },
  decisions: {
    id,
    debtId,
    ...moneyUnit,
    proposedAmount: money,
    source: oneOf(SOURCES),
    availableFunds: optional(money),
    checks,
    ruleHits: fc.subarray([...BUILT_IN_RULES]),
    outcome: oneOf(OUTCOMES),
    createdAt: instant,
  },
  ...ledgerFields(id, debtId),
  agreements: {
    ...termFields(id),
    debtId,
    amount: between(1, LIMITS.amount),
    total: optional(between(1, LIMITS.amount)),
    firstDate: anyDay,
    scheduleNumber: count,
    enteredOn: anyDay,
    endedOn: optional(anyDay),
    evidenceId: optional(id),
    note: anyText,
    createdAt: instant,
  },
  attachments: {
    id,
    debtId,
    entryId: id,
    name: fc.uuid().map(name => `${name}.jpg`),
    position: count,
  },
  reminders: { id, debtId, kind: oneOf(['due', 'respondBy']), fireAt: instant },
  drafts: {
    id,
    debtId: optional(debtId),
    fields: fc.dictionary(anyText, optional(fc.oneof(anyText, flag, money)), {
      maxKeys: 3,
      noNullPrototype: true,
    }),
  },
});

export const anyRecord = (table, ids = {}) => plain(fieldsByTable(ids)[table]);
