import type { Day } from '../time/days';
import { undisputed } from '../records/debtState';
import {
  BUILT_IN_RULES,
  type BuiltInRule,
  type Check,
  type CheckKey,
  type Debt,
  type Decision,
  type History,
  type Minor,
  type Outcome,
  type Rule,
  type Settings,
  type Source,
} from '../records';
import {
  checkBalance,
  checkBasicExpenses,
  checkDueDate,
  checkEvidence,
  checkPressure,
} from './checks';

/** What the user enters for one run. */
export interface Proposal {
  proposedAmount: Minor;
  availableFunds: Minor | null;
  source: Source;
  agreedInWriting: boolean;
}

/** A proposal while it is being typed. Funds that cannot be read are neither blank nor 0. */
export interface PartialProposal {
  proposedAmount: Minor | null;
  availableFunds: Minor | null | 'unreadable';
  source: Source | null;
  agreedInWriting: boolean;
}

/** What a proposal is checked against. */
interface Situation {
  debt: Debt;
  history: Pick<History, 'contacts' | 'evidence'>;
  rules: readonly Rule[];
  settings: Settings;
  today: Day;
}

/** A decision before it is saved. */
export type Verdict = Omit<Decision, 'id' | 'createdAt'>;

/** A check that cannot run until a field has been filled in or put right. It is never saved. */
export interface WaitingCheck {
  key: CheckKey;
  result: 'unknown';
  waitsFor: 'proposedAmount' | 'availableFunds';
}

export interface Findings {
  checks: (Check | WaitingCheck)[];
  ruleHits: BuiltInRule[];
  /** Null until the proposal is complete. */
  verdict: Verdict | null;
}

function checksOf(
  proposal: Omit<Proposal, 'source'>,
  { debt, history, settings, today }: Situation,
): Check[] {
  const { proposedAmount: payment, availableFunds: funds } = proposal;
  return [
    checkBasicExpenses(payment, funds, settings.minBasicBalance),
    checkBalance(payment, debt),
    checkDueDate(debt, proposal.agreedInWriting, today),
    checkPressure(history.contacts, today),
    checkEvidence(history.evidence.records.length),
  ];
}

function ruleHitsOf(
  { proposedAmount, source }: PartialProposal,
  { debt, rules }: Situation,
  checks: readonly Check[],
): BuiltInRule[] {
  const applies: Record<BuiltInRule, boolean> = {
    housing: source === 'housing',
    pressure: checks.some(({ reason }) => reason.code === 'pressured'),
    disputed:
      debt.confirmedBalance !== null &&
      debt.disputedAmount > 0 &&
      (proposedAmount ?? 0) > undisputed(debt),
    newDebt: source === 'borrowed',
  };
  return BUILT_IN_RULES.filter(
    kind =>
      applies[kind] && rules.some(rule => rule.kind === kind && rule.enabled),
  );
}

function outcomeOf(checks: readonly Check[], ruleHits: BuiltInRule[]): Outcome {
  const results = checks.map(({ result }) => result);
  if (results.includes('unknown')) {
    return 'missing';
  }
  return results.includes('fail') || ruleHits.length > 0 ? 'pause' : 'consider';
}

export function runQuorum(proposal: Proposal, situation: Situation): Verdict {
  const checks = checksOf(proposal, situation);
  const ruleHits = ruleHitsOf(proposal, situation, checks);
  return {
    debtId: situation.debt.id,
    currency: situation.settings.currency,
    exponent: situation.settings.exponent,
    proposedAmount: proposal.proposedAmount,
    availableFunds: proposal.availableFunds,
    source: proposal.source,
    checks,
    ruleHits,
    outcome: outcomeOf(checks, ruleHits),
  };
}

/** As much of the quorum as can be told from what has been typed so far. */
export function findingsOf(
  typed: PartialProposal,
  situation: Situation,
): Findings {
  const { proposedAmount, availableFunds, source, agreedInWriting } = typed;
  const unreadable = availableFunds === 'unreadable';
  // Any result that rests on one of these fillers is withheld below.
  const filled = {
    proposedAmount: proposedAmount ?? 0,
    availableFunds: unreadable ? null : availableFunds,
    agreedInWriting,
  };
  if (proposedAmount !== null && source !== null && !unreadable) {
    const verdict = runQuorum({ ...filled, source }, situation);
    return { checks: verdict.checks, ruleHits: verdict.ruleHits, verdict };
  }

  function shown(check: Check): Check | WaitingCheck {
    const { key, result } = check;
    if (key === 'basicExpenses' && unreadable) {
      return { key, result: 'unknown', waitsFor: 'availableFunds' };
    }
    const usesPayment = key === 'basicExpenses' || key === 'confirmedBalance';
    return usesPayment && proposedAmount === null && result !== 'unknown'
      ? { key, result: 'unknown', waitsFor: 'proposedAmount' }
      : check;
  }

  const checks = checksOf(filled, situation);
  const ruleHits = ruleHitsOf(typed, situation, checks);
  return { checks: checks.map(shown), ruleHits, verdict: null };
}

function substanceOf(verdict: Verdict): string {
  const { debtId, proposedAmount, availableFunds, source, checks, ruleHits } =
    verdict;
  return JSON.stringify(
    [debtId, proposedAmount, availableFunds, source, checks, ruleHits],
    (name, value) => (name === 'days' ? undefined : value),
  );
}

/** Whether saving both would record the same thing twice. A due date that is only nearer is no change. */
export function isSameVerdict(a: Verdict, b: Verdict): boolean {
  return substanceOf(a) === substanceOf(b);
}
