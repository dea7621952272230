// Rows of a table that are not debts.
import type { Minor } from '../records';
import { fold } from '@/helper/text';
import { fieldAt, type Columns } from './fields';
import { cellAt, filledCells, type Row } from './rows';

const TOTAL =
  /\b((sub)?tota(l|ls|les|is)|sum|suma|soma|somatorio|average|promedio)\b|^(overall|altogether|combined|all debts)\W*$/;

/** The words that can stand beside "total" without making it a name. */
const PLAIN_WORDS =
  /\b(sub|grand|gran|overall|general|geral|final|all|of|my|to|de|das?|dos?|las?|em|a|debts?|owed|owing|outstanding|remaining|left|unpaid|current|(un)?secured|other|restante|due|pay|amounts?|balances?|monthly|payments?|credit|cards|loans|bills|non|priority|credito|tarjetas|prestamos|cartoes|emprestimos|deudas?|adeudado|pendiente|pagar|importe|monto|saldos?|dividas?|devido|aberto|valor)\b/g;

const COMPANIES = /^total (energies|play|visa)\b/;

/** `plain` is "Total owed". `worded` is "Total home", which could be a company. */
type TotalLabel = 'plain' | 'worded' | 'blank' | null;

function labelOf(text: string): TotalLabel {
  const label = fold(text);
  if (!TOTAL.test(label) || COMPANIES.test(label)) {
    return null;
  }
  const rest = label
    .replace(/\([^()]*\)/g, '')
    .replace(new RegExp(TOTAL, 'g'), '')
    .replace(PLAIN_WORDS, '');
  return /[a-z]/.test(rest) ? 'worded' : 'plain';
}

/** How a row presents itself as a total. One with a date or reference of its own is less sure. */
export function totalLabel(row: Row, columns: Columns): TotalLabel {
  const name = cellAt(row, columns.creditor);
  const isParticular = [
    columns.dueDate,
    columns.receivedDate,
    columns.reference,
  ].some(column => /\d/.test(cellAt(row, column)));
  if (!/[^\d\s-]/.test(name) && row.cells.some(labelOf)) {
    return isParticular ? null : 'plain';
  }
  if (!name) {
    return isParticular ? null : 'blank';
  }
  const label = labelOf(name);
  if (isParticular) {
    return label === 'plain' ? 'worded' : null;
  }
  return label;
}

const BUDGET_LINE =
  /^(monthly |net |total )?(income|salary|wages|left ?over|last updated|ingresos?|sueldo|renda|salario)\b(?! (tax|advance|finance|support))/;
const SECTION = /\b(debts|deudas|dividas)\W*$/;

/** A line of the budget under the table, or a label such as "Priority debts" on a row of its own. */
export function isAside(row: Row, columns: Columns): boolean {
  const name = fold(cellAt(row, columns.creditor));
  return (
    BUDGET_LINE.test(name) ||
    (SECTION.test(name) && filledCells(row).length === 1)
  );
}

const PAID =
  /^((fully )?(paid|repaid|settled|cleared)( off| in full)?|(pagad|saldad|liquidad|quitad|pag)[oa])\W*$/i;
const YES = /^(y|yes|true|x|s[ií]|sim|✓|✔)$/i;

/** "Paid" in a column that is not imported, or a yes under that heading. */
export function isCalledPaid(
  { cells }: Row,
  headings: readonly string[],
  columns: Columns,
): boolean {
  return cells.some(
    (cell, at) =>
      PAID.test(YES.test(cell) ? headings[at] : cell) && !fieldAt(columns, at),
  );
}

/** Follows a column down the file, and says whether a figure is the sum of two or more just above. */
export function runningSums(): {
  add(amount: Minor): void;
  includes(amount: Minor): boolean;
} {
  const earlier = new Set<Minor>();
  let previous: Minor | null = null;
  let sum = 0;
  return {
    add(amount) {
      if (amount > 0) {
        if (previous !== null) {
          earlier.add(previous);
        }
        previous = sum;
        sum += amount;
      }
    },
    includes: amount => earlier.has(sum - amount),
  };
}

/** A ruled line, or the fence around text copied from a chat. */
export function isRuledLine(row: Row): boolean {
  return /^[-=_*`~:#]{3,}$/.test(row.cells.join(''));
}

/** The header again, or a row of units just below it. */
export function isHeadingRow(
  row: Row,
  index: number,
  headings: readonly string[],
  columns: Columns,
): boolean {
  const filled = filledCells(row);
  const isUnits =
    index === 0 &&
    !/\d/.test(filled.join('')) &&
    (!cellAt(row, columns.creditor) ||
      filled.every(cell => /^[([].*[)\]]$/.test(cell)));
  return (
    isUnits ||
    (filled.length > 1 &&
      row.cells.every(
        (cell, at) =>
          !cell || cell.toLowerCase() === headings[at]?.toLowerCase(),
      ))
  );
}
