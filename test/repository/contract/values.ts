import { LIMITS } from '@/domain/records/limits';
import { insert, update } from '@/domain/records';
import { aDebt, someEvidence } from '../../support/records';
import { contentOf, holding, insertEach } from '../fixtures';

const TEXTS = {
  nothing: '',
  quotes: `O'Dell "North", Ltd'); DROP TABLE debts; -- ? ?1 :id`,
  'other scripts': 'Žółć Кредит 信用 😀 👨‍👩‍👧',
  NUL: '\0before\0after\0',
  'lone surrogates': '\ud83dx \ude00\ude00\ud83d😀 cut short \ud83d',
  'a leading BOM': '\ufeffPasted from the start of a file',
  'private-use characters': '\ue010\ue000\ue000\ue000 \ue01f \uffff',
  'spaces and line ends': ' a\r\nb\t\u2028 \\n ',
  'a number': '007.50',
  'the word null': 'null',
  'the longest text, which folds to 18 times its length': 'ﷺ'.repeat(
    LIMITS.evidenceText,
  ),
};

export function valuesContract(openWith) {
  it.each(Object.keys(TEXTS))('keeps %s as typed', async name => {
    const text = TEXTS[name];
    const debt = aDebt({ notes: 'Earlier' });
    const records = {
      debts: debt,
      evidence: someEvidence(debt, { body: text }),
      drafts: { id: 'debt:new', debtId: null, fields: { [text]: [text] } },
    };
    const repository = await openWith(
      insertEach(records),
      update('debts', debt.id, { notes: text }),
    );
    await repository.open();
    expect(await contentOf(repository)).toEqual(
      holding({ ...records, debts: { ...debt, notes: text } }),
    );
  });

  it('keeps large numbers exact, and 0 apart from empty', async () => {
    const debt = aDebt({
      originalAmount: LIMITS.amount,
      confirmedBalance: 38_500_000_000,
      disputedAmount: 0,
      desiredMinPayment: null,
      paid: Number.MAX_SAFE_INTEGER,
      createdAt: Date.UTC(1900, 0, 1),
      priority: true,
    });
    const repository = await openWith(insert('debts', debt));
    await repository.open();
    expect((await repository.read('debts')).records).toEqual([debt]);
  });

  it('stores nothing but the fields of the record', async () => {
    const debt = aDebt();
    const repository = await openWith(
      insert('debts', { status: 'active', ...debt }),
    );
    expect((await repository.read('debts')).records).toEqual([debt]);
  });
}
