import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  launchWith,
  press,
  pressTwice,
  restart,
  settle,
  shown,
  type,
  wait,
} from '../support/app';
import { PHOTO } from '../support/phone';
import { aDebt, evidenceWithFiles } from '../support/records';

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const REFUSED = 'Camera not allowed — you can keep using text';

const button = name => screen.queryByRole('button', { name });

async function open(name) {
  await press('Debts');
  await press(/Alder Energy/);
  await press(name);
}

async function startNew() {
  const phone = await launchWith({ debts: [aDebt()] });
  await open('Add evidence');
  await type('Title', 'Final notice');
  return phone;
}

async function openStored(photos = { 'a.jpg': PHOTO }) {
  const debt = aDebt();
  const evidence = evidenceWithFiles(debt, ['a.jpg'], { body: 'Page 2' });
  const phone = await launchWith({ debts: [debt], ...evidence, photos });
  await open(/January statement/);
  return phone;
}

test('two taps save one row and only the last photo', async () => {
  const phone = await startNew();
  await press('Screenshot');
  await press('Add photo');
  phone.nextPick(PNG);
  await press('Choose image');
  await pressTwice('Save evidence');
  expect(await phone.read('evidence')).toHaveLength(1);
  const rows = await phone.read('attachments');
  expect(rows).toMatchObject([{ name: expect.stringMatching(/\.png$/) }]);
  expect(await phone.fileNames()).toEqual([`photos/${rows[0].name}`]);
  expect(screen.getByText('Screenshot · Mar 8 · with photo')).toBeVisible();
});

test('a blank title and too much text are refused', async () => {
  const phone = await startNew();
  await type('Title', ' ');
  await type('Text', 'x'.repeat(20_001));
  await press('Save evidence');
  expect(screen.getByText(/Enter a title/)).toBeVisible();
  expect(screen.getByText(/limit is 20,000 characters/)).toBeVisible();
  expect(await phone.read('evidence')).toEqual([]);
});

test('only a refusal reads as one, and text still saves', async () => {
  const phone = await startNew();
  for (const result of [
    { type: 'refused', permanent: false },
    { type: 'cancelled' },
    { type: 'unavailable' },
    { type: 'refused', permanent: true },
  ]) {
    phone.nextPhoto(result);
    await press('Add photo');
    expect(!!screen.queryByText(REFUSED)).toBe(result.type === 'refused');
    expect(!!button('Open phone settings')).toBe(!!result.permanent);
  }
  expect(phone.announced.at(-1)).toBe(REFUSED);
  await press('Open phone settings');
  expect(phone.callsTo('shell.openSettings')).toHaveLength(1);
  await press('Save evidence');
  expect(await phone.read('evidence')).toHaveLength(1);
  expect(await phone.read('attachments')).toEqual([]);
});

test('a bad file or a service that throws is named, and loses nothing', async () => {
  const phone = await openStored();
  for (const [prepare, action, message] of [
    [
      () => phone.failNext('camera.takePhoto'),
      'Replace photo',
      /could not be added/,
    ],
    [
      () => phone.nextPick('%PDF-1.7'),
      'Choose image',
      /not a JPEG, PNG or GIF/,
    ],
    [() => phone.failNext('files.move'), 'Replace photo', /could not be added/],
    [
      () => phone.nextPick(new Uint8Array(20_000_001)),
      'Choose image',
      /is 20 MB/,
    ],
  ]) {
    prepare();
    await press(action);
    expect(screen.getByText(message)).toBeVisible();
    expect(button('View full size')).toBeVisible();
    expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  }
});

test('a failed save keeps the form with its photo', async () => {
  const phone = await startNew();
  await press('Add photo');
  await wait(1000);
  phone.failNext('repository.write');
  await press('Save evidence');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Save evidence');
  const [{ name }] = await phone.read('attachments');
  expect(await phone.fileNames()).toEqual([`photos/${name}`]);
});

test('an unsaved photo outlives the system’s clearing of temporary files', async () => {
  const phone = await startNew();
  await press('Add photo');
  await settle(() => phone.services.files.clearTemporary());
  await press('Save evidence');
  const [{ name }] = await phone.read('attachments');
  expect(await phone.fileNames()).toEqual([`photos/${name}`]);
});

test('saving does not leave behind an image that is still being fetched', async () => {
  const phone = await startNew();
  phone.nextPick(PNG);
  const release = phone.holdNext('files.pick');
  await press('Choose image');
  await press('Save evidence');
  expect(screen.getByText(/still being added/)).toBeVisible();
  await settle(release);
  await press('Save evidence');
  expect(await phone.fileNames()).toEqual([expect.stringMatching(/^photos/)]);
});

test('a photo is replaced or removed only by saving', async () => {
  const phone = await openStored();
  await press('Replace photo');
  await press('Back');
  await press('Discard');
  expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  await press(/January statement/);
  await press('Remove photo');
  await press('Save evidence');
  expect(await phone.fileNames()).toEqual([]);
  expect(await phone.read('evidence')).toHaveLength(1);
  expect(await phone.read('attachments')).toEqual([]);
});

test('text is offered back when the app is killed with the camera open', async () => {
  const phone = await startNew();
  phone.holdNext('camera.takePhoto');
  await press('Add photo');
  await restart(phone);
  await press('Continue');
  expect(shown('Title')).toBe('Final notice');
});

test('a new photo is offered back with the text after a kill', async () => {
  const phone = await openStored();
  await type('Text', 'Page 3');
  await press('Replace photo');
  await restart(phone);
  expect(await phone.fileNames()).toHaveLength(2);
  await press('Continue');
  await press('Save evidence');
  expect(await phone.read('evidence')).toMatchObject([{ body: 'Page 3' }]);
  const [{ name }] = await phone.read('attachments');
  expect(name).not.toBe('a.jpg');
  expect(await phone.fileNames()).toEqual([`photos/${name}`]);
});

test('a missing photo shows a placeholder, and the text can still be edited', async () => {
  const phone = await openStored({});
  expect(screen.getByText(/photo is missing/)).toBeVisible();
  await type('Title', 'Bill');
  await press('Save evidence');
  expect(await phone.read('evidence')).toMatchObject([
    { title: 'Bill', body: 'Page 2' },
  ]);
});

test('a photo opens and zooms after the sandbox has moved', async () => {
  const phone = await openStored();
  phone.set({ sandboxPath: '/moved' });
  await restart(phone);
  await open(/January statement/);
  await press('View full size');
  const stage = screen.getByRole('img', { name: 'Photo: January statement' });
  expect(stage.findByType(Image).props.source.uri).toBe(
    'file:///moved/photos/a.jpg',
  );
  await press('Zoom in');
  expect(screen.getByText('200%')).toBeVisible();
  await press('Look right');
  expect(
    stage.findByType(Image).props.style.transform[0].translateX,
  ).toBeLessThan(0);
});
