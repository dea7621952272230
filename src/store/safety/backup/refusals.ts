import { BackupFault } from '@/domain/safety/backup/fault';
import type { Formatter } from '@/domain/wording/formatter';
import { LIMITS } from '@/domain/records/limits';
import { Refusal } from '../../refusal';

const limitsIn = (format: Formatter) => ({
  entries: format.count(LIMITS.backupEntries),
  debts: format.count(LIMITS.debts),
  megabytes: format.count(LIMITS.backupJsonBytes / 1e6),
});

const kindOf = (error: unknown) =>
  error instanceof BackupFault ? error.kind : 'failed';

export function restoreRefusal(error: unknown): Refusal {
  return new Refusal(({ t, format }) =>
    t(`restore.fault.${kindOf(error)}`, limitsIn(format)),
  );
}

/** The faults that lie in the record or the phone. Any other means that the new file came out wrong. */
const FORESEEN = [
  'tooManyEntries',
  'tooMuchText',
  'noSpace',
  'failed',
] as const;

export function backupRefusal(error: unknown): Refusal {
  const kind = FORESEEN.find(one => one === kindOf(error)) ?? 'unsound';
  return new Refusal(({ t, format }) =>
    t(`backup.fault.${kind}`, limitsIn(format)),
  );
}
