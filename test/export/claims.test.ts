// An export must claim nothing that the record does not say.
import { FORMATS } from '@/domain/export/formats';
import { summarize } from '@/domain/export/summary';
import { readSummarySource } from '@/store/export/summary';
import { savePlan } from '@/store/plan/plan';
import { openSchedule } from '../schedule/schedule';
import { wording } from '../support/summary';

/** The words of the report on one debt. */
async function reportOn({ run, debt }, ticks = {}) {
  const source = await run(readSummarySource(debt().id));
  const summary = await summarize(source, ticks, '2027-06-01');
  return (await FORMATS.pdf.content(summary, wording))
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
