import fc from 'fast-check';
import { debtFrom } from '@/domain/ledger/figures';
import { HISTORY_TABLES } from '@/domain/records';
import { readTables } from '@/store/job';
import { Refusal } from '@/store/refusal';
import {
  deleteAgreement,
  setAgreementEnded,
} from '@/store/agreements/agreements';
import { openSchedule } from '../schedule/schedule';

async function openAccount(fields) {
  const account = await openSchedule({ confirmedBalance: null, ...fields });
  account.on('03-31');
  return account;
}

// So few days and amounts that entries often meet each other.
const day = fc.constantFrom('02-20', '03-01', '03-05', '03-10', '03-31');
const dollars = most => fc.integer({ min: 0, max: most / 50 }).map(n => n * 50);
const amount = dollars(300).map(n => n + 50);
const reviewFlags = fc.subarray(['confirmedBalance', 'disputedAmount']);
const some = fields => fc.record(fields, { requiredKeys: [] });
const answers = {
  disputed: fc.boolean(),
  inBalance: fc.boolean(),
  inDispute: fc.boolean(),
  stillDisputed: dollars(50),
  countsUntil: fc.option(fc.constantFrom('01-01', '04-30'), { freq: 2 }),
};

const movement = fc
  .tuple(
    fc.constantFrom('pay', 'charge', 'credit'),
    amount,
    day,
    fc.record(answers),
  )
  .map(
    ([how, ...rest]) =>
      account =>
        account[how](...rest),
  );
const statement = fc
  .oneof(
    fc.record({ confirmedBalance: dollars(900), asOf: day }),
    fc.record({ disputedAmount: amount }),
  )
  .map(typed => account => account.retype(typed));
const addition = fc.oneof({ weight: 3, arbitrary: movement }, statement);

const onAnEntry = (change, act) =>
  fc.tuple(fc.nat(), change).map(([index, fields]) => async account => {
    const { items } = account.ledger();
    return items.length && act(account, items[index % items.length], fields);
  });

const terms = fc.record({
  standing: fc.constantFrom('offered', 'byPhone', 'inWriting'),
  amount,
  frequency: fc.constantFrom('once', 'weekly', 'monthly'),
  firstDate: day,
  count: fc.constantFrom(null, 3),
});
const ownDate = some({
  dueDate: fc.option(day),
  repeat: fc.constantFrom('none', 'weekly', 'monthly'),
  desiredMinPayment: fc.option(amount),
});
const onAnAgreement = (change, act) =>
  fc.tuple(fc.nat(), change).map(([index, given]) => async account => {
    const { records } = account.history().agreements;
    return (
      records.length && act(account, records[index % records.length], given)
    );
  });
const scheduleStep = fc.oneof(
  terms.map(typed => account => account.agree(typed)),
  ownDate.map(typed => account => account.retype(typed)),
  onAnAgreement(terms, (account, row, typed) => account.correct(row, typed)),
  onAnAgreement(fc.boolean(), ({ run }, row, ended) =>
    run(setAgreementEnded(row, ended)),
  ),
  onAnAgreement(fc.constant(), ({ run }, row) => run(deleteAgreement(row))),
  fc.nat(1).map(index => async account => {
    const dates = account.all(2);
    return dates.length === 2 && account.skip(dates[index][1]);
  }),
);

/** What is due adds up to what is left to pay, and starts on the debt's due date. */
function expectSoundDates(account) {
  const { agreed, agreedLeft, confirmedBalance, dueDate } = account.debt();
  const dates = account.all(200);
  const sum = dates.reduce((total, [owed]) => total + owed * 100, 0);
  const left = agreedLeft ?? confirmedBalance;
  expect(sum).toBeLessThanOrEqual(left ?? Infinity);
  if (agreed && left !== null) {
    expect(sum).toBe(left);
  }
  if (dates.length > 0) {
    expect(dueDate).toContain(dates[0][1]);
  }
}

const step = fc.oneof(
  { weight: 3, arbitrary: scheduleStep },
  { weight: 4, arbitrary: addition },
  some({ reviewFlags, confirmedBalance: fc.constant(null) }).map(
    typed => account => account.retype(typed),
  ),
  onAnEntry(
    fc.tuple(some({ amount, day }), some(answers)),
    (account, item, [facts, said]) =>
      account.edit(item, {
        ...facts,
        ...(!item.table.startsWith('stated') && said),
      }),
  ),
  onAnEntry(fc.constant(), (account, item) => account.remove(item)),
);

/** A step that leaves a question open is refused, and must then change nothing. */
const tried = work =>
  work.catch(error => expect(error).toBeInstanceOf(Refusal));

async function stored({ phone: { services } }) {
  const [debt] = (await services.repository.read('debts')).records;
  const history = await readTables(services.repository, HISTORY_TABLES);
  return { debt: { ...debt, updatedAt: 0 }, history };
}

test(
  'the stored figures and schedule always equal the replay, and an entry that is added and deleted changes nothing',
  () =>
    fc.assert(
      fc.asyncProperty(
        some({ confirmedBalance: dollars(900), disputedAmount: dollars(400) }),
        fc.array(fc.tuple(step, addition), { minLength: 15, maxLength: 15 }),
        async (opening, steps) => {
          const account = await openAccount(opening);
          for (const [take, add] of steps) {
            await tried(take(account));
            const before = await stored(account);
            expect(before.debt).toEqual(debtFrom(before.debt, before.history));
            expectSoundDates(account);

            const added = await tried(add(account));
            if (added) {
              await account.remove(added);
            }
            expect(await stored(account)).toEqual(before);
          }
        },
      ),
      { seed: 20270301, numRuns: 40, endOnFailure: true },
    ),
  60_000,
);

test(
  'saving an entry with only a new note changes no figure',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 12, maxLength: 12 }),
        async steps => {
          const account = await openAccount({
            confirmedBalance: 500,
            disputedAmount: 200,
          });
          for (const take of steps) {
            await tried(take(account));
          }
          const before = account.debt();
          for (const item of account.ledger().items) {
            await tried(account.edit(item, { note: 'Checked' }));
            expect(account.debt()).toEqual(before);
          }
        },
      ),
      { seed: 20270302, numRuns: 40, endOnFailure: true },
    ),
  60_000,
);
