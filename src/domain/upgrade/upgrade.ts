// Turns the rows of an earlier version into today's. The database and a backup both come through here.
import type { Work } from '@/helper/progress';
import { withDirections } from './contacts';
import { withAttachments, withEvidenceNumbers } from './evidence';
import { withDraftsInAnyCurrency, withDraftsNamedByTable } from './drafts';
import { withLedger } from './ledger';
import { withLastBackupUnknown } from './safety';
import { withPlanPeriods } from './plan';
import { withSchedules } from './schedule';
import type { LooseTables, Step } from './step';

export type { LooseTables };

/** The steps from version 1 to 2, then from 2 to 3, and so on. Never edit a released list. */
const UPGRADES: Step[][] = [
  [
    // First, so that the later steps find each draft under its new name.
    withDraftsNamedByTable,
    withLastBackupUnknown,
    withAttachments,
    withEvidenceNumbers,
    withDirections,
    withLedger,
    withSchedules,
    withPlanPeriods,
    withDraftsInAnyCurrency,
  ],
];

/** Of both the database and the backup. */
export const VERSION = UPGRADES.length + 1;

export function* upgradeRows(
  tables: LooseTables,
  from: number,
): Work<LooseTables> {
  // A backup has none of these three.
  let rows: LooseTables = { device: [], reminders: [], drafts: [], ...tables };
  const steps = UPGRADES.slice(from - 1).flat();
  for (const [index, step] of steps.entries()) {
    yield index / steps.length;
    rows = { ...rows, ...step(rows) };
  }
  return rows;
}
