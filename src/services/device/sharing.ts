import { Platform, Share } from 'react-native';
import type { SharedFile, Sharing } from '@/services';
import { fileUri } from './sandbox';
import { shareOnAndroid } from './shareOnAndroid';
import { shareSeveral } from './shareSeveral';

async function shareOnIos({ path, title }: SharedFile): Promise<boolean> {
  // No message: "Save to Files" would store it as a second file.
  const { action } = await Share.share(
    { url: fileUri(path) },
    { subject: title },
  );
  return action === Share.sharedAction;
}

export const sharing: Sharing = {
  async share(file) {
    const open = Platform.OS === 'ios' ? shareOnIos : shareOnAndroid;
    // Neither system says when the other app has finished reading.
    return (await open(file)) ? 'handedOver' : 'cancelled';
  },
  shareAll: async (paths, title) =>
    (await shareSeveral(paths, title)) ? 'handedOver' : 'cancelled',
};
