// What happened to a debt's money. `domain/ledger/replay.ts` works the figures out from these.
import type { Day, Instant } from '../time/days';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export interface LedgerEntry {
  id: string;
  debtId: string;
  /** The order in which a debt's ledger entries were recorded, which a wrong clock cannot upset. */
  sequence: number;
  evidenceId: string | null;
  createdAt: Instant;
  note: string;
}

const entryShape: Shape<LedgerEntry> = {
  id: is.id,
  debtId: is.id,
  sequence: is.count,
  evidenceId: is.optional(is.id),
  createdAt: is.instant,
  note: is.text,
};

export interface StatedBalance extends LedgerEntry {
  /** Null says that the balance is not known. */
  amount: Minor | null;
  day: Day;
  needsReview: boolean;
}

const statedBalanceShape: Shape<StatedBalance> = {
  ...entryShape,
  amount: is.optional(is.money),
  day: is.day,
  needsReview: is.flag,
};

/** A disputed portion as the user typed it. Disputed charges come on top. */
export interface StatedDispute extends LedgerEntry {
  amount: Minor;
  /** Version 1 kept no day. */
  day: Day | null;
  needsReview: boolean;
}

const statedDisputeShape: Shape<StatedDispute> = {
  ...entryShape,
  amount: is.money,
  day: is.optional(is.day),
  needsReview: is.flag,
};

/** A payment, charge or credit. */
export interface Movement extends LedgerEntry {
  amount: Minor;
  /** The stated figures that the user said include it, by id. For any other, the dates decide. */
  includedIn: string[];
  /** The stated balances that the user said do not. */
  notIncludedIn: string[];
}

const movementShape: Shape<Movement> = {
  ...entryShape,
  amount: is.money,
  includedIn: is.listOf(is.id),
  notIncludedIn: is.listOf(is.id),
};

interface Charge extends Movement {
  day: Day;
  disputed: boolean;
}

const chargeShape: Shape<Charge> = {
  ...movementShape,
  day: is.day,
  disputed: is.flag,
};

/** The answer to "What is still disputed?". All are 0 if it was never asked. */
export interface DisputeAnswer {
  stillDisputed: Minor;
  givenUp: Minor;
  /** How far the entry reached into the disputed portion at the time. */
  reached: Minor;
}

export const NOT_ASKED: DisputeAnswer = {
  stillDisputed: 0,
  givenUp: 0,
  reached: 0,
};

const answerShape: Shape<DisputeAnswer> = {
  stillDisputed: is.money,
  givenUp: is.money,
  reached: is.money,
};

export interface Payment extends Movement, DisputeAnswer {
  paidOn: Day;
  decisionId: string | null;
  /** The number of the debt's latest schedule at the time that the payment was recorded. */
  scheduleNumber: number;
  /** The last date that the user said it counts toward. Null leaves that to the usual rule. */
  countsUntil: Day | null;
}

const paymentShape: Shape<Payment> = {
  ...movementShape,
  ...answerShape,
  paidOn: is.day,
  decisionId: is.optional(is.id),
  scheduleNumber: is.count,
  countsUntil: is.optional(is.day),
};

/** A refund or a write-off. */
interface Credit extends Movement, DisputeAnswer {
  day: Day;
}

const creditShape: Shape<Credit> = {
  ...movementShape,
  ...answerShape,
  day: is.day,
};

export interface LedgerEntries {
  statedBalances: StatedBalance;
  statedDisputes: StatedDispute;
  charges: Charge;
  payments: Payment;
  credits: Credit;
}

export type LedgerTable = keyof LedgerEntries;
export type StatedTable = 'statedBalances' | 'statedDisputes';
export type MovementTable = Exclude<LedgerTable, StatedTable>;

export const LEDGER_SHAPES: { [T in LedgerTable]: Shape<LedgerEntries[T]> } = {
  statedBalances: statedBalanceShape,
  statedDisputes: statedDisputeShape,
  charges: chargeShape,
  payments: paymentShape,
  credits: creditShape,
};

export const LEDGER_TABLES = Object.keys(LEDGER_SHAPES) as LedgerTable[];
