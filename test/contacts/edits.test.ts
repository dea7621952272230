import { BLANK_CONTACT } from '@/domain/records';
import { addCaller, addContact, editContact } from '@/store/contacts/contacts';
import { removeUnreadableEntry } from '@/store/history/unreadable';
import { noonOf, openAccount } from '../ledger/account';
import { startStore } from '../safety/backup/support';

test('a missed call from someone else keeps their name when its time is edited', async () => {
  const { store, debt, history } = await openAccount({});
  const caller = { creditor: 'Kestrel', about: debt().id, collectsNow: false };
  const call = { ...BLANK_CONTACT, at: noonOf('03-02'), missed: true };
  await store.run(addCaller(caller, call, { form: 'contacts' }));
  const at = noonOf('03-03');
  await store.run(
    editContact(history().contacts.records[0], { at, person: '' }),
  );
  expect(history().contacts.records).toMatchObject([{ at, person: 'Kestrel' }]);
});

test('deleting a letter that cannot be read ends the wait for its answer', async () => {
  const { phone, store, debt } = await openAccount({});
  const { id } = debt();
  const letter = {
    ...BLANK_CONTACT,
    at: noonOf('03-02'),
    direction: 'sent',
    checkOn: '2027-04-02',
  };
  await store.run(addContact(id, letter, { form: 'contacts' }));
  expect(debt().waits).toHaveLength(1);
  await phone.sql("UPDATE contacts SET channel = ''");
  await (await startStore(phone)).run(removeUnreadableEntry(id, 'contacts'));
  expect(await phone.read('debts')).toMatchObject([{ waits: [] }]);
});
