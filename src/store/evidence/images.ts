import {
  hasTooManyPixels,
  thumbnail,
  type Drawing,
  type Size,
} from '@/domain/evidence/drawing';
import { createQueue, type Queue } from '@/helper/queue';
import type { Services } from '@/services';
import type { Images } from '@/services/images';
import { keptPath, thumbnailPath } from '../keptFiles';

/** False if the image is missing or can't be decoded. Version 1 kept some that are too large to try. */
export async function redraw(
  images: Images,
  from: string,
  to: string,
  drawingOf: (image: Size) => Drawing,
): Promise<boolean> {
  const size = await images.sizeOf(from);
  return (
    !!size &&
    !hasTooManyPixels(size) &&
    images.redraw(from, to, drawingOf(size))
  );
}

async function makeThumbnail(
  { files, images }: Services,
  name: string,
): Promise<string | null> {
  const [source, path] = [keptPath(files, name), thumbnailPath(files, name)];
  const made = await redraw(images, source, path, thumbnail);
  // The image may have been deleted in the meantime.
  if (made && !(await images.sizeOf(source))) {
    await files.remove(path);
  }
  return files.imageUri(path);
}

const queues = new WeakMap<Images, Queue>();

/**
 * The address of a kept image's thumbnail, or null if it can have none. It is made the first time
 * that it is asked for, one image at a time, so restored and older images get theirs too.
 */
export async function thumbnailUri(
  services: Services,
  name: string,
): Promise<string | null> {
  const { files, images } = services;
  const find = () => files.imageUri(thumbnailPath(files, name));
  const inTurn = queues.get(images) ?? createQueue();
  queues.set(images, inTurn);
  return (
    (await find()) ??
    inTurn(async () => (await find()) ?? makeThumbnail(services, name))
  );
}
