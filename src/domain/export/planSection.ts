import { undisputed } from '../records/debtState';
import { monthly, monthlySum, type BudgetLine } from '../plan/budget';
import {
  belowDesired,
  PLAN_GROUPS,
  type Plan,
  type PlanGroup,
  type PlanItem,
} from '../plan/plan';
import { describeItem, lineName, partsOfPlan, shortfalls } from '../plan/words';
import { rateText } from '../schedule/words';
import { inOneLine } from '@/helper/text';
import { valueText, type Wording } from '../wording';
import { saying, type Column, type Fact, type Section } from './blocks';
import { cellText } from './debtSection';
import type { Summary } from './summary';

type PlanColumn = Column & { cell: (item: PlanItem) => string };

function columnsOf(group: PlanGroup, wording: Wording): PlanColumn[] {
  const { t, format } = wording;
  const words = (item: PlanItem) => describeItem[group](item, wording);
  const amount = (heading: string, cell: PlanColumn['cell']): PlanColumn => ({
    heading,
    cell,
    width: 16,
    holds: 'amount',
  });
  const creditor: PlanColumn = {
    heading: t('terms.field.creditor'),
    width: 36,
    cell: ({ debt }) => debt.creditor,
  };
  const details: PlanColumn = {
    heading: t('export.details'),
    cell: item => inOneLine(words(item).details),
  };
  const eachMonth = amount(
    t('plan.monthlyAmount'),
    item => words(item).figure ?? '',
  );
  return {
    priority: [creditor, details, eachMonth],
    agreed: [creditor, details, eachMonth],
    shared: [
      creditor,
      amount(t('export.undisputed'), ({ debt }) =>
        format.money(undisputed(debt)),
      ),
      amount(t('terms.field.desiredMinPayment'), ({ debt }) =>
        cellText(debt, 'desiredMinPayment', wording),
      ),
      amount(t('export.belowMinimum'), item =>
        belowDesired(item) > 0 ? format.money(belowDesired(item)) : '',
      ),
      eachMonth,
    ],
    leftOut: [creditor, details],
  }[group];
}

function groupTable(plan: Plan, group: PlanGroup, wording: Wording): Section {
  const { t } = wording;
  const columns = columnsOf(group, wording);
  const head = { caption: t(`plan.part.${group}`), columns };
  const rows: Section = plan[group].map(item => () => ({
    kind: 'row',
    head,
    cells: columns.map(({ cell }) => cell(item)),
  }));
  return rows.length > 0
    ? [...rows, saying('remark', t(`plan.method.${group}`))]
    : [];
}

/** Empty unless the budget was ticked. */
export function planSection(
  { budget, plan, oneDebt }: Summary,
  wording: Wording,
): Section {
  const { t, format } = wording;
  if (!budget) {
    return [];
  }
  const { income, cost } = budget;
  const heading = saying(
    'heading',
    t(oneDebt ? 'export.budget' : 'actions.monthlyPlan'),
  );
  if (income.length + cost.length === 0) {
    return [heading, saying('remark', t('export.noBudget'))];
  }

  const sums: Fact[] = [
    [t('plan.income'), valueText(monthlySum(income), wording)],
    [t('plan.costs'), valueText(monthlySum(cost), wording)],
  ];
  if (plan) {
    sums.push([t('plan.left'), format.money(plan.left)]);
  }
  // The plan of one debt holds no debts, so all that is left would read as spare.
  if (plan && !oneDebt) {
    for (const { name, amount } of partsOfPlan(plan).slice(1)) {
      sums.push([t(`plan.part.${name}`), format.money(amount)]);
    }
  }
  const factOf = (line: BudgetLine): Fact => [
    inOneLine([
      lineName(line, wording),
      line.period !== 'monthly' && rateText(line.amount, line.period, wording),
    ]),
    format.money(monthly(line.amount, line.period)),
  ];
  // One monthly income would only repeat the sum.
  const itemized =
    income.length > 1 || income.some(({ period }) => period !== 'monthly');
  const groups = [
    {
      title: t('export.eachMonth'),
      facts: [...(itemized ? income.map(factOf) : []), ...sums],
    },
    { title: t('plan.costs'), facts: cost.map(factOf) },
  ];
  const figures: Section = [heading, () => ({ kind: 'facts', groups })];
  return plan
    ? [
        ...figures,
        ...shortfalls(plan, wording).map(text => saying('notice', text)),
        saying('remark', t('plan.notAdvice')),
        ...PLAN_GROUPS.flatMap(group => groupTable(plan, group, wording)),
      ]
    : figures;
}
