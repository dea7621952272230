import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { LIMITS } from '@/domain/records/limits';
import { imageExtension, SIGNATURE_BYTES } from '@/domain/evidence/photos';
import { logFailure } from '@/helper/log';
import { insert, update, type Evidence } from '@/domain/records';
import type { Files } from '@/services/files';
import { attaching, removing } from '../entries';
import { currentDebt, queued, type Thunk } from '../job';
import { keepFile, removeUnused } from '../keptFiles';

export type PhotoProblem =
  | { type: 'refused'; permanent: boolean }
  | { type: 'unavailable' | 'tooLarge' | 'notImage' | 'failed' };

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
    return { type: 'ready', name: await keepFile(files, path, extension) };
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
    const result = await files.pick(LIMITS.fileBytes);
    return result.type === 'picked' ? takeIn(files, result.path) : result;
  };

/** For a photo that arrived after its form had closed. */
export const discardPhoto = (name: string): Thunk =>
  queued(job => removeUnused(job, [name]));

export const addEvidence = (
  debtId: string,
  { files, ...details }: EvidenceDetails,
): Thunk =>
  queued(async job => {
    const number = currentDebt(job, debtId).lastEvidenceNumber + 1;
    const evidence = {
      ...details,
      id: uuid(),
      debtId,
      number,
      datedOn: job.today,
      createdAt: job.now,
    };
    await job.write([
      update('debts', debtId, { lastEvidenceNumber: number }),
      insert('evidence', evidence),
      ...(await attaching(job, evidence, files)),
      dropDraft({ form: 'evidence', debtId }),
    ]);
  });

export const editEvidence = (
  evidence: Evidence,
  { files, ...typed }: Partial<EvidenceDetails>,
): Thunk =>
  queued(async job => {
    const { id, debtId } = evidence;
    const changes = [dropDraft({ form: 'evidence', debtId, entryId: id })];
    if (Object.keys(typed).length > 0) {
      changes.push(update('evidence', id, typed));
    }
    if (files) {
      changes.push(...(await attaching(job, evidence, files)));
    }
    await job.write(changes);
  });

export const deleteEvidence = (evidence: Evidence): Thunk =>
  queued(async job => job.write(await removing(job, 'evidence', evidence)));
