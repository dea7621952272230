export type FaultKind =
  | 'notABackup'
  | 'notEncrypted'
  | 'cutOff'
  | 'wrongCode'
  | 'altered'
  | 'newer'
  | 'badRecord'
  | 'tooManyDebts'
  | 'tooMuchText'
  | 'noSpace';

/** Why a file cannot serve as a backup. */
export class BackupFault extends Error {
  name = 'BackupFault';
  readonly kind: FaultKind;

  constructor(kind: FaultKind) {
    super(`Backup: ${kind}`);
    this.kind = kind;
  }
}

export function refuseUnless(met: boolean, otherwise: FaultKind): asserts met {
  if (!met) {
    throw new BackupFault(otherwise);
  }
}
