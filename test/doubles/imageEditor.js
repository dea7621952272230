import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeError } from './platform';

const upright = ({ width, height, sideways }) =>
  sideways ? { width: height, height: width } : { width, height };

/**
 * The native sides of React Native's image loader and of the image editor, as patched.
 * An image is JSON: its stored `width` and `height`, and perhaps `sideways`, `location` or `broken`.
 */
export function imageEditorDouble(os, disk) {
  const read = uri => JSON.parse(disk.text(fileURLToPath(uri)));

  function write(name, image) {
    const path = join(disk.cache, `ReactNative_cropped_image_${name}.jpg`);
    if (disk.free > 0) {
      disk.put(path, JSON.stringify(image));
    } else if (os === 'android') {
      throw nativeError('EUNSPECIFIED', 'write failed: ENOSPC');
    }
    return { path, uri: pathToFileURL(path).href };
  }

  async function cropImage(uri, { offset, size, displaySize = size, format }) {
    const image = read(uri);
    const { width, height } = upright(image);
    if (
      image.broken ||
      offset.x + size.width > width ||
      offset.y + size.height > height
    ) {
      throw nativeError('EUNSPECIFIED', 'Cannot decode bitmap');
    }
    if (os === 'ios') {
      return write(`/${randomUUID()}`, displaySize);
    }
    // Android turns no pixels, and copies the orientation only into a JPEG.
    const { sideways } = image;
    return write(randomUUID(), {
      ...upright({ ...displaySize, sideways }),
      ...(format === 'jpeg' && { sideways }),
    });
  }

  async function getSize(uri) {
    const { width = 0, height = 0 } = upright(read(uri));
    if (!width && os === 'android') {
      throw nativeError('E_GET_SIZE_FAILURE', 'Failed to get the size');
    }
    // Jest loads iOS's `Image` on both platforms, and that takes a pair.
    return [width, height];
  }

  return {
    modules: { RNCImageEditor: { cropImage }, ImageLoader: { getSize } },
  };
}
