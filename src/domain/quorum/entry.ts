import { inOneLine } from '@/helper/text';
import type { CheckKey, Decision } from '../records';
import { isSettledBy } from '../records/debtState';
import type { EntryKind, ExportContext } from '../records/entryKind';
import { dayOf } from '../time/days';
import { describeReason } from './reasons';

function checkLines(
  entry: Decision,
  { debt, ticks, wording }: ExportContext,
): string[] {
  const { t } = wording;
  const open = entry.checks.filter(({ result }) => result !== 'pass');
  if (open.length === 0) {
    return [t('export.history.allPassed')];
  }
  const withheld: Partial<Record<CheckKey, boolean>> = {
    // This reason tells how much money the user had, which belongs with the budget.
    basicExpenses: !ticks.budget,
    // This one would name an amount remaining.
    confirmedBalance: isSettledBy(debt, dayOf(entry.createdAt)),
  };
  return open.map(({ key, result, reason }) =>
    inOneLine([
      t('export.history.check', {
        check: t(`terms.check.${key}`),
        result: t(`terms.result.${result}`),
      }),
      !withheld[key] && describeReason(reason, entry, wording),
    ]),
  );
}

export const decisionKind: EntryKind<Decision> = {
  at: entry => entry.createdAt,
  searched: [],
  hasFiles: false,
  isDeliberation: () => true,
  exportLine(entry, context) {
    const { t, format } = context.wording;
    return {
      date: format.day(dayOf(entry.createdAt)),
      kind: t('export.history.decision'),
      details: [
        t(`terms.outcome.${entry.outcome}`),
        t('export.history.proposed', {
          amount: format.money(entry.proposedAmount, entry),
          source: t(`terms.source.${entry.source}`),
        }),
        ...checkLines(entry, context),
        ...entry.ruleHits.map(kind =>
          t('export.history.rule', { rule: t(`terms.rule.${kind}`) }),
        ),
      ],
    };
  },
};
