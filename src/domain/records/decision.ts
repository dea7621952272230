import type { Day, Instant } from '../time/days';
import { CHANNELS, type Channel } from './contact';
import { BUILT_IN_RULES, type BuiltInRule } from './rule';
import { moneyUnitShape, type MoneyUnit } from './settings';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export const SOURCES = ['general', 'housing', 'borrowed', 'other'] as const;
export type Source = (typeof SOURCES)[number];

export const OUTCOMES = ['consider', 'pause', 'missing'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const CHECK_KEYS = [
  'basicExpenses',
  'confirmedBalance',
  'dueDate',
  'pressure',
  'evidence',
] as const;
export type CheckKey = (typeof CHECK_KEYS)[number];

const CHECK_RESULTS = ['pass', 'fail', 'unknown'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

type NoFigures = Record<never, never>;
type Funds = { left: Minor; minimum: Minor };
type Payable = { payable: Minor; disputed: Minor; disputedFlagged: boolean };
type Distance = { day: Day; days: number };

/** The figures behind each reason code. Sentences are made from them when shown. */
interface ReasonFigures {
  fundsEnough: Funds;
  fundsLow: Funds;
  fundsShort: { short: Minor; minimum: Minor };
  fundsMissing: NoFigures;
  withinBalance: Payable;
  aboveBalance: Payable;
  balanceMissing: NoFigures;
  balanceFlagged: { balance: Minor };
  dueLater: Distance;
  dueSoon: Distance;
  duePast: Distance;
  dueAgreed: { day: Day };
  dueMissing: NoFigures;
  dueFlagged: { day: Day };
  noPressure: { count: number };
  pressured: { day: Day; channel: Channel; pressure: number; hostile: boolean };
  contactsUnreadable: { count: number };
  evidenceSaved: { count: number };
  evidenceMissing: NoFigures;
}

type ReasonCode = keyof ReasonFigures;
export type Reason = {
  [C in ReasonCode]: { code: C } & ReasonFigures[C];
}[ReasonCode];

const funds = { left: is.frozenMoney, minimum: is.frozenMoney };
const distance = { day: is.day, days: is.count };
const payable = {
  payable: is.frozenMoney,
  disputed: is.frozenMoney,
  disputedFlagged: is.flag,
};

export const reasonShapes: { [C in ReasonCode]: Shape<ReasonFigures[C]> } = {
  fundsEnough: funds,
  fundsLow: funds,
  fundsShort: { short: is.frozenMoney, minimum: is.frozenMoney },
  fundsMissing: {},
  withinBalance: payable,
  aboveBalance: payable,
  balanceMissing: {},
  balanceFlagged: { balance: is.frozenMoney },
  dueLater: distance,
  dueSoon: distance,
  duePast: distance,
  dueAgreed: { day: is.day },
  dueMissing: {},
  dueFlagged: { day: is.day },
  noPressure: { count: is.count },
  pressured: {
    day: is.day,
    channel: is.oneOf(CHANNELS),
    pressure: is.count,
    hostile: is.flag,
  },
  contactsUnreadable: { count: is.count },
  evidenceSaved: { count: is.count },
  evidenceMissing: {},
};

const coded = is.shaped({
  code: is.oneOf(Object.keys(reasonShapes) as ReasonCode[]),
});

const reason = is.field<Reason>(
  'json',
  value =>
    coded.accepts(value) &&
    is.faultIn<NoFigures>(reasonShapes[value.code], value) === null,
);

export interface Check {
  key: CheckKey;
  result: CheckResult;
  reason: Reason;
}

/** A snapshot: later edits to the debt, rules, currency or language never change it. */
export interface Decision extends MoneyUnit {
  id: string;
  debtId: string;
  proposedAmount: Minor;
  source: Source;
  availableFunds: Minor | null;
  checks: Check[];
  ruleHits: BuiltInRule[];
  outcome: Outcome;
  createdAt: Instant;
}

export const decisionShape: Shape<Decision> = {
  id: is.id,
  debtId: is.id,
  ...moneyUnitShape,
  proposedAmount: is.frozenMoney,
  source: is.oneOf(SOURCES),
  availableFunds: is.optional(is.frozenMoney),
  checks: is.listOf(
    is.shaped<Check>({
      key: is.oneOf(CHECK_KEYS),
      result: is.oneOf(CHECK_RESULTS),
      reason,
    }),
  ),
  ruleHits: is.listOf(is.oneOf(BUILT_IN_RULES)),
  outcome: is.oneOf(OUTCOMES),
  createdAt: is.instant,
};
