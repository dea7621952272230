import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { LIMITS } from '@/domain/records/limits';
import type { Camera, CameraResult } from '@/services';
import { files } from './files';
import { pathOfUri, remove } from './sandbox';

/** Android with its camera app removed or disabled. The error code is only `others`. */
const NO_CAMERA_APP = /^No Activity found/;

/** How the picker names the file that Android's camera app writes to. */
const CAPTURE = 'rn_image_picker_lib_temp_';

async function shoot(): Promise<CameraResult> {
  const { assets, didCancel, errorCode, errorMessage } = await launchCamera({
    mediaType: 'photo',
    maxWidth: LIMITS.photoPixels,
    maxHeight: LIMITS.photoPixels,
    // Below 1, Android re-encodes even a small photo, which drops its location.
    quality: 0.8,
    saveToPhotos: false,
    presentationStyle: 'fullScreen',
  });
  if (didCancel) {
    return { type: 'cancelled' };
  }
  if (
    errorCode === 'camera_unavailable' ||
    NO_CAMERA_APP.test(errorMessage ?? '')
  ) {
    return { type: 'unavailable' };
  }
  const photo = assets?.[0];
  if (!photo?.uri) {
    throw new Error(`The camera failed: ${errorMessage ?? errorCode}`);
  }

  const path = pathOfUri(photo.uri);
  // When re-encoding fails, Android hands back the original, location and all.
  // When writing fails, iOS reports success with no size.
  if (photo.uri === photo.originalPath || !photo.fileSize) {
    await remove(path);
    throw new Error('The photo could not be saved');
  }
  return { type: 'taken', path };
}

export const camera: Camera = {
  async takePhoto() {
    // The picker never reports a refusal: iOS does not check, and Android says `others`.
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status === 'denied' || status === 'blocked') {
      return { type: 'refused', permanent: status === 'blocked' };
    }
    return status === 'unavailable' ? { type: 'unavailable' } : shoot();
  },

  async lostPhoto() {
    // An empty file is a photo that was never taken, and a smaller one is a half-made copy.
    const [largest] = (await files.list(TemporaryDirectoryPath))
      .filter(({ name, size }) => name.startsWith(CAPTURE) && size > 0)
      .sort((a, b) => b.size - a.size);
    return largest ? `${TemporaryDirectoryPath}/${largest.name}` : null;
  },
};
