import type { Recorder } from '../ledger/items';
import type { Agreement, Debt } from '../records';
import { skipsThatFit } from '../schedule/calendar';
import { withSchedule } from '../schedule/copy';
import { coverOf } from '../schedule/cover';
import { nextDueFrom, termsInForce } from '../schedule/due';
import { lastScheduleNumber, type ScheduleRows } from '../schedule/schedules';
import { dayInMonth, dayOf, partsOf, type Day } from '../time/days';

/** What the user says of an agreement. */
export type AgreementDetails = Pick<
  Agreement,
  | 'standing'
  | 'amount'
  | 'frequency'
  | 'firstDate'
  | 'count'
  | 'total'
  | 'settles'
  | 'evidenceId'
  | 'note'
>;

export interface AgreementSubject {
  debt: Debt;
  history: ScheduleRows;
  /** Absent while the agreement is new. */
  stored?: Agreement;
}

export type Stage = 'offered' | 'inForce' | 'paid' | 'ended' | 'earlier';

export function stageOf(agreement: Agreement, debt: Debt): Stage {
  if (agreement.endedOn) {
    return 'ended';
  }
  if (agreement.standing === 'offered') {
    return 'offered';
  }
  if (debt.agreed?.id === agreement.id && debt.dueDate === null) {
    return 'paid';
  }
  return termsInForce(debt)?.id === agreement.id ? 'inForce' : 'earlier';
}

/** Whether a later agreement or a typed due date has taken its place, so that it cannot be taken up again. */
export function isReplaced(
  { id, standing }: Agreement,
  { debt, history }: AgreementSubject,
): boolean {
  return (
    standing !== 'offered' &&
    coverOf(debt, history)?.schedule.agreement?.id !== id
  );
}

/** The newest offer that is still open, and that no agreement has overtaken. */
export function openOffer({ agreements }: ScheduleRows): Agreement | undefined {
  const last = agreements.records.filter(({ endedOn }) => !endedOn).at(-1);
  return last?.standing === 'offered' ? last : undefined;
}

/** Monthly terms that take over on a date which a short month moved keep their day. */
function dayOfMonthFor(
  { debt, stored }: AgreementSubject,
  firstDate: Day,
): number {
  if (stored?.firstDate === firstDate) {
    return stored.dayOfMonth;
  }
  const before = stored ? null : termsInForce(debt);
  return before?.frequency === 'monthly' &&
    dayInMonth(firstDate, 0, before.dayOfMonth) === firstDate
    ? before.dayOfMonth
    : partsOf(firstDate)[2];
}

/** The row to save. One that has just been agreed takes over from any other schedule. */
export function agreementFrom(
  subject: AgreementSubject,
  details: AgreementDetails,
  { now, newId }: Recorder,
): Agreement {
  const { debt, history, stored } = subject;
  const agreement: Agreement = {
    ...(stored ?? {
      id: newId(),
      debtId: debt.id,
      scheduleNumber: 0,
      enteredOn: dayOf(now),
      endedOn: null,
      skipped: [],
      createdAt: now,
    }),
    ...details,
    ...(details.frequency === 'once' && { count: null, total: null }),
    dayOfMonth: dayOfMonthFor(subject, details.firstDate),
  };
  if (details.standing === 'offered') {
    agreement.scheduleNumber = 0;
  } else if (agreement.scheduleNumber === 0) {
    agreement.scheduleNumber = lastScheduleNumber(debt, history) + 1;
    agreement.enteredOn = dayOf(now);
    agreement.endedOn = null;
  }
  return { ...agreement, skipped: skipsThatFit(agreement) };
}

function rowsIfAgreed(
  subject: AgreementSubject,
  details: AgreementDetails,
  recorder: Recorder,
): ScheduleRows {
  const { agreements, payments } = subject.history;
  const agreed = { ...details, standing: 'byPhone' } as const;
  const agreement = agreementFrom(subject, agreed, recorder);
  const others = agreements.records.filter(({ id }) => id !== agreement.id);
  return { payments, agreements: { records: [...others, agreement] } };
}

/** The debt as it would stand with these terms agreed, so that an offer can be tried before it is answered. */
export function debtIfAgreed(
  subject: AgreementSubject,
  details: AgreementDetails,
  recorder: Recorder,
): Debt {
  return withSchedule(subject.debt, rowsIfAgreed(subject, details, recorder));
}

/** The agreement in force, carried on from its next date. New terms start from this, and so make no past arrears. */
export function termsFromNextDate(
  { debt, history }: AgreementSubject,
  recorder: Recorder,
): AgreementDetails | undefined {
  const terms = termsInForce(debt);
  if (!terms) {
    return undefined;
  }
  const today = dayOf(recorder.now);
  const details: AgreementDetails = {
    standing: terms.standing,
    amount: Math.min(debt.agreedAmount, debt.agreedLeft ?? Infinity),
    frequency: terms.frequency,
    firstDate: nextDueFrom(debt, today) ?? today,
    count: null,
    total: null,
    settles: terms.settles,
    evidenceId: null,
    note: '',
  };
  // A part payment toward that date moves to the new terms, so their total must hold it.
  const rows = rowsIfAgreed({ debt, history }, details, recorder);
  const moved = coverOf(debt, rows)?.paid ?? 0;
  return { ...details, total: debt.agreedLeft && debt.agreedLeft + moved };
}
