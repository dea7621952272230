// Android may end the app while the camera is open. The photo is still taken, and the next start collects it.
import { draftId } from '@/domain/forms/drafts';
import { put } from '@/domain/records';
import type { Job } from '../job';
import { selectDebt, selectDraft } from '../selectors';
import { takeIn, type WaitingForm } from './intake';

/** Adds the photo to the draft of the form that asked for it. */
export async function collectLostPhoto(
  job: Job,
  marker: string,
): Promise<void> {
  const { camera, preferences } = job.services;
  // Cleared first, so that a photo which crashes the decoder cannot stop every start.
  preferences.set('cameraOpenFor', '');
  const { key, fields }: WaitingForm = JSON.parse(marker);
  const path = await camera.lostPhoto();
  if (!path || !selectDebt(job.getState(), key.debtId)) {
    return;
  }
  const outcome = await takeIn(job.services, path);
  if ('reason' in outcome) {
    throw new Error(`The photo was refused: ${outcome.reason}`);
  }
  await job.write([
    put('drafts', {
      id: draftId(key),
      debtId: key.debtId,
      fields: {
        ...selectDraft(job.getState(), key)?.fields,
        ...fields,
        files: [...fields.files, outcome.kept],
      },
    }),
  ]);
}
