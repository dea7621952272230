import { undisputed } from '../records/debtState';
import { sumOf } from '../money/sum';
import {
  belowDesired,
  PLAN_GROUPS,
  type Plan,
  type PlanGroup,
  type PlanItem,
} from '../plan/plan';
import { describeItem, planSteps, shortfalls } from '../plan/words';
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
  const monthly = amount(
    t('plan.monthlyAmount'),
    item => words(item).figure ?? '',
  );
  return {
    priority: [creditor, details, monthly],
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
      monthly,
    ],
    leftOut: [creditor, details],
  }[group];
}

function groupTable(plan: Plan, group: PlanGroup, wording: Wording): Section {
  const { t } = wording;
  const columns = columnsOf(group, wording);
  const head = { caption: t(`plan.group.${group}`), columns };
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
  const { income, costs } = budget;
  const heading = saying(
    'heading',
    t(oneDebt ? 'export.budget' : 'actions.monthlyPlan'),
  );
  if (income === null && costs.length === 0) {
    return [heading, saying('remark', t('export.noBudget'))];
  }

  const essentials = costs.length > 0 ? sumOf(costs) : null;
  const sums: Fact[] = [
    [t('plan.income'), valueText(income, wording)],
    [t('plan.costs'), valueText(essentials, wording)],
    ...(plan ? planSteps(plan, wording) : []),
  ];
  const lines = costs.map((cost): Fact => [
    cost.label,
    format.money(cost.amount),
  ]);
  const groups = [
    { title: t('export.eachMonth'), facts: sums },
    { title: t('plan.costs'), facts: lines },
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
