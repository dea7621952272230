import type { Drawing } from '@/domain/evidence/drawing';
import type { Images } from '@/services/images';
import type { Sandbox } from '../standIns/sandbox';

export async function jpegOf(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** A canvas holds nothing but pixels, so no location comes through. */
export function drawJpeg(
  image: ImageBitmap,
  { part, size }: Drawing,
): Promise<Uint8Array> {
  const { x, y, width, height } = part;
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, x, y, width, height, 0, 0, size.width, size.height);
  image.close();
  return jpegOf(canvas);
}

export function createImages(sandbox: Sandbox): Images {
  return {
    async sizeOf(path) {
      const bytes = await sandbox.find(path);
      if (!bytes) {
        return null;
      }
      // An image element decodes nothing until it is drawn.
      const image = new Image();
      image.src = URL.createObjectURL(new Blob([bytes]));
      await new Promise(resolve => {
        image.onload = image.onerror = resolve;
      });
      URL.revokeObjectURL(image.src);
      const { naturalWidth: width, naturalHeight: height } = image;
      return width > 0 ? { width, height } : null;
    },

    async redraw(from, to, drawing) {
      const file = new Blob([await sandbox.read(from)]);
      const image = await createImageBitmap(file).catch(() => null);
      if (image) {
        await sandbox.write(to, await drawJpeg(image, drawing));
      }
      return !!image;
    },
  };
}
