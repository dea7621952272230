import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import type { Progress } from '@/helper/progress';
import type { Thunk } from '../job';
import { Refusal } from '../refusal';
import { untilUnlocked } from '../untilUnlocked';

export const ZIP_TYPE = 'application/zip';

/** `unanswered` means that the user stopped waiting for the system. The file may yet be saved. */
export type SaveOutcome = 'saved' | 'cancelled' | 'unanswered';

/**
 * Opens the save dialog, and rejects with a Refusal if the file is not written. `whenSaved` runs once
 * it is, even if the user has stopped waiting. The file is removed unless the outcome is `saved`.
 */
export const saveZip =
  (
    path: string,
    { signal }: Progress,
    whenSaved?: (name: string) => Promise<void>,
  ): Thunk<SaveOutcome> =>
  (dispatch, _getState, { services: { files } }) => {
    async function save(): Promise<SaveOutcome> {
      let outcome: SaveOutcome = 'cancelled';
      try {
        if (!(await dispatch(untilUnlocked()))) {
          return outcome;
        }
        const result = await files.save(path, ZIP_TYPE);
        if (result.type === 'saved') {
          await whenSaved?.(result.name);
          outcome = signal?.aborted ? 'unanswered' : 'saved';
        }
        return outcome;
      } catch (error) {
        // Logged here, because nobody may be waiting for the answer any more.
        logFailure('files.save')(error);
        const key = isDiskFull(error) ? 'saving.noSpace' : 'saving.failed';
        throw new Refusal(({ t }) => t(key));
      } finally {
        if (outcome !== 'saved') {
          await files.remove(path).catch(logFailure('files.remove'));
        }
      }
    }
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => resolve('unanswered'));
      save().then(resolve, reject);
    });
  };
