import { screen } from '@testing-library/react-native';
import { launchWith, press } from '../support/app';
import { aDebt, anAttachment, someEvidence } from '../support/records';

export const button = name => screen.queryByRole('button', { name });

export async function open(...names) {
  for (const name of ['Debts', /Alder Energy/, ...names]) {
    await press(name);
  }
}

export async function startNew(options) {
  const phone = await launchWith({ debts: [aDebt()] }, options);
  await open('Add evidence');
  return phone;
}

/** A debt whose item E4, "January statement", has these files. One with no bytes is missing. */
export function recordWith(files) {
  const debt = aDebt({ lastEvidenceNumber: 4 });
  const item = someEvidence(debt, {
    number: 4,
    datedOn: '2027-02-20',
    body: 'Late fee',
  });
  return {
    debts: [debt],
    evidence: [item],
    attachments: Object.keys(files).map((name, at) =>
      anAttachment(item, name, at),
    ),
    photos: Object.fromEntries(
      Object.entries(files).filter(([, bytes]) => bytes),
    ),
  };
}

export async function openStored(files) {
  const phone = await launchWith(recordWith(files));
  await open(/January statement/);
  return phone;
}

export async function choose(phone, files) {
  phone.nextPickMany(files);
  await press('Choose files');
}

export const pagesShown = () =>
  screen.queryAllByRole('button', { name: /^View page \d/ }).length;

/** The saved files in order, after checking that the disk holds what rows and drafts name, and nothing else. */
export async function savedFiles(phone) {
  const saved = (await phone.read('attachments'))
    .sort((a, b) => a.position - b.position)
    .map(({ name }) => name);
  const drafted = (await phone.read('drafts')).flatMap(
    ({ fields }) => fields.files ?? [],
  );
  const named = [...new Set([...saved, ...drafted])].sort();
  const thumbnails = named.map(name => `photos/thumbnails/${name}.jpg`);
  expect(
    (await phone.fileNames()).filter(path => !thumbnails.includes(path)),
  ).toEqual(named.map(name => `photos/${name}`));
  return saved;
}

export const bytesOf = (phone, name) => phone.disk.get(`files/photos/${name}`);
