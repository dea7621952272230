// What the text and the report say, in order.
import { isFlagged } from '../records/debtState';
import { inOneLine } from '@/helper/text';
import { valueText, type Wording } from '../wording';
import { saying, type FactGroup, type Section, type TableHead } from './blocks';
import { cellText, debtSection, statusText } from './debtSection';
import { shortHistory, wholeHistory } from './history';
import { planSection } from './planSection';
import { statement } from './statement';
import type { DebtSummary, Summary } from './summary';

function opening(summary: Summary, { t, format }: Wording): Section {
  const { unreadable } = summary;
  return [
    saying('notice', t('export.notice')),
    saying('title', t('export.title')),
    saying(
      'remark',
      inOneLine([
        t('export.preparedOn', { date: format.day(summary.preparedOn) }),
        t('terms.reviewingSince', { date: format.day(summary.startDate) }),
        t('export.amountsIn', { currency: summary.unit.currency }),
      ]),
    ),
    saying('remark', t('export.key')),
    ...(['debts', 'entries'] as const)
      .filter(what => unreadable[what] > 0)
      .map(what => t(`common.unreadable.${what}`, { count: unreadable[what] }))
      .map(text => saying('notice', text)),
  ];
}

function totalsSection(summary: Summary, { t, format }: Wording): Section {
  const { totals, paid, oneDebt } = summary;
  const { money } = format;
  const disputed = t('terms.field.disputedAmount');
  const groups: FactGroup[] = [
    {
      title: t('terms.confirmed'),
      facts: [
        [t('export.balance'), money(totals.confirmed)],
        [disputed, money(totals.disputed - totals.disputedUnconfirmed)],
        [t('export.undisputed'), money(totals.undisputed)],
      ],
    },
    {
      title: t('terms.needsReview'),
      doubtful: true,
      facts: [
        [t('export.balance'), money(totals.unconfirmed)],
        [disputed, money(totals.disputedUnconfirmed)],
        [t('export.debtsToReview'), format.count(totals.reviewCount)],
      ],
    },
  ];
  return oneDebt
    ? []
    : [
        saying('heading', t('export.totals')),
        () => ({ kind: 'facts', groups }),
        saying('remark', t('export.aboutTotals', { paid: money(paid) })),
      ];
}

function overviewCells(entry: DebtSummary, wording: Wording): string[] {
  const { t } = wording;
  const { debt } = entry;
  const balance = debt.settled ? '' : valueText(debt.confirmedBalance, wording);
  return [
    debt.creditor,
    inOneLine([
      statusText(entry, wording),
      debt.priority && t('export.priority'),
    ]),
    ...(isFlagged(debt, 'confirmedBalance') ? ['', balance] : [balance, '']),
    cellText(debt, 'disputedAmount', wording),
    cellText(debt, 'dueDate', wording),
  ];
}

function overview({ debts, oneDebt }: Summary, wording: Wording): Section {
  const { t } = wording;
  const head: TableHead = {
    caption: t('common.debtCount', { count: debts.length }),
    columns: [
      { heading: t('terms.field.creditor') },
      { heading: t('export.status'), width: 15 },
      {
        heading: t('terms.field.confirmedBalance'),
        width: 13,
        holds: 'amount',
      },
      {
        heading: t('export.toReview.confirmedBalance'),
        width: 15,
        holds: 'amount',
      },
      { heading: t('terms.field.disputedAmount'), width: 15, holds: 'amount' },
      { heading: t('terms.field.dueDate'), width: 16, holds: 'day' },
    ],
  };
  return oneDebt
    ? []
    : debts.map(entry => () => ({
        kind: 'row',
        head,
        cells: overviewCells(entry, wording),
      }));
}

function sections(
  summary: Summary,
  wording: Wording,
  whole: boolean,
): Section[] {
  const history = whole ? wholeHistory : shortHistory;
  return [
    opening(summary, wording),
    totalsSection(summary, wording),
    whole ? overview(summary, wording) : [],
    planSection(summary, wording),
    ...summary.debts.map(entry => [
      ...debtSection(entry, wording),
      ...(whole ? statement(entry, wording) : []),
      ...history(entry, summary.ticks, wording),
    ]),
  ].filter(section => section.length > 0);
}

export const textSections = (summary: Summary, wording: Wording): Section[] =>
  sections(summary, wording, false);

export const reportSections = (summary: Summary, wording: Wording): Section[] =>
  sections(summary, wording, true);
