// An export must claim nothing that the record does not say.
import { FORMATS } from '@/domain/export/formats';
import { summarize } from '@/domain/export/summary';
import { BLANK_CONTACT } from '@/domain/records';
import { atOnce } from '@/helper/progress';
import { addContact, dismissWait } from '@/store/contacts/contacts';
import { setSettled } from '@/store/debtState';
import { readSummarySource } from '@/store/export/summary';
import { savePlan } from '@/store/plan/plan';
import { saveDecision } from '@/store/quorum/decisions';
import { noonOf } from '../ledger/account';
import { openSchedule } from '../schedule/schedule';
import { wording } from '../support/summary';

/** The words of the report on one debt. */
async function reportOn({ run, debt }, ticks = {}) {
  const source = await run(readSummarySource(debt().id, {}));
  const summary = summarize(source, ticks, '2027-06-01');
  return atOnce(FORMATS.pdf.content(summary, wording))
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');
}

test('the budget of one debt does not call what other debts need spare', async () => {
  const it = await openSchedule();
  const line = amount => ({
    label: '',
    usual: null,
    amount,
    period: 'monthly',
  });
  await it.run(savePlan({ income: [line(200000)], cost: [line(170000)] }));
  const report = await reportOn(it, { budget: true });
  expect(report).toContain('Left for debts each month $300.00');
  expect(report).not.toContain('Not shared out');
});

test('a settled debt has no next due date, and no later decision names what was left', async () => {
  const it = await openSchedule({
    confirmedBalance: 3200,
    dueDate: '03-10',
    repeat: 'monthly',
  });
  const decide = () =>
    it.run(
      saveDecision(it.debt().id, {
        proposedAmount: 400000,
        availableFunds: null,
        source: 'general',
        agreedInWriting: false,
      }),
    );
  await decide();
  await it.paid(1280, '03-10');
  await it.run(setSettled(it.debt().id, true));
  it.on('04-01');
  await decide();
  const report = await reportOn(it, { decisions: true });
  expect(report).toContain('More than the $3,200.00 confirmed');
  expect(report).not.toMatch(/1,920|Apr 10|Monthly/);
});

test('an agreement is dated no later than its first payment, and no earlier than it was agreed', async () => {
  const it = await openSchedule();
  const offer = await it.agree({
    standing: 'offered',
    amount: 30,
    firstDate: '06-01',
  });
  it.on('04-20');
  await it.agree({ amount: 20, firstDate: '03-05' });
  await it.pay(20, '03-05');
  it.on('05-20');
  await it.correct(offer, { standing: 'inWriting' });
  expect(await reportOn(it)).toMatch(
    /Mar 5, 2027 Agreement \$20.*Mar 5, 2027 Payment \$20.00 May 20, 2027 Agreement \$30/,
  );
});

test('a letter has had no answer until one is logged, though its notice was dismissed', async () => {
  const it = await openSchedule();
  const debtId = it.debt().id;
  const log = details =>
    it.run(
      addContact(
        debtId,
        {
          ...BLANK_CONTACT,
          channel: 'letter',
          at: noonOf('03-01'),
          ...details,
        },
        { form: 'contacts', debtId },
      ),
    );
  await log({ direction: 'sent', checkOn: '2027-03-31' });
  const [{ id }] = it.debt().waits;
  await it.run(dismissWait(debtId, id));
  expect(await reportOn(it)).toContain('Letter from me No answer recorded');
  await log({ answerTo: [id] });
  expect(await reportOn(it)).not.toContain('No answer');
});

test('a statement of what a settlement left gives no amount until the debt is reopened', async () => {
  const it = await openSchedule({ confirmedBalance: 3200 });
  await it.paid(1280, '03-10');
  await it.retype({ confirmedBalance: 1920 });
  await it.run(setSettled(it.debt().id, true));
  const report = await reportOn(it);
  expect(report).toContain('Balance stated $3,200.00');
  expect(report).not.toContain('1,920');
  await it.run(setSettled(it.debt().id, false));
  expect(await reportOn(it)).toContain('Balance stated $1,920.00');
});
