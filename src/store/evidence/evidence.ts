// A new photo waits in `scratch`, under the name that it will keep, until its form is saved.
import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { LIMITS } from '@/domain/records/limits';
import { imageExtension, SIGNATURE_BYTES } from '@/domain/evidence/photos';
import { logFailure } from '@/helper/log';
import {
  insert,
  remove,
  update,
  type Change,
  type Evidence,
} from '@/domain/records';
import type { Files } from '@/services/files';
import { queued, type Job, type Thunk } from '../job';
import { Refusal } from '../refusal';

export type PhotoProblem =
  | { type: 'refused'; permanent: boolean }
  | { type: 'unavailable' | 'tooLarge' | 'notImage' | 'failed' | 'lost' };

export type PhotoResult =
  { type: 'ready'; name: string } | { type: 'cancelled' } | PhotoProblem;

async function takeIn(files: Files, path: string): Promise<PhotoResult> {
  try {
    const extension = imageExtension(
      await files.readStart(path, SIGNATURE_BYTES),
    );
    if (!extension) {
      return { type: 'notImage' };
    }
    const name = `${uuid()}.${extension}`;
    await files.move(path, files.path('scratch', name));
    return { type: 'ready', name };
  } finally {
    await files.remove(path).catch(logFailure('files.remove'));
  }
}

export const takePhoto =
  (): Thunk<PhotoResult> =>
  async (_dispatch, _getState, { services: { camera, files } }) => {
    const result = await camera.takePhoto();
    return result.type === 'taken' ? takeIn(files, result.path) : result;
  };

export const chooseImage =
  (): Thunk<PhotoResult> =>
  async (_dispatch, _getState, { services: { files } }) => {
    const result = await files.pick(LIMITS.photoBytes);
    return result.type === 'picked' ? takeIn(files, result.path) : result;
  };

// In both of these, a file that stays behind is swept at the next start.
function removeWaiting(
  { services: { files } }: Job,
  name: string,
): Promise<void> {
  return files
    .remove(files.path('scratch', name))
    .catch(logFailure('files.remove'));
}

function removeUnused(
  { services }: Job,
  debtId: string,
  name: string,
): Promise<void> {
  const { files, repository } = services;
  return repository
    .photoNames(debtId)
    .then(async used => {
      if (!used.includes(name)) {
        await files.remove(files.path('photos', name));
      }
    })
    .catch(logFailure('files.remove'));
}

/** Queued, so that it cannot take the file from under a save. */
export const discardPhoto = (name: string): Thunk =>
  queued(job => removeWaiting(job, name));

/** The file comes first, so that no row ever names a photo that is not there. */
async function writeWithPhoto(
  job: Job,
  debtId: string,
  name: string | null | undefined,
  changes: Change[],
): Promise<void> {
  if (!name) {
    return job.write(changes);
  }
  const { files } = job.services;
  const waiting = files.path('scratch', name);
  if (!(await files.imageUri(waiting))) {
    throw new Refusal(({ t }) => t('evidence.photo.gone'));
  }
  try {
    await files.copy(waiting, files.path('photos', name));
    await job.write(changes);
  } catch (error) {
    await removeUnused(job, debtId, name);
    throw error;
  }
  await removeWaiting(job, name);
}

export const addEvidence = (debtId: string, details: EvidenceDetails): Thunk =>
  queued(job =>
    writeWithPhoto(job, debtId, details.photoPath, [
      insert('evidence', {
        ...details,
        id: uuid(),
        debtId,
        createdAt: job.now,
      }),
      dropDraft({ form: 'evidence', debtId }),
    ]),
  );

export const editEvidence = (
  { id, debtId, photoPath }: Evidence,
  typed: Partial<EvidenceDetails>,
): Thunk =>
  queued(async job => {
    const changes = [dropDraft({ form: 'evidence', debtId, entryId: id })];
    if (Object.keys(typed).length > 0) {
      changes.push(update('evidence', id, typed));
    }
    await writeWithPhoto(job, debtId, typed.photoPath, changes);
    if (photoPath && typed.photoPath !== undefined) {
      await removeUnused(job, debtId, photoPath);
    }
  });

export const deleteEvidence = ({ id, debtId, photoPath }: Evidence): Thunk =>
  queued(async job => {
    await job.write([
      remove('evidence', id),
      dropDraft({ form: 'evidence', debtId, entryId: id }),
    ]);
    if (photoPath) {
      await removeUnused(job, debtId, photoPath);
    }
  });
