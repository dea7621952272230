// Builds a payment, charge or credit from its form, and finds what only the user can know about it.
import {
  NOT_ASKED,
  type Decision,
  type DisputeAnswer,
  type Minor,
  type Movement,
  type MovementTable,
  type StatedBalance,
  type StatedDispute,
} from '../records';
import { dayOf, type Day } from '../time/days';
import type { Reach } from './dispute';
import { dateOf, entryAfter, type Item, type Recorder } from './items';
import { withItem, type Ledger } from './replay';

export type MovementItem = Item<MovementTable>;

/** A yes or no that the user has not given is ''. */
export type Answer = boolean | '';

export interface MovementDetails {
  amount: Minor;
  day: Day;
  note: string;
  evidenceId: string | null;
  /** For a payment. */
  decisionId: string | null;
  countsUntil: Day | null;
  /** The date whose "I paid" opened the form. */
  paidFor: Day | null;
  /** For a charge. */
  disputed: boolean;
  inBalance: Answer;
  inDispute: Answer;
  stillDisputed: Minor | null;
}

export interface Questions {
  /** Whether this balance already includes the entry. */
  inBalance?: StatedBalance;
  /** Whether this disputed portion already includes the charge. */
  inDispute?: StatedDispute;
  /** What is still disputed. If `answered`, the earlier answer still holds. */
  stillDisputed?: Reach & { answered: boolean };
}

export interface ProposedMovement {
  item: MovementItem;
  questions: Questions;
}

/** The entry that a form starts from. */
export interface MovementSubject {
  ledger: Ledger;
  /** As it is stored, or from `blankMovement`. */
  item: MovementItem;
  decisions: readonly Pick<Decision, 'id' | 'createdAt'>[];
}

export function blankMovement(
  ledger: Ledger,
  table: MovementTable,
  debtId: string,
  recorder: Recorder,
): MovementItem {
  const day = dayOf(recorder.now);
  const entry: Movement = {
    ...entryAfter(ledger.items, debtId, recorder),
    amount: 0,
    includedIn: [],
    notIncludedIn: [],
  };
  switch (table) {
    case 'charges':
      return { table, entry: { ...entry, day, disputed: false } };
    case 'credits':
      return { table, entry: { ...entry, ...NOT_ASKED, day } };
    case 'payments':
      return {
        table,
        entry: {
          ...entry,
          ...NOT_ASKED,
          paidOn: day,
          decisionId: null,
          scheduleNumber: 0,
          countsUntil: null,
        },
      };
  }
}

const isDispute = ({ lineOf }: Ledger, id: string): boolean =>
  lineOf.get(id)?.item.table === 'statedDisputes';

/** The stated disputed portion that a charge of that day may be part of. */
function disputeCovering(
  { dispute: { stated } }: Ledger,
  day: Day,
): StatedDispute | undefined {
  return stated?.amount && day <= (stated.day ?? dayOf(stated.createdAt))
    ? stated
    : undefined;
}

/** How a stored entry stands today. It is '' where there would be nothing to ask. */
export function answersOf({
  ledger,
  item,
}: MovementSubject): Pick<MovementDetails, 'inBalance' | 'inDispute'> {
  const { stated, lineOf } = ledger;
  const line = lineOf.get(item.entry.id);
  if (!line) {
    return { inBalance: '', inDispute: '' };
  }
  const day = dateOf(item);
  const mayBeInBalance = !!stated && day <= stated.day;
  const mayBeInDispute =
    item.table === 'charges' &&
    item.entry.disputed &&
    !!disputeCovering(ledger, day);
  return {
    inBalance: line.stated !== stated || (mayBeInBalance ? false : ''),
    inDispute:
      item.entry.includedIn.some(id => isDispute(ledger, id)) ||
      (mayBeInDispute ? false : ''),
  };
}

/** The ids for `includedIn` and `notIncludedIn`, and the question that they answer. */
interface Inclusion<Asked> {
  asked?: Asked;
  yes: string[];
  no: string[];
}

