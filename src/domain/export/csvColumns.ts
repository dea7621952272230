// The layout of our own CSV, shared by the export and the import.
import type { ParseKeys } from 'i18next';
import type { ReviewField } from '../records';

/**
 * Each column's heading, in file order. The first heading is the opening notice, over
 * the row numbers. `status` and `repeat` hold their `terms` words, and `priority` holds
 * `export.yes` or `export.no`. `notes` and the three after it are there only if ticked.
 */
export const CSV_HEADINGS = {
  notice: 'export.notice',
  creditor: 'terms.field.creditor',
  status: 'export.status',
  currency: 'terms.setting.currency',
  confirmedBalance: 'terms.field.confirmedBalance',
  disputedAmount: 'terms.field.disputedAmount',
  dueDate: 'terms.field.dueDate',
  desiredMinPayment: 'terms.field.desiredMinPayment',
  originalAmount: 'terms.field.originalAmount',
  receivedDate: 'terms.field.receivedDate',
  confirmedBalanceToReview: 'export.toReview.confirmedBalance',
  disputedAmountToReview: 'export.toReview.disputedAmount',
  dueDateToReview: 'export.toReview.dueDate',
  desiredMinPaymentToReview: 'export.toReview.desiredMinPayment',
  originalAmountToReview: 'export.toReview.originalAmount',
  receivedDateToReview: 'export.toReview.receivedDate',
  repeat: 'terms.field.repeat',
  respondBy: 'terms.field.respondBy',
  pausedUntil: 'export.csv.pausedUntil',
  priority: 'terms.field.priority',
  collector: 'terms.field.collector',
  reference: 'terms.field.reference',
  totalPaid: 'export.totalPaid',
  payments: 'export.csv.payments',
  contacts: 'export.csv.contacts',
  evidence: 'export.csv.evidence',
  decisions: 'export.csv.decisions',
  decisionOutcome: 'export.latestDecision',
  decisionDate: 'export.csv.decisionDate',
  decisionAmount: 'export.csv.decisionAmount',
  decisionCurrency: 'export.csv.decisionCurrency',
  startDate: 'export.csv.startDate',
  preparedOn: 'export.csv.preparedOn',
  unreadable: 'export.csv.unreadable',
  notes: 'terms.field.notes',
  income: 'plan.income',
  costs: 'plan.costs',
  planned: 'export.csv.planned',
  settledOn: 'ledger.settled.column',
  dueDayOfMonth: 'import.columns.dueDayOfMonth',
  // What is left of the agreement in force. Its next payment is on `dueDate`.
  agreement: 'agreement.name',
  agreedAmount: 'agreement.column.amount',
  agreedFrequency: 'agreement.column.frequency',
  agreedCount: 'agreement.column.count',
  agreedLeft: 'agreement.column.total',
  agreedSettles: 'agreement.column.settles',
  phone: 'collector.phone',
} as const satisfies Record<string, ParseKeys>;

export type CsvColumn = keyof typeof CSV_HEADINGS;

export const CSV_COLUMNS = Object.keys(CSV_HEADINGS) as CsvColumn[];

/** A flagged field is written here, and its confirmed column stays empty. */
export function reviewColumn(field: ReviewField): CsvColumn {
  return `${field}ToReview`;
}

/** Stands in a review column when the field is flagged but has no value. */
export const EMPTY_FLAGGED = '?';

// A spreadsheet that assumes semicolons or tabs ignores our quotes, so a cell can start inside ours.
const CELL_START = /(?<=^|[;\t\r\n])/.source;
// Text that only looks guarded is guarded too, which is what lets `unguard` undo it exactly.
const FORMULA = /(?=['" ]*[=+\-@\t\r])/.source;

const UNGUARDED = new RegExp(CELL_START + FORMULA, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

/** Puts an apostrophe wherever a spreadsheet could take what follows for a formula. */
export const guard = (text: string): string => text.replace(UNGUARDED, "'");

export const unguard = (cell: string): string =>
  cell.includes("'") ? cell.replace(GUARDED, '') : cell;

/** Version 1 guarded only the start of a cell. */
export const unguardVersion1 = (cell: string): string =>
  cell.replace(/^'(?='*[=+\-@\t\r])/, '');
