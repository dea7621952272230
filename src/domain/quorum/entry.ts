import { inOneLine } from '@/helper/text';
import type { Decision } from '../records';
import type { EntryKind, Ticks } from '../records/entryKind';
import { dayOf } from '../time/days';
import type { Wording } from '../wording';
import { describeReason } from './reasons';

function checkLines(entry: Decision, ticks: Ticks, wording: Wording): string[] {
  const { t } = wording;
  const open = entry.checks.filter(({ result }) => result !== 'pass');
  if (open.length === 0) {
    return [t('export.history.allPassed')];
  }
  return open.map(({ key, result, reason }) =>
    inOneLine([
      t('export.history.check', {
        check: t(`terms.check.${key}`),
        result: t(`terms.result.${result}`),
      }),
      // This reason tells how much money the user had, which belongs with the budget.
      (key !== 'basicExpenses' || ticks.budget) &&
        describeReason(reason, entry, wording),
    ]),
  );
}

export const decisionKind: EntryKind<Decision> = {
  at: entry => entry.createdAt,
  searched: [],
  hasFiles: false,
  isDeliberation: () => true,
  exportLine(entry, { ticks, wording }) {
    const { t, format } = wording;
    return {
      date: format.day(dayOf(entry.createdAt)),
      kind: t('export.history.decision'),
      details: [
        t(`terms.outcome.${entry.outcome}`),
        t('export.history.proposed', {
          amount: format.money(entry.proposedAmount, entry),
          source: t(`terms.source.${entry.source}`),
        }),
        ...checkLines(entry, ticks, wording),
        ...entry.ruleHits.map(kind =>
          t('export.history.rule', { rule: t(`terms.rule.${kind}`) }),
        ),
      ],
    };
  },
};
