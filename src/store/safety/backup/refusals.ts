import { BackupFault, type FaultKind } from '@/domain/safety/backup/fault';
import type { Formatter } from '@/domain/wording/formatter';
import { LIMITS } from '@/domain/records/limits';
import { isDiskFull } from '@/helper/errors';
import { Refusal } from '../../refusal';

const limitsIn = (format: Formatter) => ({
  debts: format.count(LIMITS.debts),
  megabytes: format.count(LIMITS.backupJsonBytes / 1e6),
});

function kindOf(error: unknown): FaultKind | 'failed' {
  if (error instanceof BackupFault) {
    return error.kind;
  }
  return isDiskFull(error) ? 'noSpace' : 'failed';
}

/** A fault in the chosen file is not a failure of the app, so only other errors are logged. */
export function restoreRefusal(error: unknown): Refusal {
  return new Refusal(
    ({ t, format }) => t(`restore.fault.${kindOf(error)}`, limitsIn(format)),
    error instanceof BackupFault ? undefined : error,
  );
}

/** These lie in the record or the phone. Any other fault means that the new file came out wrong. */
const FORESEEN = ['tooMuchText', 'noSpace', 'failed'] as const;

export function backupRefusal(error: unknown): Refusal {
  const kind = FORESEEN.find(one => one === kindOf(error)) ?? 'unsound';
  return new Refusal(
    ({ t, format }) => t(`backup.fault.${kind}`, limitsIn(format)),
    error,
  );
}
