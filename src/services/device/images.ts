import { Image } from 'react-native';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import type { Images } from '@/services/images';
import { files } from './files';
import { fileUri } from './sandbox';

export const images: Images = {
  async sizeOf(path) {
    const uri = await files.imageUri(path);
    const size =
      uri && (await Image.getSize(uri).catch(logFailure('image.size')));
    // iOS gives a size of 0 for a file that is no image.
    return size && size.width > 0 ? size : null;
  },

  async redraw(from, to, { part: { x, y, ...part }, size }) {
    const editor = await import('@react-native-community/image-editor');
    const drawn = await editor.default
      .cropImage(fileUri(from), {
        offset: { x, y },
        size: part,
        // On iOS, asking for a size costs a second copy of the pixels.
        ...(size.width !== part.width && { displaySize: size }),
        // Android turns no pixels, and only a JPEG gets the tag that says which way is up.
        format: 'jpeg',
        quality: 0.9,
      })
      .catch(error => {
        if (isDiskFull(error)) {
          throw error;
        }
        return logFailure('image.decode')(error);
      });
    if (drawn) {
      // iOS reports success even when it could not write the file. Moving it then fails.
      await files.move(drawn.path, to).finally(() => files.remove(drawn.path));
    }
    return !!drawn;
  },
};
