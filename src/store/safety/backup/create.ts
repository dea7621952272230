import { v4 as uuid } from 'uuid';
import {
  contentsOf,
  gapsIn,
  photosNamedIn,
  type Gaps,
} from '@/domain/safety/backup/contents';
import {
  checkSizes,
  DATA_FILE,
  SUMS_FILE,
  totalSize,
} from '@/domain/safety/backup/directory';
import { stampOf } from '@/domain/safety/backup/last';
import { verifierOf } from '@/domain/safety/lock/verifier';
import type { Instant } from '@/domain/time/days';
import { sumsText } from '@/domain/safety/backup/sums';
import { logFailure } from '@/helper/log';
import { USER_TABLES } from '@/domain/records';
import { queued, readGradually, type Thunk } from '../../job';
import { selectIsSetUp, selectSettings } from '../../selectors';
import { noteOnDevice } from '../device';
import { storeCode } from '../lock/code';
import { saveZip, type SaveOutcome } from '../saveZip';
import { backupRefusal } from './refusals';
import { hashAll, unpackAndVerify } from './unpack';
import {
  stopIfCancelled,
  partOfProgress,
  type Progress,
} from '@/helper/progress';
import { keptPath, presentFiles } from '../../keptFiles';

/** A backup in the outbox, which has passed its check. */
interface Made {
  path: string;
  gaps: Gaps;
  createdAt: Instant;
  /** Of the record that it holds. */
  revision: number;
}

/** One job, so that no row or photo changes between the snapshot and the end of packing. */
const pack = (
  folder: string,
  code: string,
  progress: Progress,
): Thunk<{ zipPath: string; revision: number }> =>
  queued(async ({ services, getState, now }) => {
    const { archive, files, repository } = services;
    const snapshot = await readGradually(
      repository,
      USER_TABLES,
      partOfProgress(progress, 0, 0.2),
    );
    // The settings in use, which stand in for a row that cannot be read.
    const settings = { records: [selectSettings(getState())], unreadable: 0 };
    const contents = contentsOf({ ...snapshot, settings }, now);

    const json = JSON.stringify(contents);
    const photos = await presentFiles(files, photosNamedIn(contents.records));
    const entries = [{ name: DATA_FILE, size: json.length }, ...photos];
    // The zip takes its room before it is unpacked for the check.
    checkSizes(entries, (await files.freeSpace()) - totalSize(entries));

    const dataPath = `${folder}/${DATA_FILE}`;
    const sumsPath = `${folder}/${SUMS_FILE}`;
    const zipPath = `${folder}/unchecked.zip`;
    const paths = [
      dataPath,
      ...photos.map(({ name }) => keptPath(files, name)),
    ];
    await files.writeText(dataPath, json);
    const sums = await hashAll(
      files,
      paths,
      partOfProgress(progress, 0.2, 0.4),
    );
    await files.writeText(sumsPath, sumsText(sums));
    await archive.pack([...paths, sumsPath], zipPath, {
      password: code,
      ...partOfProgress(progress, 0.4, 1),
    });
    return { zipPath, revision: getState().device.revision };
  });

/** Leaves a file that has passed restore's checks, and nothing unencrypted. */
const makeFile =
  (code: string, progress: Progress): Thunk<Made> =>
  async (dispatch, _getState, { services }) => {
    const { files } = services;
    const work = files.path('scratch', uuid());
    try {
      const { zipPath, revision } = await dispatch(
        pack(work, code, partOfProgress(progress, 0, 0.6)),
      );
      const { contents, photos } = await unpackAndVerify(
        services,
        { zipPath, code, folder: `${work}/check` },
        partOfProgress(progress, 0.6, 1),
      );
      stopIfCancelled(progress);
      const { createdAt } = contents;
      // In a folder of its own: another app may still be reading one made in the same minute.
      const path = files.path(
        'outbox',
        `${uuid()}/fernfold-${stampOf(createdAt)}.zip`,
      );
      await files.move(zipPath, path);
      return { path, gaps: gapsIn(contents, photos.size), createdAt, revision };
    } finally {
      await files.remove(work).catch(logFailure('backup.removeFiles'));
    }
  };

const noteSaved = (made: Made, backupName: string, code: string): Thunk =>
  queued(async job => {
    // The answer can come late, after more changes or even a reset.
    const current = job.getState().device.revision === made.revision;
    if (selectIsSetUp(job.getState())) {
      await noteOnDevice(job, {
        lastBackupAt: made.createdAt,
        backupName,
        backupVerifier: await verifierOf(code),
        changedSince: current ? null : made.createdAt,
      });
      await storeCode(job, code);
    }
  });

/** A saved backup is also left at `path`, for sending a copy. The caller removes it. */
export type BackupResult =
  | { outcome: 'saved'; path: string; gaps: Gaps }
  | { outcome: Exclude<SaveOutcome, 'saved'> };

/** Makes a backup and opens the save dialog. It counts only once the system has written it. */
export const createBackup =
  (code: string, progress: Progress): Thunk<BackupResult> =>
  async dispatch => {
    const made = await dispatch(makeFile(code, progress)).catch(error => {
      if (!progress.signal?.aborted) {
        throw backupRefusal(error);
      }
    });
    if (!made) {
      return { outcome: 'cancelled' };
    }
    const { path, gaps } = made;
    const outcome = await dispatch(
      saveZip(path, progress, name => dispatch(noteSaved(made, name, code))),
    );
    return outcome === 'saved' ? { outcome, path, gaps } : { outcome };
  };
