import type { Wording } from '@/domain/wording';
import { DamagedFileError } from '@/services/repository';

/** A job declined to act, for a reason that the user can be told. */
export class Refusal extends Error {
  readonly explain: (wording: Wording) => string;

  constructor(explain: (wording: Wording) => string) {
    super('Refused');
    this.explain = explain;
  }
}

/** What to tell the user about a change that did not happen. */
export function failureText(error: unknown, wording: Wording): string {
  if (error instanceof Refusal) {
    return error.explain(wording);
  }
  return wording.t(
    error instanceof DamagedFileError
      ? 'common.fileDamaged'
      : 'common.saveFailed',
  );
}
