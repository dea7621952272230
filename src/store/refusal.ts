import type { Wording } from '@/domain/wording';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import { DamagedFileError } from '@/services/repository';

/** A job declined to act, for a reason that the user can be told. */
export class Refusal extends Error {
  readonly explain: (wording: Wording) => string;

  /** `cause` is the failure behind it, if there is one. It goes to the log. */
  constructor(explain: (wording: Wording) => string, cause?: unknown) {
    super('Refused', { cause });
    this.explain = explain;
  }
}

/** Logs why a change did not happen, and says what to tell the user. */
export function failureText(
  error: unknown,
  wording: Wording,
  label: string,
): string {
  const failure = error instanceof Refusal ? error.cause : error;
  if (failure) {
    logFailure(label)(failure);
  }
  if (error instanceof Refusal) {
    return error.explain(wording);
  }
  if (error instanceof DamagedFileError) {
    return wording.t('common.fileDamaged');
  }
  return wording.t(isDiskFull(error) ? 'common.diskFull' : 'common.saveFailed');
}
