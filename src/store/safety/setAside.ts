// What a restore or a lost database left outside the record. The user can save it or delete it.
import { v4 as uuid } from 'uuid';
import { isEvidenceFile, totalSize } from '@/domain/safety/backup/directory';
import { stampOf } from '@/domain/safety/backup/last';
import type { Instant } from '@/domain/time/days';
import { logFailure } from '@/helper/log';
import type { Progress } from '@/helper/progress';
import { queued, type Thunk } from '../job';
import { saveZip, type SaveOutcome } from './saveZip';

export interface SetAside {
  folder: string;
  at: Instant;
  hasDatabase: boolean;
  /** How many images and PDFs it holds. */
  files: number;
  bytes: number;
}

/** Oldest first. Queued, so that it follows the tidying of a start. */
export const listSetAside = (): Thunk<SetAside[]> =>
  queued(async ({ services: { files } }) => {
    const found: SetAside[] = [];
    for (const name of await files.listFolders(files.path('setAside'))) {
      const at = Number(name.match(/-(\d+)$/)?.[1]);
      const folder = files.path('setAside', name);
      const entries = Number.isNaN(at) ? [] : await files.list(folder);
      const count = entries.filter(entry => isEvidenceFile(entry.name)).length;
      if (entries.length > 0) {
        found.push({
          folder,
          at,
          hasDatabase: count < entries.length,
          files: count,
          bytes: totalSize(entries),
        });
      }
    }
    return found.sort((a, b) => a.at - b.at);
  });

/** Saves it as one zip. That is encrypted like a backup, since it may hold a whole record. */
export const saveSetAside =
  (
    { folder, at }: SetAside,
    code: string,
    progress: Progress,
  ): Thunk<SaveOutcome> =>
  async (dispatch, _getState, { services: { archive, files } }) => {
    const path = files.path('outbox', `${uuid()}/set-aside-${stampOf(at)}.zip`);
    const paths = (await files.list(folder)).map(
      ({ name }) => `${folder}/${name}`,
    );
    try {
      await archive.pack(paths, path, { password: code, ...progress });
    } catch (error) {
      if (progress.signal?.aborted) {
        return 'cancelled';
      }
      throw error;
    }
    return dispatch(
      saveZip(path, progress, () =>
        files.remove(path).catch(logFailure('files.remove')),
      ),
    );
  };

export const deleteSetAside = ({ folder }: SetAside): Thunk =>
  queued(({ services }) => services.files.remove(folder));
