import type { Drawing, Size } from '@/domain/evidence/drawing';

export interface Images {
  /** Its upright size, read without decoding it. Null if it is missing, or no image to this phone. */
  sizeOf(path: string): Promise<Size | null>;
  /**
   * Writes an upright JPEG with no location or other details, and with white where the image was
   * clear. False means that the image could not be decoded.
   */
  redraw(from: string, to: string, drawing: Drawing): Promise<boolean>;
}
