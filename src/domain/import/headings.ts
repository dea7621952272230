import type { AmountRules } from '../money/parse';
import { once } from '@/helper/once';
import { fold } from '@/helper/text';
import { isPlaceholder, kindOf, type Kind } from './cells';
import { currencyInHeading, isCurrencyCode, isOurSign } from './currency';
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  fieldAt,
  isAmong,
  type Columns,
  type Field,
} from './fields';
import { cellAt, type Row } from './rows';
import { FILLERS, HEADINGS, LEFT_TO_PAY, WORDS } from './vocabulary';

const LONGEST_HEADING = 60;
const SAMPLE_CELLS = 30;

/** Added to the rank of a heading with unknown words or another currency, so that others win. */
const SECOND_BEST = 100;

/** These say enough alone, even beside unknown words. "Amount" and "Name" do not. */
const TELLING = ['creditor', 'balance', 'owed', 'notes', 'reference'];

/** Beside one of these, "pago" is a payment to come. */
const STILL_TO_PAY = ['minimum', 'monthly', 'date', 'next'];

interface Match {
  field: Field;
  /** Lower is better. */
  rank: number;
}

const keyOf = (meanings: string[]): string =>
  [...new Set(meanings)].sort().join(' ');

const meaningsByWord = once(() => {
  const meanings = new Map(FILLERS.split(' ').map(word => [word, '']));
  for (const [meaning, others] of Object.entries(WORDS)) {
    for (const word of `${meaning} ${others}`.trim().split(' ')) {
      meanings.set(word, meaning);
    }
  }
  return meanings;
});

const matchesByKey = once(() => {
  const matches = new Map<string, Match[]>();
  for (const [name, headings] of Object.entries(HEADINGS)) {
    headings.split(', ').forEach((heading, rank) => {
      const key = keyOf(heading.split(' '));
      const match = { field: name as Field, rank };
      matches.set(key, [...(matches.get(key) ?? []), match]);
    });
  }
  return matches;
});

/** Two meanings for words run together, as in "duedate". Null stands for an unknown word. */
function meaningsOfWord(word: string): (string | null)[] {
  const known = meaningsByWord();
  const whole = known.get(word);
  if (whole !== undefined || isCurrencyCode(word)) {
    return whole ? [whole] : [];
  }
  for (let cut = 3; cut <= word.length - 3; cut++) {
    const first = known.get(word.slice(0, cut));
    const second = known.get(word.slice(cut));
    if (first && second) {
      return [first, second];
    }
  }
  return [null];
}

