// Which part of an image is drawn anew, and how large. All figures are pixels of the upright image.
import { LIMITS } from '../records/limits';

export interface Size {
  width: number;
  height: number;
}

export interface Drawing {
  part: Size & { x: number; y: number };
  size: Size;
}

/** Shaped like a page, and sharp in a tile 100 points wide. */
export const THUMBNAIL: Size = { width: 240, height: 320 };

/** Android refuses to show a bitmap of over 100 MB, at four bytes a pixel. */
const MOST_SHOWN = 20_000_000;

export const hasTooManyPixels = ({ width, height }: Size): boolean =>
  width * height > LIMITS.imagePixels;

/** 1, or the smaller scale at which a phone can still show the image. */
export const showableScale = ({ width, height }: Size): number =>
  Math.min(1, Math.sqrt(MOST_SHOWN / (width * height)));

export const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.floor(width * scale)),
  height: Math.max(1, Math.floor(height * scale)),
});

/** Limited by area and not by its long side, so that a long screenshot stays legible. */
export const wholePage = (image: Size): Drawing => ({
  part: { x: 0, y: 0, ...image },
  size: scaled(image, showableScale(image)),
});

/** The top of a tall image, where a letter's heading is, or the middle of a wide one. */
export function thumbnail({ width, height }: Size): Drawing {
  const part = scaled(
    THUMBNAIL,
    Math.min(width / THUMBNAIL.width, height / THUMBNAIL.height),
  );
  const x = Math.floor((width - part.width) / 2);
  return { part: { x, y: 0, ...part }, size: THUMBNAIL };
}
