import { screen } from '@testing-library/react-native';
import { press } from '../support/app';
import { aDocument, aPng, hasTags } from '../support/documents';
import {
  button,
  bytesOf,
  choose,
  openStored,
  pagesShown,
  savedFiles,
  startNew,
} from './support';

const PAGE = aPng(30, 40);
const named = (...names) =>
  Object.fromEntries(names.map(name => [name, aDocument(name)]));

test('images of every kind lose their location, and a PDF is kept byte for byte', async () => {
  const phone = await startNew();
  const files = named(
    'locked.pdf',
    'sideways.jpg',
    'photo.heic',
    'photo.webp',
    'photo.gif',
    'clear.png',
  );
  expect(Object.values(files).filter(hasTags)).toHaveLength(3);
  await choose(phone, files);
  await press('Save evidence');
  const names = await savedFiles(phone);
  const [pdf, ...images] = await Promise.all(
    names.map(name => bytesOf(phone, name)),
  );
  expect(pdf).toEqual(files['locked.pdf']);
  expect(images.map(hasTags)).toEqual(Array(5).fill(false));
  expect(screen.getByText('Mar 8 · 6 files')).toBeVisible();
});

test('each bad file is refused by name before it is decoded, and the rest are kept', async () => {
  const phone = await openStored({ 'a.png': PAGE });
  phone.set({ readsHeic: false });
  await choose(phone, {
    'cut.jpg': aDocument('sideways.jpg').slice(0, 200),
    'huge.png': aPng(16_000, 16_000),
    'good.png': PAGE,
    'words.pdf': 'Dear customer',
    'heavy.pdf': new Uint8Array(20_000_001),
    ...named('photo.heic'),
  });
  for (const message of [
    /“cut.jpg” was not added. It is cut off/,
    /“huge.png” was not added. The limit for an image is 64 million pixels/,
    /“words.pdf” was not added. It is not a PDF/,
    /“heavy.pdf” was not added. The limit for a file is 20 MB/,
    /“photo.heic” was not added. This device can’t read that HEIC/,
  ]) {
    expect(screen.getByText(message)).toBeVisible();
  }
  const decoded = phone
    .callsTo('images.redraw')
    .filter(([from]) => from.includes('scratch'));
  expect(decoded).toHaveLength(1);
  await press('Save evidence');
  expect(await savedFiles(phone)).toEqual(['a.png', expect.any(String)]);
});

test('an item takes 20 files, and a bad one uses up no place', async () => {
  const stored = Array.from({ length: 19 }, (_, at) => [`p${at}.png`, PAGE]);
  const phone = await openStored(Object.fromEntries(stored));
  await choose(phone, { 'bad.txt': 'x', 'last.png': PAGE, 'extra.png': PAGE });
  expect(
    screen.getByText(/“extra.png” was not added. The limit for one item is 20/),
  ).toBeVisible();
  expect([pagesShown(), button('Add photo')]).toEqual([20, null]);
  await press('Save evidence');
  expect(await savedFiles(phone)).toHaveLength(20);
});

test('a service that fails is reported, and only a full disk is blamed on space', async () => {
  const phone = await startNew();
  phone.failNext('camera.takePhoto');
  await press('Add photo');
  expect(screen.getByText(/^That could not be added. The rest/)).toBeVisible();
  phone.failNext('images.redraw', new Error('ENOSPC'));
  await choose(phone, { 'a.png': PAGE, 'b.png': PAGE });
  expect(
    screen.getByText('“a.png” was not added. The phone is out of space.'),
  ).toBeVisible();
  await press('Save evidence');
  expect(await savedFiles(phone)).toHaveLength(1);
});
