import { screen } from '@testing-library/react-native';
import { launchWith, press, restart, settle } from '../support/app';
import { aDocument, aPng, hasTags } from '../support/documents';
import { aContact, anAttachment, someEvidence } from '../support/records';
import { open, openStored, recordWith, savedFiles } from './support';

const PAGE = aPng(30, 40);
const PDF = aDocument('statement.pdf');
const namesShared = phone => phone.shared.map(({ name }) => name);

test('an item’s files go out under its number, and version 1’s photo without its location', async () => {
  const phone = await openStored({
    'old.jpg': aDocument('sideways.jpg'),
    'b.pdf': PDF,
  });
  phone.nextShare('handedOver');
  await press('Share files');
  expect(namesShared(phone)).toEqual([
    'E4-2027-02-20-page-1.jpg',
    'E4-2027-02-20-page-2.pdf',
  ]);
  expect(hasTags(phone.shared[0].bytes)).toBe(false);
  expect(phone.shared[1].bytes).toEqual(PDF);
  expect(
    (await phone.fileNames()).filter(path => path.startsWith('outbox')),
  ).toHaveLength(2);
  await restart(phone);
  expect(await savedFiles(phone)).toHaveLength(2);
});

test('all of a debt’s files go out in the order of their numbers, and a cancel keeps no copy', async () => {
  const record = recordWith({ 'a.png': PAGE });
  const earlier = someEvidence(record.debts[0], { number: 2 });
  record.evidence.push(earlier);
  record.attachments.push(anAttachment(earlier, 'b.pdf'));
  record.photos['b.pdf'] = PDF;
  const phone = await launchWith(record);
  phone.nextShare('cancelled');
  await open('Share files');
  expect(namesShared(phone)).toEqual([
    'E2-2027-03-08-page-1.pdf',
    'E4-2027-02-20-page-1.jpg',
  ]);
  expect(await savedFiles(phone)).toHaveLength(2);
});

test('files that are missing or cannot be cleaned are named, and stay behind', async () => {
  const phone = await openStored({
    'a.pdf': null,
    'b.png': PAGE,
    'huge.png': aPng(9000, 9000),
  });
  await press('Share files');
  expect(
    screen.getByText('2 files are missing or can’t be read'),
  ).toBeVisible();
  expect(screen.getByText(/page-1.pdf\s.*page-3.jpg/)).toBeVisible();
  await press('Share the rest');
  expect(namesShared(phone)).toEqual(['E4-2027-02-20-page-2.jpg']);
});

test('the share sheet does not open once the user has left', async () => {
  const phone = await openStored({ 'a.pdf': PDF });
  const release = phone.holdNext('files.copy');
  await press('Share files');
  await press('Back');
  await settle(release);
  expect([phone.shared, await savedFiles(phone)]).toEqual([[], ['a.pdf']]);
});

test('the report cites the same numbers, and has the text only with the tick', async () => {
  const record = recordWith({ 'a.png': PAGE, 'b.png': PAGE });
  const contacts = [
    aContact(record.debts[0], { evidenceId: record.evidence[0].id }),
  ];
  const phone = await launchWith({ ...record, contacts });
  for (const name of [
    'Settings',
    'Export summary',
    'PDF',
    'Share',
    'Include evidence text',
    'Share',
  ]) {
    await press(name);
  }
  const [plain, ticked] = phone.printed.map(({ html }) => html);
  expect(plain).toMatch(
    /Feb 20, 2027.*Evidence E4.*January statement · 2 pages.*Evidence: E4 January statement/s,
  );
  expect(plain).not.toContain('Late fee');
  expect(ticked).toContain('Late fee');
  expect(ticked).not.toContain('<img');
});
