import { v4 as uuid } from 'uuid';
import {
  checkCounts,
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
import { sumsText } from '@/domain/safety/backup/sums';
import { logFailure } from '@/helper/log';
import { USER_TABLES } from '@/domain/records';
import { queued, readTables, type Thunk } from '../../job';
import { selectSettings, selectToday } from '../../selectors';
import { shareFile } from '../../share';
import { writeDevice } from '../device';
import { backupRefusal } from './refusals';
import { hashAll, unpackAndVerify } from './unpack';
import {
  stopIfCancelled,
  partOfProgress,
  type Progress,
} from '@/helper/progress';
import { keptPath, presentFiles } from '../../keptFiles';

/** One job, so that no row or photo changes between the snapshot and the end of packing. */
const pack = (
  folder: string,
  code: string,
  progress: Progress,
): Thunk<string> =>
  queued(async ({ services, getState, now }) => {
    const { archive, files, repository } = services;
    const snapshot = await readTables(repository, USER_TABLES);
    // The settings in use, which stand in for a row that cannot be read.
    const settings = { records: [selectSettings(getState())], unreadable: 0 };
    const contents = contentsOf({ ...snapshot, settings }, now);
    checkCounts(contents.records);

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
    const sums = await hashAll(files, paths, partOfProgress(progress, 0, 0.2));
    await files.writeText(sumsPath, sumsText(sums));
    await archive.pack([...paths, sumsPath], zipPath, {
      password: code,
      ...partOfProgress(progress, 0.2, 1),
    });
    return zipPath;
  });

/** Leaves a file that has passed restore's checks at `path`, and nothing unencrypted. */
const makeFile =
  (path: string, code: string, progress: Progress): Thunk<Gaps> =>
  async (dispatch, _getState, { services }) => {
    const { files } = services;
    const work = files.path('scratch', uuid());
    try {
      const zipPath = await dispatch(
        pack(work, code, partOfProgress(progress, 0, 0.6)),
      );
      const { contents, photos } = await unpackAndVerify(
        services,
        { zipPath, code, folder: `${work}/check` },
        partOfProgress(progress, 0.6, 1),
      );
      stopIfCancelled(progress);
      await files.move(zipPath, path);
      return gapsIn(contents, photos.size);
    } finally {
      await files.remove(work).catch(logFailure('backup.removeFiles'));
    }
  };

const noteBackup = (): Thunk =>
  queued(job =>
    writeDevice(job, { lastBackupAt: job.now, changedSince: null }),
  );

/** Makes a backup and hands it to the share sheet. Resolves with null if either was cancelled. */
export const createBackup =
  (code: string, progress: Progress): Thunk<Gaps | null> =>
  async (dispatch, getState, { services, i18n }) => {
    const name = `fernfold-${selectToday(getState())}.zip`;
    const file = {
      path: services.files.path('outbox', name),
      mimeType: 'application/zip',
      title: i18n.t('backup.shareTitle'),
    };
    try {
      const gaps = await dispatch(makeFile(file.path, code, progress));
      if (!(await shareFile(services, file))) {
        return null;
      }
      // The backup exists whether or not its date can be written.
      await dispatch(noteBackup()).catch(logFailure('backup.note'));
      return gaps;
    } catch (error) {
      if (progress.signal?.aborted) {
        return null;
      }
      throw backupRefusal(error);
    }
  };
