import { logFailure } from '@/helper/log';
import type { Services, SharedFile, ShareResult } from '@/services';
import type { Files } from '@/services/files';

/** By now the sheet has either opened or failed. */
const OPENING_MS = 1000;

/**
 * Waits for a share sheet to open, and not to close: after a cancel inside Mail or Print, iOS
 * never answers. So no caller can know whether anything was sent.
 */
function untilOpen(sheet: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      sheet.catch(logFailure('share.afterOpening'));
      resolve();
    }, OPENING_MS);
    sheet.then(() => resolve(), reject).finally(() => clearTimeout(timer));
  });
}

export const removeShared = (files: Files, path: string): Promise<void> =>
  files.remove(path).catch(logFailure('share.removeFile'));

/** Like `untilOpen`, and the file or folder at `path` does not outlive its use. */
export function handOver(
  files: Files,
  path: string,
  sheet: Promise<ShareResult>,
): Promise<void> {
  let result: ShareResult | undefined;
  return untilOpen(
    sheet
      .then(answer => (result = answer))
      // What another app may still be reading waits for the next start.
      .finally(() => result !== 'handedOver' && removeShared(files, path)),
  );
}

export const shareFile = (
  { files, sharing }: Services,
  file: SharedFile,
): Promise<void> => handOver(files, file.path, sharing.share(file));
