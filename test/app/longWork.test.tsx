import { screen } from '@testing-library/react-native';
import { Cancelled } from '@/helper/progress';
import { createSqlRepository } from '@/services/database';
import { CODE } from '../../dev/sample/secrets';
import { openSetting } from '../safety/backup/screens';
import { aRecord, backupOf, recordOn } from '../safety/backup/support';
import {
  launchWith,
  press,
  pressBack,
  restart,
  settle,
  type,
  wait,
} from '../support/app';
import { createPhone } from '../support/phone';
import { aContact, aDebt, aPayment } from '../support/records';
import { driverOn } from '../support/sqlJs';
import { diskWith, version1File } from '../upgrade/support';

const SHEET = 'Creditor,Balance\nElm Loans,12.00';

const bar = () => screen.queryByText(/^\d+% done$/);

async function chooseSheet(phone) {
  await openSetting(/Import debts/);
  phone.nextPick(SHEET);
}

const JOBS = {
  'an export': {
    reach: () => openSetting(/Export summary/),
    button: 'Share',
    slowCall: 'files.writeText',
  },
  'reading a file': {
    reach: chooseSheet,
    button: 'Choose file',
    slowCall: 'files.readBytes',
  },
  'an import': {
    reach: phone => chooseSheet(phone).then(() => press('Choose file')),
    button: 'Import',
    slowCall: 'repository.write',
  },
  'a change of currency': {
    async reach() {
      await openSetting(/^Currency/);
      await type('Search', 'KWD');
      await press(/KWD/);
    },
    button: 'Change currency',
    slowCall: 'repository.read',
  },
  'a restore': {
    async reach(phone) {
      await openSetting(/^Backup/);
      await press('Restore from backup');
      phone.nextPick(await backupOf(aRecord('Harbor Dental', ['b.jpg'])));
      await press('Choose file');
      await type('Recovery code', CODE);
      await press('Check backup');
    },
    button: 'Restore',
    slowCall: 'repository.write',
  },
};

async function startSlowly({ reach, button, slowCall }) {
  const phone = await launchWith(aRecord('Alder Energy'));
  const before = await recordOn(phone);
  await reach(phone);
  const finish = phone.holdNext(slowCall);
  await press(button);
  await wait(300);
  expect(bar()).toBeVisible();
  return { phone, before, finish };
}

test.each(Object.entries(JOBS))(
  '%s shows progress when slow, and a cancel leaves no trace',
  async (_name, job) => {
    const { phone, before, finish } = await startSlowly(job);
    await press('Cancel');
    await settle(finish);

    expect(bar()).toBeNull();
    expect(screen.queryByText(/could not|imported|Backup restored/)).toBeNull();
    expect(await recordOn(phone)).toEqual(before);
    expect(phone.shared).toEqual([]);
    // A chosen backup is kept for another try until its screen is left.
    await pressBack();
    expect(await phone.fileNames()).toEqual(['photos/a.jpg']);
  },
);

test('a cancelled import can be started again', async () => {
  const { phone, finish } = await startSlowly(JOBS['an import']);
  await press('Cancel');
  await settle(finish);
  await press('Import');
  expect(await phone.read('debts')).toHaveLength(2);
});

test('once the record has been written, Cancel is out of use', async () => {
  const { phone, finish: write } = await startSlowly(JOBS['a restore']);
  const finish = phone.holdNext('files.remove');
  await settle(write);
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Harbor Dental' },
  ]);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await settle(finish);
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('no progress shows for quick work, or while a file is being picked', async () => {
  const phone = await launchWith({ debts: [aDebt()] });
  await chooseSheet(phone);
  const picked = phone.holdNext('files.pick');
  await press('Choose file');
  await wait(5_000);
  expect(bar()).toBeNull();
  await settle(picked);
  await wait(5_000);
  expect(bar()).toBeNull();
  expect(screen.getByText('1 debt will be added')).toBeVisible();
});

