// Control and override characters are stopped at each way into the record.
import { screen } from '@testing-library/react-native';
import { restoreBackup } from '@/store/safety/backup/restore';
import { contentOf } from '../repository/fixtures';
import { aRecord, backupOf, startStore } from '../safety/backup/support';
import { launchWith, press, shown, type } from '../support/app';
import { createPhone } from '../support/phone';
import { withRepository } from '../support/sqlJs';
import { diskWith, version1File } from '../upgrade/support';

test('typed or pasted', async () => {
  const phone = await launchWith({});
  await press('Add debt');
  await type('Creditor', '\u200b');
  await press('Save debt');
  expect(screen.getByText('Enter the creditor’s name.')).toBeVisible();

  await type('Creditor', 'Acme\u202e');
  await type('Notes', '\0=5+5');
  expect(shown('Creditor')).toBe('Acme');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Acme', notes: '=5+5' },
  ]);
});

test('waiting in a draft', async () => {
  const fields = { creditor: 'Acme\u202e' };
  await launchWith({ drafts: [{ id: 'debt::', debtId: null, fields }] });
  await press('Continue');
  expect(shown('Creditor')).toBe('Acme');
});

test('imported', async () => {
  const phone = await launchWith({});
  await press('Settings');
  await press('Import debts');
  phone.nextPick(
    'Creditor,Balance,Odd\u202e\nAcme\u202e,5.00,\n\u200b,6.00,\nWren\u202e,so\u202eon,\nOak,7.00,',
  );
  await press('Choose file');
  expect(screen.queryByText(/\u202e/)).toBeNull();
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Acme' },
    { creditor: 'Wren', notes: 'Balance: soon' },
    { creditor: 'Oak' },
  ]);
});

test('stored by version 1', async () => {
  const file = await version1File(
    `UPDATE debts SET creditor = 'Acme\u202e', notes = '\ue010\ue000\ue000\ue000=5+5' WHERE rowid = 1;
     UPDATE debts SET creditor = '\u200b' WHERE rowid = 2`,
  );
  const { debts } = await withRepository(await diskWith(file), contentOf);
  expect(debts.records.slice(0, 2)).toMatchObject([
    { creditor: 'Acme', notes: '=5+5' },
    { creditor: '?' },
  ]);
});

test('restored', async () => {
  const phone = createPhone();
  const store = await startStore(phone);
  const backup = await store.check(await backupOf(aRecord('\0Acme\u202e')));
  await store.run(restoreBackup(backup, {}));
  expect((await phone.read('debts'))[0].creditor).toBe('Acme');
});
