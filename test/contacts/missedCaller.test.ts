import { BLANK_CONTACT } from '@/domain/records';
import { addCaller, editContact } from '@/store/contacts/contacts';
import { noonOf, openAccount } from '../ledger/account';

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
