import { sumOf } from '../plan/apportion';
import { PLAN_GROUPS, type Plan, type PlanGroup } from '../plan/plan';
import { describeItem, planSteps, shortfalls } from '../plan/words';
import type { Wording } from '../wording';
import {
  inOneLine,
  saying,
  type Fact,
  type Section,
  type TableHead,
} from './blocks';
import type { Summary } from './summary';

function groupTable(plan: Plan, group: PlanGroup, wording: Wording): Section {
  const { t } = wording;
  const head: TableHead = {
    caption: t(`plan.group.${group}`),
    columns: [
      { heading: t('terms.field.creditor'), width: 28 },
      { heading: t('export.details') },
    ],
  };
  if (group !== 'leftOut') {
    const heading = t('plan.monthlyAmount');
    head.columns.push({ heading, width: 18, holds: 'amount' });
  }
  const rows: Section = plan[group].map(item => () => {
    const { details, figure = '' } = describeItem[group](item, wording);
    const cells = [item.debt.creditor, inOneLine(details), figure];
    return { kind: 'row', head, cells };
  });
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

  const none = t('terms.notEntered');
  const sums: Fact[] = [
    [t('plan.income'), income === null ? none : format.money(income)],
    [t('plan.costs'), costs.length === 0 ? none : format.money(sumOf(costs))],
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
