import { aDocument, aPng } from '../../../test/support/documents';
import { checkFile } from './fileCheck';

const FILES = [
  ['sideways.jpg', 'jpeg'],
  ['clear.png', 'png'],
  ['photo.gif', 'gif'],
  ['photo.webp', 'webp'],
  ['photo.heic', 'heic'],
  ['statement.pdf', 'pdf'],
  ['locked.pdf', 'pdf'],
];

const joined = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));

test.each(FILES)('%s is a whole %s', (name, kind) => {
  expect(checkFile(aDocument(name))).toEqual({ kind });
});

test.each(FILES)('%s is refused wherever it is cut off', name => {
  const bytes = aDocument(name);
  // A PDF's last byte is only a line break.
  const end = bytes.length - (name.endsWith('.pdf') ? 1 : 0);
  for (let length = 0; length < end; length++) {
    expect([length, checkFile(bytes.subarray(0, length))]).toEqual([
      length,
      { fault: length < 12 ? expect.any(String) : 'damaged' },
    ]);
  }
});

test('a motion photo has a video after its picture', () => {
  const video = '\0\0\0\x18ftypmp42\xff\xda\0\0SEFT';
  expect(checkFile(joined(aDocument('sideways.jpg'), video))).toEqual({
    kind: 'jpeg',
  });
});

test('a PDF may be padded at both ends, but not stop inside a later revision', () => {
  const pdf = aDocument('statement.pdf');
  expect(checkFile(joined('\r\n', pdf, '\0'.repeat(9000), '</html>'))).toEqual({
    kind: 'pdf',
  });
  expect(checkFile(joined(pdf, '9 0 obj\n<< /Length'))).toEqual({
    fault: 'damaged',
  });
});

test.each(['Dear customer', 'PK\x03\x04', '\0\0\0\x18ftypmp42', '<svg/>'])(
  '%j is of another kind',
  start => expect(checkFile(joined(start))).toEqual({ fault: 'otherKind' }),
);

test('64 million pixels is the limit, however few bytes they take', () => {
  expect(checkFile(aPng(8000, 8000))).toEqual({ kind: 'png' });
  expect(checkFile(aPng(8000, 8001))).toEqual({ fault: 'tooManyPixels' });
});
