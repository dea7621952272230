import { logFailure } from '@/helper/log';
import type { Services, SharedFile, ShareResult } from '@/services';

/** Opens the share sheet, and resolves with false if it was cancelled. No file outlives its use. */
export async function shareFile(
  { files, sharing }: Services,
  file: SharedFile,
): Promise<boolean> {
  let result: ShareResult | undefined;
  try {
    result = await sharing.share(file);
    return result !== 'cancelled';
  } finally {
    // A file that another app may still be reading waits for the next start.
    if (result !== 'handedOver') {
      await files.remove(file.path).catch(logFailure('share.removeFile'));
    }
  }
}
