import { imageExtension } from './photos';

test.each([
  ['a JPEG', '\xff\xd8\xff\xe1', 'jpg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'png'],
  ['a GIF', 'GIF89a', 'gif'],
  ['a HEIC', '\0\0\0\x18ftyp', null],
  ['a PDF', '%PDF-1.7', null],
  ['a cut-off PNG', '\x89PN', null],
  ['an empty file', '', null],
])('%s is told by its first bytes', (_kind, start, extension) => {
  const bytes = Uint8Array.from(start, character => character.charCodeAt(0));
  expect(imageExtension(bytes)).toBe(extension);
});
