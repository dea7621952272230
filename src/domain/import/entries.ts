// What the preview says about each row of a file.
import type { AgreementDetails } from '../agreements/agreement';
import { REVIEW_FIELDS, type Debt, type DebtDetails } from '../records';
import { isBlank } from '../records/debtState';
import type { Day } from '../time/days';
import type { Field } from './fields';
import type { SheetRow } from './sheet';

/** `asOf` is the day of the balance, if the file gives one. */
export type ImportedDebt = DebtDetails &
  Pick<Debt, 'settled' | 'pausedUntil'> &
  Partial<Debt> & { asOf?: Day; agreement?: AgreementDetails };

type BadAmount = 'rounded' | 'tooLarge' | 'otherCurrency' | 'otherSign';
type BadText = 'unread' | 'afterToday' | 'cutDigits' | 'tooLong';
export type CellProblem = BadAmount | BadText | 'clash' | 'misfit';

/** A cell that did not come in as it was written. */
export interface Remark {
  field: Field;
  problem: CellProblem;
  heading: string;
  cell: string;
}

type Twice = 'saved' | 'repeated' | 'sameName' | 'earlier' | 'total';
type NotOwed = 'aside' | 'otherTable' | 'paidOff' | 'paid';

export interface ImportRow extends SheetRow {
  /** Without a creditor, the row can't be ticked. */
  debt: ImportedDebt;
  remarks: Remark[];
  /** Why the user may not want the row, and the line that it resembles. */
  doubt?: { kind: Twice | NotOwed; line?: number };
}

/** What may not be owed, or would count twice, starts unticked. "Paid" may mean only this month. */
export const startsTicked = ({ debt, doubt }: ImportRow): boolean =>
  !!debt.creditor && (!doubt || ['sameName', 'paid'].includes(doubt.kind));

/** Money seems to be owed, and the row does not say to whom. */
export const lacksName = ({ debt, doubt }: ImportRow): boolean =>
  !debt.creditor && !doubt && !!(debt.confirmedBalance ?? debt.originalAmount);

export const totalOf = (rows: readonly ImportRow[]): number =>
  rows.reduce((sum, { debt }) => sum + (debt.confirmedBalance ?? 0), 0);

/** The debt as it will be saved. Unless `confirmed`, each figure and date that it has needs review. */
export function debtOf(row: ImportRow, confirmed: boolean): ImportedDebt {
  const { debt, own } = row;
  const reviewFlags = REVIEW_FIELDS.filter(
    field => debt.reviewFlags.includes(field) || !isBlank(debt, field),
  );
  return own || confirmed ? debt : { ...debt, reviewFlags };
}

/** Puts what needs the user's eye first, since the end of a long list is out of sight. */
export function byAttention(rows: readonly ImportRow[]): ImportRow[] {
  const isSpare = (row: ImportRow): boolean =>
    row.debt.creditor ? row.doubt?.kind === 'earlier' : !lacksName(row);
  const isPlain = ({ debt, doubt, remarks }: ImportRow): boolean =>
    !!debt.creditor && !doubt && remarks.length === 0;
  const place = (row: ImportRow) => (isSpare(row) ? 2 : isPlain(row) ? 1 : 0);
  return [0, 1, 2].flatMap(at => rows.filter(row => place(row) === at));
}
