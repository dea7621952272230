import type { UserRecords } from '@/domain/backup/contents';
import { dayOf, plusDays, type Instant } from '@/domain/days';
import { builtInRules } from '@/domain/rules';

/** A record as it is just after Setup, `daysAgo`. */
export function emptyRecord(now: Instant, daysAgo: number): UserRecords {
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
