import { v4 as uuid } from 'uuid';
import { newDebt } from '@/domain/records/debtState';
import type { ImportedDebt } from '@/domain/import/entries';
import { fileProblemText } from '@/domain/import/preview';
import { readSheet, type Sheet } from '@/domain/import/sheet';
import { LIMITS } from '@/domain/records/limits';
import { logFailure } from '@/helper/log';
import { addingDebts } from '@/domain/ledger/stating';
import { loadEveryLanguage } from '@/i18n';
import type { Files } from '@/services/files';
import { queued, type Thunk } from '../job';
import { Refusal } from '../refusal';
import { selectFormatter } from '../selectors';
import { requireRoomForDebts } from '../debtState';

function refuseUnopened(cause: unknown): never {
  throw new Refusal(({ t }) => t('import.refused.notOpened'), cause);
}

async function pickText(files: Files): Promise<string | null> {
  const picked = await files.pick(LIMITS.importBytes).catch(refuseUnopened);
  if (picked.type === 'cancelled') {
    return null;
  }
  if (picked.type === 'tooLarge') {
    const megabytes = LIMITS.importBytes / 1e6;
    throw new Refusal(({ t }) => t('import.refused.tooLarge', { megabytes }));
  }
  try {
    return await files.readText(picked.path).catch(refuseUnopened);
  } finally {
    // A copy that is left over is swept at the next start.
    await files.remove(picked.path).catch(logFailure('import.removeFile'));
  }
}

/** Asks for a file and splits it into rows. Resolves with null if the user cancels. */
export const chooseSheet =
  (): Thunk<Sheet | null> =>
  async (_dispatch, getState, { services, i18n }) => {
    const text = await pickText(services.files);
    if (text === null) {
      return null;
    }
    const { rules } = selectFormatter(getState()).amounts;
    const sheet = readSheet(text, rules, await loadEveryLanguage(i18n));
    if (typeof sheet === 'string') {
      throw new Refusal(wording => fileProblemText(wording, sheet));
    }
    return sheet;
  };

/** Adds all of the debts or none. */
export const importDebts = (debts: readonly ImportedDebt[]): Thunk =>
  queued(async job => {
    requireRoomForDebts(job, debts.length);
    const added = debts.map(details => ({
      debt: newDebt(uuid(), details, job.now),
    }));
    await job.write(addingDebts(added, uuid));
  });
