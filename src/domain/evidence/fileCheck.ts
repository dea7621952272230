// Judges a chosen file by its bytes, since its name proves nothing. Nothing here decodes it.
// Decoders draw what they can of a file that is cut off, so only its structure shows the loss.
import { imageDimensionsFromData } from 'image-dimensions';
import { hasTooManyPixels } from './drawing';

export type FileKind = 'jpeg' | 'png' | 'gif' | 'webp' | 'heic' | 'pdf';
export type FileFault = 'otherKind' | 'damaged' | 'tooManyPixels';

/** The first place at or after `from` where the bytes spell `text`, or -1. */
function find(bytes: Uint8Array, text: string, from = 0): number {
  const codes = Array.from(text, letter => letter.charCodeAt(0));
  const isAt = (at: number): boolean =>
    codes.every((code, index) => bytes[at + index] === code);
  let at = bytes.indexOf(codes[0], from);
  while (at >= 0 && !isAt(at)) {
    at = bytes.indexOf(codes[0], at + 1);
  }
  return at;
}

const viewOf = ({ buffer, byteOffset, length }: Uint8Array): DataView =>
  new DataView(buffer, byteOffset, length);

/** The picture's own end mark: a preview before it has one too, and a video may follow it. */
function jpegEnds(bytes: Uint8Array): boolean {
  let at = 2;
  while (at + 4 <= bytes.length) {
    const isMarker = bytes[at] === 0xff && bytes[at + 1] !== 0xff;
    if (isMarker && bytes[at + 1] === 0xda) {
      return find(bytes, '\xff\xd9', at) >= 0;
    }
    at += isMarker ? 2 + bytes[at + 2] * 256 + bytes[at + 3] : 1;
  }
  return false;
}

/** The pixels are in the box called `mdat`, and each box starts with its length. */
function heicEnds(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 0;
  while (at + 16 <= bytes.length) {
    // 1 means that a longer figure follows.
    const short = view.getUint32(at);
    const length = short === 1 ? view.getUint32(at + 12) : short;
    if (find(bytes.subarray(at + 4, at + 8), 'mdat') === 0) {
      return at + length <= bytes.length;
    }
    at += Math.max(length, 8);
  }
  return false;
}

/** How much padding some banks' sites put after a PDF. */
const PDF_TAIL = 65_536;

/** A PDF has an end mark for each time it was saved. No object may follow the last. */
function pdfEnds(bytes: Uint8Array): boolean {
  const tail = bytes.subarray(-PDF_TAIL);
  let last = -1;
  for (
    let at = find(tail, '%%EOF');
    at >= 0;
    at = find(tail, '%%EOF', at + 1)
  ) {
    last = at;
  }
  return last >= 0 && find(tail, ' obj', last) < 0;
}

const KINDS: [FileKind, RegExp, (bytes: Uint8Array) => boolean][] = [
  ['jpeg', /^\xff\xd8\xff/, jpegEnds],
  ['png', /^\x89PNG/, bytes => find(bytes, 'IEND\xaeB`\x82') >= 0],
  ['gif', /^GIF8[79]a/, bytes => find(bytes.subarray(-16), '\0;') >= 0],
  [
    'webp',
    /^RIFF[^]{4}WEBP/,
    bytes => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
  ],
  ['heic', /^[^]{4}ftyp(he[iv]|m[is]f1)/, heicEnds],
  ['pdf', /%PDF-\d/, pdfEnds],
];

export function checkFile(
  bytes: Uint8Array,
): { kind: FileKind } | { fault: FileFault } {
  const start = String.fromCharCode(...bytes.subarray(0, 1024));
  const match = KINDS.find(([, signature]) => signature.test(start));
  if (!match) {
    return { fault: bytes.length === 0 ? 'damaged' : 'otherKind' };
  }
  const [kind, , ends] = match;
  if (kind !== 'pdf') {
    const size = imageDimensionsFromData(bytes);
    if (!size || hasTooManyPixels(size)) {
      return { fault: size ? 'tooManyPixels' : 'damaged' };
    }
  }
  return ends(bytes) ? { kind } : { fault: 'damaged' };
}
