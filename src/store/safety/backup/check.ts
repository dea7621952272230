// From choosing a file to knowing what it holds. Nothing here changes the record.
import { v4 as uuid } from 'uuid';
import { contentsOf, photosNamedIn } from '@/domain/safety/backup/contents';
import { refuseUnless } from '@/domain/safety/backup/fault';
import { tallyOf, type Tally } from '@/domain/safety/backup/tally';
import { logFailure } from '@/helper/log';
import { USER_TABLES } from '@/domain/records';
import { queued, readGradually, type Thunk } from '../../job';
import type { PickedFile } from '@/services/files';
import { restoreRefusal } from './refusals';
import { unpackAndVerify, type Unpacked } from './unpack';
import {
  partOfProgress,
  stopIfCancelled,
  type Progress,
} from '@/helper/progress';

export interface CheckedBackup extends Unpacked {
  /** The file's own name, and the code that opened it. */
  name: string;
  code: string;
  /** What is on the phone now. `leftOut` counts its unreadable rows. */
  replaces: { tally: Tally; leftOut: number } | 'nothing' | 'unreadable';
}

/** Resolves with null if the picker was cancelled. */
export const chooseBackup =
  (): Thunk<PickedFile | null> =>
  async (_dispatch, _getState, { services: { files } }) => {
    try {
      const picked = await files.pick(await files.freeSpace());
      refuseUnless(picked.type !== 'tooLarge', 'noSpace');
      return picked.type === 'picked' ? picked : null;
    } catch (error) {
      throw restoreRefusal(error);
    }
  };

/** Removes a chosen file or an unpacked folder, once any restore that uses it has ended. */
export const discard = (path: string): Thunk =>
  queued(({ services }) =>
    services.files.remove(path).catch(logFailure('restore.removeFiles')),
  );

const describeCurrent = (
  progress: Progress,
): Thunk<CheckedBackup['replaces']> =>
  queued(async job => {
    const { repository } = job.services;
    const failed = (error: unknown): undefined => {
      stopIfCancelled(progress);
      logFailure('restore.readCurrent')(error);
    };
    const snapshot =
      job.getState().app.phase === 'ready' &&
      (await repository.isSound().catch(failed)) &&
      (await readGradually(repository, USER_TABLES, progress).catch(failed));
    if (!snapshot) {
      return 'unreadable';
    }
    const { records, leftOut } = contentsOf(snapshot, job.now);
    const tally = tallyOf(records, photosNamedIn(records).size);
    const blank =
      records.settings.length + records.debts.length + leftOut === 0;
    return blank ? 'nothing' : { tally, leftOut };
  });

/** Resolves with null if cancelled. Otherwise the caller must restore or `discard` the folder. */
export const checkBackup =
  (
    { path: zipPath, name }: PickedFile,
    code: string,
    progress: Progress,
  ): Thunk<CheckedBackup | null> =>
  async (dispatch, _getState, { services }) => {
    const folder = services.files.path('scratch', uuid());
    try {
      const source = { zipPath, code, folder };
      const unpacked = await unpackAndVerify(
        services,
        source,
        partOfProgress(progress, 0, 0.85),
      );
      const replaces = await dispatch(
        describeCurrent(partOfProgress(progress, 0.85, 1)),
      );
      stopIfCancelled(progress);
      return { ...unpacked, name, code, replaces };
    } catch (error) {
      await dispatch(discard(folder));
      if (progress.signal?.aborted) {
        return null;
      }
      throw restoreRefusal(error);
    }
  };