function matchesOf(heading: string): Match[] {
  if (heading.length > LONGEST_HEADING) {
    return [];
  }
  const words: string[] =
    fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
      .replace(/%/g, ' percent ')
      .replace(/#/g, ' number ')
      .replace(/(per|por|al?|\/)[ _]?(month|mes)\b/, ' monthly')
      .replace(/\b[a-z]{1,2}\$/g, '')
      .replace(/[ _-]to\W*$/, ' who')
      .match(/[a-z]+|\d+/g) ?? [];
  const all = words.flatMap(meaningsOfWord);
  const known = all.filter(meaning => meaning !== null);
  const toPay = known.some(meaning => STILL_TO_PAY.includes(meaning));
  const key = keyOf(
    known.map(meaning => (meaning === 'pago' && toPay ? 'payment' : meaning)),
  );
  // "Remaining" beats "Total owed", which beside it is the sum before payments.
  const isLeft =
    !known.includes('principal') &&
    LEFT_TO_PAY.split(' ').some(word => words.includes(word));
  const matches = (matchesByKey().get(key) ?? []).map(match =>
    isLeft && match.field === 'confirmedBalance'
      ? { ...match, rank: match.rank / SECOND_BEST }
      : match,
  );
  if (known.length === all.length) {
    return matches;
  }
  return key.includes(' ') || TELLING.includes(key)
    ? matches.map(({ field, rank }) => ({ field, rank: rank + SECOND_BEST }))
    : [];
}

/** The field that each cell would stand for if the row were a header. */
export function fieldsNamedIn({ cells }: Row): (Field | undefined)[] {
  return cells.map(cell => matchesOf(cell)[0]?.field);
}

function kindsIn(rows: readonly Row[], column: number): Kind[] {
  return rows
    .map(row => cellAt(row, column))
    .filter(Boolean)
    .slice(0, SAMPLE_CELLS)
    .filter(cell => !isPlaceholder(cell))
    .map(kindOf);
}

function wantedKind(field: Field): Kind {
  if (isAmong(DATE_FIELDS, field)) {
    return 'date';
  }
  return isAmong(AMOUNT_FIELDS, field) || field === 'reference'
    ? 'figure'
    : 'text';
}

function mostlyFits(field: Field, kinds: Kind[]): boolean {
  const wanted = wantedKind(field);
  return kinds.filter(kind => kind === wanted).length >= kinds.length / 2;
}

/** Cells that overrule a plain heading, as 15 and 28 do under "Due date". */
function contradicts(field: Field, kinds: Kind[]): boolean {
  const has = (...some: Kind[]): boolean =>
    kinds.some(kind => some.includes(kind));
  if (isAmong(DATE_FIELDS, field)) {
    return !has('date') && has('small', 'partDate');
  }
  // Words under "Disputed" are a yes or a no. Under "Balance" they are faults to list.
  const isOther =
    has('date', 'partDate', 'percent') ||
    (field !== 'confirmedBalance' && has('text'));
  return isAmong(AMOUNT_FIELDS, field) && !has('figure', 'small') && isOther;
}

/** Gives each field the column whose heading names it best and whose cells agree. */
export function matchColumns(
  headings: readonly string[],
  rows: readonly Row[],
  rules: AmountRules,
): Columns {
  const candidates = headings.flatMap((heading, column) => {
    const matches = matchesOf(heading);
    if (matches.length === 0) {
      return [];
    }
    const kinds = kindsIn(rows, column);
    const currency = currencyInHeading(heading);
    const isForeign = !!currency && !isOurSign(currency, rules);
    const penalty = isForeign || kinds.length === 0 ? SECOND_BEST : 0;
    return matches
      .filter(({ field }) =>
        matches.length > 1 && wantedKind(matches[0].field) !== 'figure'
          ? mostlyFits(field, kinds)
          : !contradicts(field, kinds),
      )
      .map(({ field, rank }) => ({ field, column, rank: rank + penalty }));
  });
  candidates.sort((a, b) => a.rank - b.rank || a.column - b.column);

  const columns: Columns = {};
  for (const name of Object.keys(HEADINGS)) {
    const [best, next] = candidates.filter(
      ({ field, column }) => field === name && !fieldAt(columns, column),
    );
    // Between "Jan balance" and "Feb balance" only the user can choose.
    const isOpen =
      name === 'confirmedBalance' &&
      next &&
      next.rank === best.rank &&
      rows.some(row => cellAt(row, best.column) !== cellAt(row, next.column));
    if (best && !isOpen) {
      columns[best.field] = best.column;
    }
  }
  return columns;
}

/** With no headings: the first column of words, and a column of amounts or dates that has no rival. */
export function matchByCells(width: number, rows: readonly Row[]): Columns {
  // Beside a real figure, 20 is an amount too and no day of the month.
  const kinds = Array.from({ length: width }, (_, at) => kindsIn(rows, at)).map(
    some =>
      some.includes('figure') ? some.filter(kind => kind !== 'small') : some,
  );
  const columns: Columns = {};
  for (const field of ['creditor', 'confirmedBalance', 'dueDate'] as const) {
    const fitting = kinds.filter(
      some => some.length > 0 && mostlyFits(field, some),
    );
    if (field === 'creditor' ? fitting.length > 0 : fitting.length === 1) {
      columns[field] = kinds.indexOf(fitting[0]);
    }
  }
  return columns;
}
