import type { UserRecords } from '@/domain/safety/backup/contents';
import { dayOf, plusDays, type Instant } from '@/domain/time/days';
import { builtInRules } from '@/domain/quorum/rules';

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
    attachments: [],
    contacts: [],
    collectors: [],
    evidence: [],
    decisions: [],
    agreements: [],
    statedBalances: [],
    statedDisputes: [],
    charges: [],
    payments: [],
    credits: [],
  };
}
