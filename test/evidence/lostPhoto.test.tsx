import { press, restart, shown, type } from '../support/app';
import { aDocument, aPng, hasTags } from '../support/documents';
import { expectLogged } from '../support/log';
import {
  button,
  bytesOf,
  openStored,
  pagesShown,
  savedFiles,
  startNew,
} from './support';

const ORIGINAL = aDocument('sideways.jpg');

async function killBehindCamera(phone, photo) {
  phone.holdNext('camera.takePhoto');
  await press('Add photo');
  if (photo) {
    await phone.losePhoto(photo);
  }
  await restart(phone);
}

test('the photo comes back once, with the text and without its location', async () => {
  const phone = await startNew();
  await type('Title', 'Final notice');
  await killBehindCamera(phone, ORIGINAL);
  await restart(phone);
  await press('Continue');
  expect([shown('Title'), pagesShown()]).toEqual(['Final notice', 1]);
  await press('Save evidence');
  const [name] = await savedFiles(phone);
  expect([ORIGINAL, await bytesOf(phone, name)].map(hasTags)).toEqual([
    true,
    false,
  ]);
});

test('it comes back when nothing had been typed, dated the day that it was taken', async () => {
  const phone = await startNew();
  phone.set({ now: Date.parse('2027-03-10T12:00:00Z') });
  await killBehindCamera(phone, ORIGINAL);
  await press('Continue');
  expect([shown('Date on it'), pagesShown()]).toEqual(['2027-03-08', 1]);
});

test('it follows the pages of a saved item', async () => {
  const phone = await openStored({ 'a.png': aPng(30, 40) });
  await killBehindCamera(phone, ORIGINAL);
  await press('Continue');
  await press('Save evidence');
  expect(await savedFiles(phone)).toEqual([
    'a.png',
    expect.stringMatching(/jpg$/),
  ]);
});

test('nothing is offered when no photo was taken, or only part of one was written', async () => {
  await killBehindCamera(await startNew());
  expect(button('Continue')).toBeNull();

  expectLogged('evidence.lostPhoto');
  const phone = await startNew();
  await killBehindCamera(phone, ORIGINAL.subarray(0, 200));
  expect(button('Continue')).toBeNull();
  expect(await phone.fileNames()).toEqual([]);
});

test('a camera that answered leaves nothing to collect', async () => {
  const phone = await startNew();
  await press('Add photo');
  await restart(phone);
  expect(phone.callsTo('camera.lostPhoto')).toEqual([]);
});
