import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { LIMITS } from '@/domain/records/limits';
import type { Camera, CameraResult } from '@/services';
import { pathOfUri, remove } from './sandbox';

/** Android with its camera app removed or disabled. The error code is only `others`. */
const NO_CAMERA_APP = /^No Activity found/;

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
};
