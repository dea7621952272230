import { dayOf, plusDays, type Instant } from '@/domain/days';
import {
  insert,
  USER_TABLES,
  type Change,
  type Tables,
  type UserTable,
} from '@/domain/records';
import { builtInRules } from '@/domain/rules';

export type MadeUpRecord = { [T in UserTable]: Tables[T][] };

/** A record as it is just after Setup, `daysAgo`. */
export function emptyRecord(now: Instant, daysAgo: number): MadeUpRecord {
  return {
    settings: [
      {
        id: 'settings',
        currency: 'USD',
        exponent: 2,
        minBasicBalance: 30000,
        startDate: plusDays(dayOf(now), -daysAgo),
        pauseDays: 14,
        remindersOn: true,
        reminderLeadDays: 2,
        language: 'system',
        theme: 'system',
      },
    ],
    rules: builtInRules(now),
    planLines: [],
    debts: [],
    contacts: [],
    evidence: [],
    decisions: [],
    payments: [],
    balanceChanges: [],
  };
}

export function toChanges(record: MadeUpRecord): Change[] {
  return USER_TABLES.flatMap(table =>
    record[table].map(row => insert(table, row)),
  );
}
