import { screen } from '@testing-library/react-native';
import { EVIDENCE_TYPES } from '@/domain/records';
import {
  pickDate,
  press,
  pressTwice,
  restart,
  settle,
  shown,
  type,
  wait,
} from '../support/app';
import { aPng } from '../support/documents';
import {
  button,
  bytesOf,
  openStored,
  pagesShown,
  savedFiles,
  startNew,
} from './support';

const PAGE = aPng(30, 40);
const REFUSED = 'Camera not allowed — you can keep using text';

test('three pages take five taps from the debt, and keep their order', async () => {
  const phone = await startNew();
  const pages = [10, 20, 30].map(width => aPng(width, 40));
  for (const page of pages) {
    phone.nextPhoto(page);
    await press('Add photo');
  }
  await pressTwice('Save evidence');
  expect(await phone.read('evidence')).toMatchObject([
    { number: 1, type: 'letter', datedOn: '2027-03-08', title: 'March letter' },
  ]);
  const names = await savedFiles(phone);
  expect(await Promise.all(names.map(name => bytesOf(phone, name)))).toEqual(
    pages,
  );
  expect(button(/E1 March letter/)).toHaveTextContent(/Mar 8 · 3 pages/);
});

test('any other type takes one tap more', async () => {
  const phone = await startNew();
  expect(screen.getAllByRole('radio')).toHaveLength(EVIDENCE_TYPES.length);
  for (const name of [
    ...Array(3).fill('Add photo'),
    'Other',
    'Save evidence',
  ]) {
    await press(name);
  }
  expect(await phone.read('evidence')).toMatchObject([{ type: 'other' }]);
  expect(await savedFiles(phone)).toHaveLength(3);
});

test('a suggested title follows the type and date, and a typed one stays', async () => {
  const phone = await startNew();
  const titleOn = async day => {
    await pickDate('Date on it', day);
    await press('Save evidence');
    await press(/E1 /);
    return (await phone.read('evidence'))[0].title;
  };
  await press('Statement');
  expect(await titleOn('2027-02-20')).toBe('February statement');
  expect(await titleOn('2027-01-20')).toBe('January statement');
  await type('Title', 'Final notice');
  expect(await titleOn('2027-01-21')).toBe('Final notice');
  expect(await titleOn('2026-12-21')).toBe('Final notice');
  await type('Title', ' ');
  expect(await titleOn('2026-12-21')).toBe('December statement');
});

test('the list follows the dates on the documents', async () => {
  await openStored({});
  await press('Back');
  await press('Add evidence');
  await pickDate('Date on it', '2026-11-02');
  await press('Save evidence');
  expect(
    screen.getAllByText(/^E\d /).map(({ props }) => props.children),
  ).toEqual(['E4 January statement', 'E5 November letter']);
});

test('a deleted item’s number is not used again', async () => {
  const phone = await openStored({});
  for (const name of [
    'Delete evidence',
    'Delete',
    'Add evidence',
    'Save evidence',
  ]) {
    await press(name);
  }
  expect(await phone.read('evidence')).toMatchObject([{ number: 5 }]);
});

test('no date and too much text are refused', async () => {
  const phone = await startNew();
  await pickDate('Date on it', '');
  await press('Save evidence');
  await pickDate('Date on it', '2027-03-01');
  await type('Text', 'x'.repeat(20_001));
  await press('Save evidence');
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

test('pages are reordered and removed only by saving', async () => {
  const phone = await openStored({
    'a.png': PAGE,
    'b.png': PAGE,
    'c.png': PAGE,
  });
  const arrange = async () => {
    for (const name of [
      'Add photo',
      'Reorder or remove',
      'Move page 3 earlier',
      'Move page 3 later',
      'Remove page 1',
    ]) {
      await press(name);
    }
  };
  await arrange();
  await press('Back');
  await press('Discard');
  expect(await savedFiles(phone)).toEqual(['a.png', 'b.png', 'c.png']);
  await press(/January statement/);
  await arrange();
  await press('Save evidence');
  expect(await savedFiles(phone)).toEqual([
    'c.png',
    expect.stringMatching(/jpg$/),
    'b.png',
  ]);
});

test('unsaved pages outlive a failed save, and the clearing of temporary files', async () => {
  const phone = await startNew();
  await press('Add photo');
  await wait(1000);
  await settle(() => phone.services.files.clearTemporary());
  phone.failNext('repository.write');
  await press('Save evidence');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Save evidence');
  expect(await savedFiles(phone)).toHaveLength(1);
});

test('saving does not leave behind a file that is still being fetched', async () => {
  const phone = await startNew();
  phone.nextPickMany({ 'a.png': PAGE });
  const release = phone.holdNext('files.pickMany');
  await press('Choose files');
  await press('Save evidence');
  expect(screen.getByText(/still being added/)).toBeVisible();
  await settle(release);
  await press('Save evidence');
  expect(await savedFiles(phone)).toHaveLength(1);
});

test('files that arrive after the form has closed are not kept', async () => {
  const phone = await startNew();
  phone.nextPickMany({ 'a.png': PAGE, 'b.png': PAGE });
  const release = phone.holdNext('images.redraw');
  await press('Choose files');
  await press('Back');
  await settle(release);
  expect(await phone.fileNames()).toEqual([]);
});

test('pages, text and date are offered back after a kill with the camera open', async () => {
  const phone = await startNew();
  await press('Add photo');
  await press('Add photo');
  await type('Title', 'Final notice');
  phone.holdNext('camera.takePhoto');
  await press('Add photo');
  phone.set({ now: Date.parse('2027-03-10T12:00:00Z') });
  await restart(phone);
  await press('Continue');
  expect([shown('Title'), shown('Date on it'), pagesShown()]).toEqual([
    'Final notice',
    '2027-03-08',
    2,
  ]);
  await press('Save evidence');
  expect(await savedFiles(phone)).toHaveLength(2);
});
