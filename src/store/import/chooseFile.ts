import type { ImportFile } from '@/domain/import/file';
import {
  FILE_LIMITS,
  fileProblemText,
  MEGABYTE,
  OWN_EXPORT_BYTES,
  type FileProblem,
} from '@/domain/import/limits';
import { logFailure } from '@/helper/log';
import { loadEveryLanguage } from '@/i18n';
import { stopIfCancelled, type Progress } from '@/helper/progress';
import type { Thunk } from '../job';
import { Refusal } from '../refusal';
import { selectFormatter } from '../selectors';

/** Enough to hold the header of our own export. */
const HEADER_BYTES = 10_000;

function refuse(problem: FileProblem, cause?: unknown): never {
  throw new Refusal(wording => fileProblemText(wording, problem), cause);
}

const refuseUnopened = (error: unknown): never => refuse('notOpened', error);

/** Asks for a file and splits it into sheets and rows. Resolves with null if the user cancels. */
export const chooseFile =
  (progress: Progress): Thunk<ImportFile | null> =>
  async (_dispatch, getState, { services: { files }, i18n }) => {
    const picked = await files.pick(OWN_EXPORT_BYTES).catch(refuseUnopened);
    if (picked.type !== 'picked') {
      return picked.type === 'cancelled' ? null : refuse('fileSize');
    }
    try {
      progress.onProgress?.(0);
      const [{ readFile, startsOwnExport }, languages] = await Promise.all([
        import('@/domain/import/file'),
        loadEveryLanguage(i18n),
      ]);
      if (picked.size > FILE_LIMITS.fileSize * MEGABYTE) {
        const start = await files
          .readStart(picked.path, HEADER_BYTES)
          .catch(refuseUnopened);
        if (!startsOwnExport(start, languages)) {
          refuse('fileSize');
        }
      }
      const { rules } = selectFormatter(getState()).amounts;
      const file = await files
        .readBytes(picked.path)
        .then(bytes => readFile(bytes, rules, languages, progress))
        .catch(error => {
          stopIfCancelled(progress);
          return refuseUnopened(error);
        });
      return typeof file === 'string' ? refuse(file) : file;
    } finally {
      // A copy that is left over is swept at the next start.
      await files.remove(picked.path).catch(logFailure('import.removeFile'));
    }
  };
