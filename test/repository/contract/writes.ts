import { LIMITS } from '@/domain/records/limits';
import { clear, insert, put, remove, update } from '@/domain/records';
import { aContact, aDebt, aRule } from '../../support/records';
import {
  aDebtWithEverything,
  contentOf,
  holding,
  insertEach,
  oneOfEach,
} from '../fixtures';

export function writesContract(openWith) {
  it('keeps rows in the order they were inserted, and a put in its place', async () => {
    const [c, a, b, d] = ['c', 'a', 'b', 'd'].map(id => aRule({ id }));
    const reworded = { ...c, text: 'Ask for it in writing' };
    const repository = await openWith(
      [c, a, b].map(rule => insert('rules', rule)),
      [put('rules', reworded), put('rules', d)],
      [remove('rules', 'a'), insert('rules', a)],
    );
    const { records } = await repository.read('rules');
    expect(records).toEqual([reworded, b, d, a]);
  });

  it('updates only the given fields, and keeps the history', async () => {
    const records = aDebtWithEverything();
    const { id } = records.debts;
    const fields = { id, confirmedBalance: null, reviewFlags: ['dueDate'] };
    const repository = await openWith(insertEach(records));
    await repository.write([update('debts', id, fields)]);
    expect(await contentOf(repository)).toEqual(
      holding({ ...records, debts: { ...records.debts, ...fields } }),
    );
  });

  it('does nothing for a row that is gone or an update of no fields', async () => {
    const records = oneOfEach();
    const repository = await openWith(insertEach(records));
    await repository.write([
      update('debts', 'gone', { notes: 'x' }),
      update('debts', records.debts.id, {}),
      remove('debts', 'gone'),
    ]);
    expect(await contentOf(repository)).toEqual(holding(records));
  });

  it('removes with a debt every row that refers to it, and no other', async () => {
    const [gone, kept] = [aDebtWithEverything(), aDebtWithEverything()];
    const repository = await openWith(insertEach(gone), insertEach(kept));
    await repository.open();
    await repository.write([remove('debts', gone.debts.id)]);
    expect(await contentOf(repository)).toEqual(holding(kept));
  });

  it('clears the histories with the debts, but not a draft of a new debt', async () => {
    const drafts = { id: 'debt:new', debtId: null, fields: {} };
    const repository = await openWith(
      insertEach(aDebtWithEverything()),
      put('drafts', drafts),
    );
    await repository.write([clear('debts')]);
    expect(await contentOf(repository)).toEqual(holding({ drafts }));
  });

  it('takes the greatest number of debts in one write', async () => {
    const debts = Array.from({ length: LIMITS.debts }, (_, at) =>
      aDebt({ confirmedBalance: at }),
    );
    const repository = await openWith(debts.map(debt => insert('debts', debt)));
    expect((await repository.read('debts')).records).toEqual(debts);
  });

  describe('applies nothing of a write that holds', () => {
    const records = oneOfEach();
    const { debts: debt, contacts: contact, drafts: draft } = records;
    const orphan = aContact({ id: 'gone' });
    const editDebt = fields => update('debts', debt.id, fields);
    const NO_DEBT = /FOREIGN KEY|names no debt/;

    it.each([
      ['a taken id', insert('debts', debt), 'debts.id'],
      ['an orphan', insert('contacts', orphan), NO_DEBT],
      ['a put of an orphan', put('contacts', orphan), NO_DEBT],
      [
        'a move to no debt',
        update('contacts', contact.id, { debtId: 'gone' }),
        NO_DEBT,
      ],
      ['a missing field', insert('rules', { id: 'bare' }), 'rules.kind'],
      [
        'a blank creditor',
        insert('debts', aDebt({ creditor: ' ' })),
        'debts.creditor',
      ],
      [
        'a put out of range',
        put('contacts', { ...contact, pressure: 6 }),
        'contacts.pressure',
      ],
      ['a fraction', editDebt({ disputedAmount: 0.5 }), 'disputedAmount'],
      ['NaN', editDebt({ originalAmount: NaN }), 'originalAmount'],
      ['30 February', editDebt({ dueDate: '2027-02-30' }), 'debts.dueDate'],
      ['undefined', editDebt({ dueDate: undefined }), 'debts.dueDate'],
      ['an unknown field', editDebt({ status: 'active' }), 'debts.status'],
      ['a new id', editDebt({ id: 'other' }), 'debts.id'],
      [
        'what JSON turns into text',
        put('drafts', { ...draft, fields: new Date(0) }),
        'drafts.fields',
      ],
    ])('%s', async (_, bad, message) => {
      const repository = await openWith(insertEach(records));
      await expect(
        repository.write([clear('payments'), bad, clear('evidence')]),
      ).rejects.toThrow(message);
      expect(await contentOf(repository)).toEqual(holding(records));

      await repository.write([remove('debts', debt.id)]);
      expect((await repository.read('contacts')).records).toEqual([]);
    });
  });
}
