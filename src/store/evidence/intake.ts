// How files come in. Each is handed to the form as soon as it is kept, so that a kill loses none before it.
import { wholePage } from '@/domain/evidence/drawing';
import { checkFile, type FileFault } from '@/domain/evidence/fileCheck';
import type { EvidenceDetails } from '@/domain/evidence/form';
import type { DraftKey } from '@/domain/forms/drafts';
import { LIMITS } from '@/domain/records/limits';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import type { Services } from '@/services';
import type { Choice } from '@/services/files';
import { queued, type Thunk } from '../job';
import { keepCleaned, keepFile, removeUnused } from '../keptFiles';
import { redraw } from './images';

type Reason =
  FileFault | 'heic' | 'tooLarge' | 'tooMany' | 'noSpace' | 'failed';
type Outcome = { kept: string } | { reason: Reason };

export type IntakeProblem =
  | { type: 'file'; reason: Reason; name: string }
  | { type: 'refused'; permanent: boolean }
  | { type: 'unavailable' | 'noSpace' | 'failed' };

/** Enough to add a photo to a form's draft after a kill, with none of the user's words. */
export interface WaitingForm {
  key: DraftKey & { debtId: string };
  fields: Pick<EvidenceDetails, 'type' | 'datedOn' | 'files'>;
}

/** The form that files are added to. */
export interface Receiver {
  /** How many more it can take. */
  room: () => number;
  add: (name: string) => Promise<void>;
  describe: () => WaitingForm;
}

export type FileSource = (receiver: Receiver) => Thunk<IntakeProblem[]>;

/** Logs a failure, and says which of the two the user should be told. */
export function failureReason(error: unknown): 'noSpace' | 'failed' {
  logFailure('evidence.addFile')(error);
  return isDiskFull(error) ? 'noSpace' : 'failed';
}

/** Keeps a temporary file if it is sound: a PDF as it is, and an image drawn anew with no location. */
export async function takeIn(
  { files, images }: Services,
  path: string,
): Promise<Outcome> {
  const checked = checkFile(await files.readBytes(path));
  if ('fault' in checked) {
    return { reason: checked.fault };
  }
  if (checked.kind === 'pdf') {
    return { kept: await keepFile(files, path, 'pdf') };
  }
  const drawn = `${path}.jpg`;
  try {
    return (await redraw(images, path, drawn, wholePage))
      ? { kept: await keepCleaned(files, drawn) }
      : { reason: checked.kind === 'heic' ? 'heic' : 'damaged' };
  } finally {
    await files.remove(drawn).catch(logFailure('files.remove'));
  }
}

async function takeChoice(
  services: Services,
  choice: Choice,
  room: number,
): Promise<Outcome> {
  if (choice.type !== 'picked') {
    const { type } = choice;
    return { reason: type === 'failed' ? failureReason(choice.error) : type };
  }
  try {
    return room > 0
      ? await takeIn(services, choice.path)
      : { reason: 'tooMany' };
  } catch (error) {
    return { reason: failureReason(error) };
  } finally {
    await services.files.remove(choice.path).catch(logFailure('files.remove'));
  }
}

export const chooseFiles: FileSource =
  receiver =>
  async (_dispatch, _getState, { services }) => {
    const problems: IntakeProblem[] = [];
    const { fileBytes, entryFiles } = LIMITS;
    for (const choice of await services.files.pickMany(fileBytes, entryFiles)) {
      const outcome = await takeChoice(services, choice, receiver.room());
      if ('kept' in outcome) {
        await receiver.add(outcome.kept);
      } else {
        problems.push({ type: 'file', name: choice.name, ...outcome });
      }
    }
    return problems;
  };

export const takePhoto: FileSource =
  receiver =>
  async (
    _dispatch,
    _getState,
    { services: { camera, files, preferences } },
  ) => {
    preferences.set('cameraOpenFor', JSON.stringify(receiver.describe()));
    const result = await camera
      .takePhoto()
      .finally(() => preferences.set('cameraOpenFor', ''));
    if (result.type !== 'taken') {
      return result.type === 'cancelled' ? [] : [result];
    }
    try {
      await receiver.add(await keepCleaned(files, result.path));
      return [];
    } finally {
      await files.remove(result.path).catch(logFailure('files.remove'));
    }
  };

/** Removes those of a closed form's files that were neither saved nor left in its draft. */
export const discardFiles = (names: readonly string[]): Thunk =>
  queued(job => removeUnused(job, names).catch(logFailure('files.remove')));
