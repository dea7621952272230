// Real files for tests, made here so that their sizes and words can be chosen.
import { readFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';

export const DOCUMENTS = 'test/cases/evidence';

/** The one that `locked.pdf` has. */
export const PDF_PASSWORD = 'fern 1984';

/** One of the files that `test/cases/evidence/README.md` lists. */
export const aDocument = name =>
  new Uint8Array(readFileSync(`${DOCUMENTS}/${name}`));

function word(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type, ...parts) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([word(body.length - 4), body, word(crc32(body))]);
}

/** A white page with black lines, at one bit a pixel. */
export function aPng(width, height) {
  const rowBytes = 1 + Math.ceil(width / 8);
  const rows = Buffer.alloc(rowBytes * height, 0xff);
  for (let y = 0; y < height; y++) {
    const [start, margin] = [y * rowBytes, Math.ceil(rowBytes / 8)];
    rows[start] = 0;
    if (Math.floor((y * 100) / width) % 12 === 11) {
      rows.fill(0, start + margin, start + rowBytes - margin);
    }
  }
  return new Uint8Array(
    Buffer.concat([
      Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
      chunk('IHDR', word(width), word(height), Buffer.of(1, 0, 0, 0, 0)),
      chunk('IDAT', deflateSync(rows)),
      chunk('IEND'),
    ]),
  );
}

/** Whether an image has a block of EXIF or XMP, which is where a location would be. */
export const hasTags = bytes =>
  /Exif\0|eXIf|EXIF|xmpmeta/.test(Buffer.from(bytes).toString('latin1'));
