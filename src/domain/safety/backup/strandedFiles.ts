import { groupedBy } from '@/helper/order';
import type { Evidence } from '../../records';
import { dayOf, type Instant } from '../../time/days';
import type { UserRecords } from './contents';

/** A backup leaves an unreadable item out. Its files get a new item, or no screen would lead to them. */
export function withFilesInReach(
  records: UserRecords,
  now: Instant,
): UserRecords {
  const items = new Set(records.evidence.map(({ id }) => id));
  const stranded = groupedBy(
    records.attachments.filter(({ entryId }) => !items.has(entryId)),
    ({ debtId }) => debtId,
  );
  const added: Evidence[] = [];
  const debts = records.debts.map(debt => {
    const ids = new Set(stranded.get(debt.id)?.map(({ entryId }) => entryId));
    let number = debt.lastEvidenceNumber;
    for (const id of ids) {
      added.push({
        id,
        debtId: debt.id,
        number: ++number,
        type: 'other',
        datedOn: dayOf(now),
        title: '?',
        body: '',
        createdAt: now,
      });
    }
    return ids.size > 0 ? { ...debt, lastEvidenceNumber: number } : debt;
  });
  return { ...records, debts, evidence: [...records.evidence, ...added] };
}
