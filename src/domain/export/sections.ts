// What the text and the report say, in order.
import { ENTRY_TABLES } from '../records';
import { isFlagged } from '../records/debtState';
import { inOneLine } from '@/helper/text';
import { valueText, type Wording } from '../wording';
import { saying, type Chapter, type Section, type TableHead } from './blocks';
import { callCounts, collectorsTable } from './contactSection';
import { cellText, debtSection, statusText } from './debtSection';
import { shortHistory, wholeHistory } from './history';
import { forTheOtherSide } from './otherSide';
import { planSection } from './planSection';
import { statement } from './statement';
import type { DebtSummary, Overall, Summary } from './summary';
import { totalsSection } from './totalsSection';

function opening(
  summary: Overall,
  { t, format }: Wording,
  { toSend } = { toSend: false },
): Section {
  const { unreadable } = summary;
  return [
    saying('notice', t('export.notice')),
    saying('title', t(toSend ? 'export.report.title' : 'export.title')),
    saying(
      'remark',
      inOneLine([
        t('export.preparedOn', { date: format.day(summary.preparedOn) }),
        !toSend &&
          t('terms.reviewingSince', { date: format.day(summary.startDate) }),
        t('export.amountsIn', { currency: summary.unit.currency }),
      ]),
    ),
    saying('remark', t(toSend ? 'export.report.key' : 'export.key')),
    ...(['debts', 'entries'] as const)
      .filter(what => unreadable[what] > 0)
      .map(what => t(`common.unreadable.${what}`, { count: unreadable[what] }))
      .map(text => saying('notice', text)),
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

function overview({ debts }: Summary, wording: Wording): Section {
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
  return debts.map(entry => () => ({
    kind: 'row',
    head,
    cells: overviewCells(entry, wording),
  }));
}

/** How the text and the report on all debts begin. */
export const openingChapters = (
  overall: Overall,
  wording: Wording,
): Chapter[] => [
  () => opening(overall, wording),
  () => totalsSection(overall, wording),
];

function chapters(
  summary: Summary,
  wording: Wording,
  whole: boolean,
): Chapter[] {
  const history = whole ? wholeHistory : shortHistory;
  return [
    ...openingChapters(summary, wording),
    () => (whole ? overview(summary, wording) : []),
    () => planSection(summary, wording),
    ...summary.debts.map(entry => () => [
      ...debtSection(entry, wording),
      ...collectorsTable(entry, wording),
      ...(whole
        ? [...callCounts(entry, wording), ...statement(entry, wording)]
        : []),
      ...history(entry, summary.ticks, wording),
    ]),
  ];
}

export const textChapters = (summary: Summary, wording: Wording): Chapter[] =>
  chapters(summary, wording, false);

/** The report on one debt, which may go to the other side. */
function chronology(summary: Summary, wording: Wording): Section[] {
  const entry = forTheOtherSide(summary);
  // The day on which a dispute was typed in would pass for the day on which it was raised.
  const events = ENTRY_TABLES.filter(table => table !== 'statedDisputes');
  return [
    opening(summary, wording, { toSend: true }),
    [
      ...debtSection(entry, wording, { toSend: true }),
      ...collectorsTable(entry, wording),
      ...callCounts(entry, wording),
      ...wholeHistory(entry, summary.ticks, wording, events),
      ...statement(entry, wording),
    ],
    planSection(summary, wording),
  ];
}

export const reportChapters = (
  summary: Summary,
  wording: Wording,
): Chapter[] =>
  summary.oneDebt
    ? chronology(summary, wording).map(section => () => section)
    : chapters(summary, wording, true);
