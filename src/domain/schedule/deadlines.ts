import { compare } from '@/helper/order';
import { REMINDER_KINDS, type Debt, type ReminderKind } from '../records';
import { FIRST_DAY, type Day } from '../time/days';
import { nextDueFrom } from './due';

export interface Deadline {
  debt: Debt;
  kind: ReminderKind;
  day: Day;
}

interface Kind {
  /** The debt's first such date on or after `from`. */
  next: (debt: Debt, from: Day) => Day | null | undefined;
  /** Whether its reminder comes the chosen number of days before, or on the day. */
  hasLead: boolean;
}

/** Home and the reminders know a kind of date only through this table. */
export const DEADLINE_KINDS: Record<ReminderKind, Kind> = {
  due: { next: nextDueFrom, hasLead: true },
  respondBy: {
    next: ({ respondBy }, from) =>
      respondBy && respondBy >= from ? respondBy : null,
    hasLead: true,
  },
  answer: {
    next: ({ waits }, from) =>
      waits.find(({ checkOn }) => checkOn >= from)?.checkOn,
    hasLead: false,
  },
};

/** A debt's first date of that kind on or after `from`. Settling stops them all, and a pause none. */
export function deadlineFrom(
  debt: Debt,
  kind: ReminderKind,
  from: Day,
): Deadline | null {
  const day = !debt.settled && DEADLINE_KINDS[kind].next(debt, from);
  return day ? { debt, kind, day } : null;
}

/** That date for each debt and kind, earliest first. */
export function deadlinesFrom(
  debts: readonly Debt[],
  from: Day,
  kinds: readonly ReminderKind[] = REMINDER_KINDS,
): Deadline[] {
  return kinds
    .flatMap(kind => debts.map(debt => deadlineFrom(debt, kind, from)))
    .filter(deadline => deadline !== null)
    .sort((a, b) => compare(a.day, b.day));
}

type Group = Exclude<ReminderKind, 'due'> | 'overdue' | 'upcoming';

/** Home's groups, each with the date nearest to today first. A debt can be both overdue and upcoming. */
export function agendaOf(
  debts: readonly Debt[],
  today: Day,
): Record<Group, Deadline[]> {
  const groups = REMINDER_KINDS.flatMap((kind): [Group, Deadline[]][] => {
    const ahead = deadlinesFrom(debts, today, [kind]);
    const passed = deadlinesFrom(debts, FIRST_DAY, [kind])
      .filter(({ day }) => day < today)
      .reverse();
    // Old letters must not push one that can still be answered out of sight.
    return kind === 'due'
      ? [
          ['overdue', passed],
          ['upcoming', ahead],
        ]
      : [[kind, [...ahead, ...passed]]];
  });
  return Object.fromEntries(groups) as Record<Group, Deadline[]>;
}
