import { scaled } from '@/domain/evidence/drawing';
import { LIMITS } from '@/domain/records/limits';
import type { Camera } from '@/services';
import type { Sandbox } from '../standIns/sandbox';
import { chooseFiles } from './files';
import { drawJpeg } from './images';
import { choices } from './state';

/** Scales and re-encodes as the phone's camera does, which drops any location. */
async function toJpeg(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const { width, height } = image;
  const scale = Math.min(1, LIMITS.photoPixels / Math.max(width, height));
  return drawJpeg(image, {
    part: { x: 0, y: 0, width, height },
    size: scaled(image, scale),
  });
}

export function createCamera(sandbox: Sandbox): Camera {
  return {
    async takePhoto() {
      if (!choices.camera.get()) {
        return { type: 'refused', permanent: false };
      }
      const [file] = await chooseFiles(false, 'image/*');
      if (!file) {
        return { type: 'cancelled' };
      }
      const path = sandbox.path('temporary', `${crypto.randomUUID()}.jpg`);
      await sandbox.write(path, await toJpeg(file));
      return { type: 'taken', path };
    },
    lostPhoto: async () => null,
  };
}
