import { LIMITS } from '@/domain/records/limits';
import type { Camera } from '@/services';
import type { Sandbox } from '../standIns/sandbox';
import { chooseFiles } from './files';
import { choices } from './state';

/** Scales and re-encodes as the phone's camera does, which drops any location. */
async function toJpeg(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    LIMITS.photoPixels / Math.max(image.width, image.height),
  );
  const [width, height] = [image.width, image.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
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
  };
}
