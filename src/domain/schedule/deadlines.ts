import type { Day } from '../time/days';
import { compare } from '@/helper/order';
import type { Debt, ReminderKind } from '../records';

export interface Deadline {
  debt: Debt;
  kind: ReminderKind;
  day: Day;
}

/** Every due and respond-by date of unsettled debts, earliest first. A pause stops none. */
export function deadlinesOf(debts: readonly Debt[]): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const debt of debts) {
    if (debt.dueDate && !debt.settled) {
      deadlines.push({ debt, kind: 'due', day: debt.dueDate });
    }
    if (debt.respondBy && !debt.settled) {
      deadlines.push({ debt, kind: 'respondBy', day: debt.respondBy });
    }
  }
  return deadlines.sort((a, b) => compare(a.day, b.day));
}

type Agenda = Record<'respondBy' | 'overdue' | 'upcoming', Deadline[]>;

/** Home's three groups, each with the date nearest to today first. */
export function agendaOf(debts: readonly Debt[], today: Day): Agenda {
  const all = deadlinesOf(debts);
  const ahead = (kind: ReminderKind) =>
    all.filter(item => item.kind === kind && item.day >= today);
  const passed = (kind: ReminderKind) =>
    all.filter(item => item.kind === kind && item.day < today).reverse();
  return {
    // Old letters must not push one that can still be answered out of sight.
    respondBy: [...ahead('respondBy'), ...passed('respondBy')],
    overdue: passed('due'),
    upcoming: ahead('due'),
  };
}
