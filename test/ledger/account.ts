// One debt in the real store and database, driven as its forms would. Amounts are in dollars and days in 2027.
import { answersOf } from '@/domain/ledger/movement';
import { dateOf } from '@/domain/ledger/items';
import { ledgerOf } from '@/domain/ledger/replay';
import { BLANK_DEBT } from '@/domain/records/debtState';
import { addDebt, editDebt } from '@/store/debts/debts';
import {
  deleteLedgerEntry,
  editStated,
  saveMovement,
} from '@/store/ledger/entries';
import { selectDebt, selectHistory } from '@/store/selectors';
import { startStore } from '../safety/backup/support';
import { createPhone } from '../support/phone';

const AMOUNTS =
  /^(amount|stillDisputed|confirmedBalance|disputedAmount|originalAmount|desiredMinPayment|total)$/;
const DAYS = /^(day|asOf|dueDate|firstDate|countsUntil|paidFor)$/;

export function stored(fields) {
  const convert = ([name, value]) => {
    if (AMOUNTS.test(name) && value !== null) {
      return [name, Math.round(value * 100)];
    }
    return [name, value && DAYS.test(name) ? `2027-${value}` : value];
  };
  return Object.fromEntries(Object.entries(fields).map(convert));
}

export const UNANSWERED = {
  note: '',
  evidenceId: null,
  decisionId: null,
  countsUntil: null,
  paidFor: null,
  disputed: false,
  inBalance: '',
  inDispute: '',
  stillDisputed: null,
};

export const noonOf = day => Date.parse(`2027-${day}T12:00:00Z`);

/** Adds the debt on `day`. It is then 31 March, until `on` says otherwise. */
export async function openAccount(fields, day = '03-01') {
  const phone = createPhone({ now: noonOf(day) });
  await phone.seed();
  const store = await startStore(phone);
  const { run, getState } = store;
  const debtId = await run(
    addDebt({ ...BLANK_DEBT, creditor: 'Alder', ...stored(fields) }),
  );
  const history = () => selectHistory(getState(), debtId);
  const ledger = () => ledgerOf(history());
  const newest = () =>
    ledger().items.reduce(
      (a, b) => (a?.entry.sequence > b.entry.sequence ? a : b),
      undefined,
    );
  const add = form => async (amount, on, more) => {
    const details = { ...UNANSWERED, ...stored({ amount, day: on, ...more }) };
    await run(saveMovement({ form, debtId }, details));
    return newest();
  };
  const account = {
    phone,
    store,
    history,
    ledger,
    on: today => phone.set({ now: noonOf(today) }),
    debt: () => selectDebt(getState(), debtId),
    pay: add('payments'),
    charge: add('charges'),
    credit: add('credits'),
    async retype(typed) {
      await run(editDebt(debtId, stored(typed)));
      return newest();
    },
    edit({ table, entry: { id } }, changed) {
      const key = { form: table, debtId, entryId: id };
      if (table.startsWith('stated')) {
        return run(editStated(key, stored(changed)));
      }
      const { item } = ledger().lineOf.get(id);
      const { amount, disputed = false, countsUntil = null } = item.entry;
      const details = {
        ...UNANSWERED,
        ...answersOf({ ledger: ledger(), item }),
        ...{ amount, disputed, countsUntil, day: dateOf(item) },
        ...stored(changed),
      };
      return run(saveMovement(key, details));
    },
    remove: item => run(deleteLedgerEntry(item)),
    /** The balance and the disputed portion, as the database has them. */
    async figures() {
      const [{ confirmedBalance, disputedAmount }] = await phone.read('debts');
      return [confirmedBalance && confirmedBalance / 100, disputedAmount / 100];
    },
  };
  account.on('03-31');
  return account;
}
