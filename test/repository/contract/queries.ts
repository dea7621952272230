import { LIMITS } from '@/domain/records/limits';
import { insert, put, update } from '@/domain/records';
import { searchable } from '@/helper/search';
import {
  aContact,
  aDebt,
  aPayment,
  anAttachment,
  someEvidence,
  TODAY,
} from '../../support/records';

export function queriesContract(openWith) {
  const [a, b] = [aDebt({ id: 'a' }), aDebt({ id: 'b' })];
  const debts = [insert('debts', a), insert('debts', b)];
  const openWithRows = (table, records) =>
    openWith(
      debts,
      records.map(record => insert(table, record)),
    );
  const search = async (repository, text) =>
    (await repository.searchHistory(searchable(text))).sort();

  it('reads one row, or the rows of one debt in order', async () => {
    const contacts = [
      aContact(a, { id: 'z' }),
      aContact(b, { id: 'y' }),
      aContact(a, { id: 'x' }),
    ];
    const repository = await openWithRows('contacts', contacts);
    const read = async filter =>
      (await repository.read('contacts', filter)).records;
    expect(await read({ debtId: 'a' })).toEqual([contacts[0], contacts[2]]);
    expect(await read({ id: 'y' })).toEqual([contacts[1]]);
    expect(await read({ id: 'Y' })).toEqual([]);
  });

  it('sums the payments from a day on', async () => {
    const repository = await openWithRows('payments', [
      aPayment(a, { amount: 1, paidOn: '2027-02-28' }),
      aPayment(a, { amount: 20, paidOn: '2027-03-01' }),
      aPayment(b, { amount: 300, paidOn: '2028-02-29' }),
    ]);
    expect(await repository.paidSince('2027-03-01')).toEqual({
      total: 320,
      unreadable: 0,
    });
    expect(await repository.paidSince('2028-03-01')).toEqual({
      total: 0,
      unreadable: 0,
    });
  });

  it('sums 9,001 of the largest payments exactly', async () => {
    const repository = await openWithRows(
      'payments',
      Array.from({ length: 9001 }, () =>
        aPayment(a, { amount: LIMITS.amount }),
      ),
    );
    const { total } = await repository.paidSince(TODAY);
    expect(total).toBe(9_000_999_999_990_999);
  });

  it.each([
    ['JOSE', ['a']],
    ["o'dell", ['a']],
    ['strasse', ['b']],
    ['КРЕДИТ', ['b']],
    ['letter', ['a', 'b']],
    ['100%', ['a']],
    ['%', ['a']],
    ['ref1009', ['b']],
    ['odell', ['a']],
    ['"final"', ['a']],
    ['😀', ['b']],
    ['after', ['b']],
    ['e\0a', ['b']],
    ['\0x', []],
    ['0000', []],
    ['dell said', []],
    ['alder', []],
  ])('finds %j in the history of %j', async (text, ids) => {
    const repository = await openWith(
      debts,
      insert(
        'contacts',
        aContact(a, {
          person: 'José O’Dell',
          confirmedResponse: 'Said 100% is "final", by letter',
        }),
      ),
      insert('evidence', someEvidence(a, { title: 'Letter' })),
      insert(
        'evidence',
        someEvidence(b, {
          title: 'Letter from Hauptstraße',
          body: 'Кредит ref_1009 😀 before\0after',
        }),
      ),
    );
    expect(await search(repository, text)).toEqual(ids);
  });

  it.each([
    ['person', 'confirmedResponse', 'contacts', aContact],
    ['confirmedResponse', 'person', 'contacts', aContact],
    ['title', 'body', 'evidence', someEvidence],
    ['body', 'title', 'evidence', someEvidence],
  ])(
    'searches a changed %s and an untouched %s',
    async (changed, kept, table, make) => {
      const record = make(a, { [changed]: 'Old', [kept]: 'Kept' });
      const repository = await openWithRows(table, [record]);
      const found = () =>
        Promise.all(
          ['old', 'new', 'kept'].map(text => search(repository, text)),
        );

      await repository.write([update(table, record.id, { [changed]: 'NÉW' })]);
      expect(await found()).toEqual([[], ['a'], ['a']]);
      await repository.write([put(table, record)]);
      expect(await found()).toEqual([['a'], [], ['a']]);
    },
  );

  it('lists the file names of every debt', async () => {
    const repository = await openWithRows('attachments', [
      anAttachment(someEvidence(a), 'one.jpg'),
      anAttachment(someEvidence(b), 'two.png'),
    ]);
    expect((await repository.fileNames()).sort()).toEqual([
      'one.jpg',
      'two.png',
    ]);
  });
}