test('Export shows its totals while the history is being read, and offers Share after', async () => {
  const debt = aDebt();
  const payments = [aPayment(debt, { amount: 1_234, paidOn: '2020-01-01' })];
  const phone = await launchWith({ debts: [debt], payments });
  await press('Settings');
  const finish = phone.holdNext('repository.read');
  await press(/Export summary/);
  const paid = screen.getByText(/\$12\.34/).props.children;
  expect(screen.queryByText('Share')).toBeNull();

  await settle(finish);
  await press('Share');
  expect(phone.shared[0].text).toContain(paid);
});

test('the preview of an export grows to the last debt as it is scrolled', async () => {
  const debts = Array.from({ length: 70 }, () => aDebt());
  await launchWith({ debts });
  await openSetting(/Export summary/);
  const list = () =>
    screen.UNSAFE_root.findAll(
      ({ props }) => props.items && props.onEndReached,
    )[0].props;
  expect(list().items.length).toBeLessThan(35);
  await settle(list().onEndReached);
  await settle(list().onEndReached);
  // The opening and the totals come first.
  expect(list().items).toHaveLength(72);
});

test('thirty quick keys cost two searches', async () => {
  const debt = aDebt();
  const words = 'z'.repeat(30);
  const contacts = [aContact(debt, { confirmedResponse: words })];
  const debts = [
    debt,
    ...Array.from({ length: 9 }, () => aDebt({ creditor: 'Elm' })),
  ];
  const phone = await launchWith({ debts, contacts });
  await press('Debts');
  const finish = phone.holdNext('repository.searchHistory');
  for (let length = 1; length <= words.length; length++) {
    await type('Search', words.slice(0, length), { stay: true });
  }
  await settle(finish);

  expect(phone.callsTo('repository.searchHistory')).toEqual([['z'], [words]]);
  expect(screen.getByText(debt.creditor)).toBeVisible();
  expect(screen.queryByText('Elm')).toBeNull();
});

test('a table that is read gradually comes back whole, unless that is cancelled', async () => {
  const debts = [aDebt(), aDebt()];
  const contacts = Array.from({ length: 2_000 }, (_, at) =>
    aContact(debts[at % 3 && 1]),
  );
  const phone = createPhone();
  await phone.seed({ debts, contacts });
  await phone.sql(
    'UPDATE contacts SET pressure = 9 WHERE rowid IN (1000, 1001)',
  );
  const { repository } = phone.services;
  await repository.open();

  for (const filter of [undefined, { debtId: debts[1].id }]) {
    expect(await repository.read('contacts', filter, {})).toEqual(
      await repository.read('contacts', filter),
    );
  }
  const stop = new AbortController();
  const reading = repository.read('contacts', undefined, stop);
  stop.abort();
  await expect(reading).rejects.toThrow(Cancelled);
});

test('a slow upgrade reports its progress, and the start shows it', async () => {
  const reports = [];
  const disk = await diskWith(await version1File());
  const clock = jest.spyOn(performance, 'now');
  clock.mockImplementation(() => clock.mock.calls.length * 100);
  await createSqlRepository(driverOn(disk)).open({
    onProgress: done => reports.push(done),
  });
  clock.mockImplementation(Date.now);
  expect(reports.length).toBeGreaterThan(5);
  expect(reports).toEqual([...reports].sort());

  const phone = await launchWith({ debts: [aDebt()] });
  const finish = phone.holdNext('repository.open');
  await restart(phone);
  expect(bar()).toBeNull();
  await settle(() =>
    phone.callsTo('repository.open').at(-1)[0].onProgress(0.4),
  );
  expect(screen.getByText('Updating your record')).toBeVisible();
  expect(screen.getByText('40% done')).toBeVisible();
  await settle(finish);
  expect(screen.queryByText('Updating your record')).toBeNull();
  expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
});