function balanceInclusion(
  subject: MovementSubject,
  { day, inBalance, decisionId }: MovementDetails,
): Inclusion<StatedBalance> {
  const { ledger, item, decisions } = subject;
  const { stated } = ledger;
  const before = answersOf(subject).inBalance;
  const sameDay = day === dateOf(item);
  if (!stated || (day > stated.day && !(sameDay && before))) {
    return { yes: [], no: [] };
  }
  const decidedSince = decisions.some(
    ({ id, createdAt }) => id === decisionId && createdAt >= stated.createdAt,
  );
  const asked = decidedSince || stated.amount === null ? undefined : stated;
  if (sameDay && before !== '' && (!asked || inBalance === before)) {
    const { includedIn, notIncludedIn } = item.entry;
    const yes = includedIn.filter(id => !isDispute(ledger, id));
    return { asked, yes, no: notIncludedIn };
  }
  if (asked ? inBalance !== false : !decidedSince) {
    return { asked, yes: asked ? [stated.id] : [], no: [] };
  }
  // What the latest balance lacks, the earlier ones lack too. That matters if the latest is deleted.
  const no = ledger.items
    .filter(other => other.table === 'statedBalances' && dateOf(other) >= day)
    .map(({ entry }) => entry.id);
  return { asked, yes: [], no };
}

function disputeInclusion(
  subject: MovementSubject,
  { day, disputed, inDispute }: MovementDetails,
): Inclusion<StatedDispute> {
  const { ledger, item } = subject;
  const kept = item.entry.includedIn.filter(id => isDispute(ledger, id));
  const covering =
    kept.length > 0 ? ledger.dispute.stated : disputeCovering(ledger, day);
  const asked = item.table === 'charges' && disputed ? covering : undefined;
  const yes = asked && inDispute ? [kept[0] ?? asked.id] : [];
  return { asked, yes, no: [] };
}

/** With no new answer, the earlier one is restated from today's figures, which an edit may have changed. */
function disputeAnswer(
  { disputed, reach, givenUp }: Reach,
  still: Minor | null,
): DisputeAnswer {
  const stillDisputed = Math.min(still ?? disputed - givenUp, disputed);
  return { stillDisputed, givenUp: disputed - stillDisputed, reached: reach };
}

/** The entry that `details` make. It is ready to save once `openQuestions` finds none. */
export function propose(
  subject: MovementSubject,
  details: MovementDetails,
): ProposedMovement {
  const { table, entry: stored } = subject.item;
  const { amount, day, note, evidenceId, decisionId, disputed } = details;
  const balance = balanceInclusion(subject, details);
  const dispute = disputeInclusion(subject, details);
  const entry = {
    ...stored,
    amount,
    note,
    evidenceId,
    includedIn: [...balance.yes, ...dispute.yes],
    notIncludedIn: balance.no,
    ...(table === 'payments' ? { paidOn: day, decisionId } : { day }),
    ...(table === 'charges' && { disputed }),
  };
  const questions = { inBalance: balance.asked, inDispute: dispute.asked };
  const itemWith = (answer?: DisputeAnswer): MovementItem =>
    ({ table, entry: { ...entry, ...answer } }) as MovementItem;

  if (table === 'charges') {
    return { item: itemWith(), questions };
  }
  // Most debts never had a dispute, and need no replay to find that nothing reaches into one.
  const { stated, charges, reaches } = subject.ledger.dispute;
  const everDisputed = !!stated || charges + reaches.size > 0;
  const after = everDisputed
    ? withItem(subject.ledger, itemWith())
    : subject.ledger;
  const reach = after.dispute.reaches.get(entry.id);
  if (!reach || reach.reach + reach.givenUp === 0) {
    return { item: itemWith(NOT_ASKED), questions };
  }
  // A disputed portion stated since is the user's later word, so there is nothing to ask.
  if ((after.dispute.stated?.sequence ?? 0) > entry.sequence) {
    return { item: itemWith(disputeAnswer(reach, null)), questions };
  }
  const item = itemWith(disputeAnswer(reach, details.stillDisputed));
  const stillDisputed = { ...reach, answered: reach.reach <= stored.reached };
  return {
    item,
    questions: { ...questions, stillDisputed },
  };
}

/** The questions that have no answer yet, or one that cannot be right. */
export function openQuestions(
  { inBalance, inDispute, stillDisputed }: Questions,
  details: MovementDetails,
): (keyof Questions)[] {
  const still = details.stillDisputed;
  const open = {
    inBalance: inBalance && details.inBalance === '',
    inDispute: inDispute && details.inDispute === '',
    stillDisputed:
      stillDisputed &&
      (still === null
        ? !stillDisputed.answered
        : !(still <= stillDisputed.disputed)),
  };
  return (Object.keys(open) as (keyof Questions)[]).filter(name => open[name]);
}
