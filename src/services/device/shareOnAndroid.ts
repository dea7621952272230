// Metro defers named imports only, so this default import has a file of its own.
import Share from 'react-native-share';
import type { SharedFile } from '@/services';
import { fileUri } from './sandbox';

/** True once a target is chosen. React Native's own `Share` drops the file on Android. */
export async function shareOnAndroid(file: SharedFile): Promise<boolean> {
  const { success } = await Share.open({
    url: fileUri(file.path),
    type: file.mimeType,
    // No subject: some targets would use it as the file's name.
    title: file.title,
    failOnCancel: false,
  });
  return success;
}
