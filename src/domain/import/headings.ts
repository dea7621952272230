// What a heading means, and which row is the header.
import { once } from '@/helper/once';
import { fold } from '@/helper/text';
import { filledCount, isPlaceholder, kindOf, type Row } from './cells';
import { isCurrencyCode } from './currency';
import { FIELDS, type Field } from './fields';
import { FILLERS, HEADINGS, LEFT_TO_PAY, WORDS } from './vocabulary';

const LONGEST_HEADING = 60;
const CAMEL = /([a-z])([A-Z])/g;

/** The header is among these. */
export const TOP_ROWS = 40;

/** Added to the rank of a heading that has something against it, so that others win. */
export const SECOND_BEST = 100;

/** These say enough alone, even beside unknown words. "Amount" and "Name" do not. */
const TELLING = ['creditor', 'balance', 'owed', 'notes', 'reference'];

interface Match {
  field: Field;
  /** The heading's meanings. */
  key: string;
  /** Lower is better. */
  rank: number;
  /** The heading says that payments have been taken off. */
  isLeft?: boolean;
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

const allMatches = once((): Match[] =>
  FIELDS.flatMap(field =>
    (HEADINGS[field]?.split(', ') ?? [])
      .map(heading => keyOf(heading.split(' ')))
      .map((key, rank) => ({ field, key, rank })),
  ),
);

/** Two meanings for words run together, as in "duedate". */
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

const wordsOf = (heading: string): string[] =>
  fold(heading.length > LONGEST_HEADING ? '' : heading.replace(CAMEL, '$1 $2'))
    .replace(/_|\b[a-z]{1,2}\$/g, ' ')
    .replace(/%/g, ' percent ')
    .replace(/#/g, ' number ')
    .replace(/(\b(per|por|al?)|\/) ?(month|mes)\b/, ' monthly')
    .replace(/\bpa(y|id)[ -]off\b/, 'payoff')
    .replace(/^as ?(of|at)\b/, 'date')
    .replace(/[ -]to\W*$/, ' who')
    .match(/[a-z]+|\d+/g) ?? [];

/** Null stands for an unknown word. */
export const meaningsOf = (heading: string): (string | null)[] =>
  wordsOf(heading).flatMap(meaningsOfWord);

export function matchesOf(heading: string): Match[] {
  const all = meaningsOf(heading);
  const known = all.filter(meaning => meaning !== null);
  // "Pago" is what has been paid in Portuguese, and a payment to come in Spanish.
  const isToCome = /minimum|monthly|date|day|next/.test(known.join());
  const pago = isToCome ? 'payment' : 'paid';
  const key = keyOf(known.map(one => (one === 'pago' ? pago : one)));
  const penalty = known.length === all.length ? 0 : SECOND_BEST;
  if (!key || (penalty && !key.includes(' ') && !TELLING.includes(key))) {
    return [];
  }
  // "Remaining" beats "Total owed", which beside it is the sum before payments.
  const remains = LEFT_TO_PAY.test(heading);
  const scale = remains && !key.includes('principal') ? SECOND_BEST : 1;
  const isLeft = remains || /balance|current/.test(key);
  return allMatches()
    .filter(match => match.key === key)
    .map(match => ({ ...match, isLeft, rank: match.rank / scale + penalty }));
}

/** The fields that the row would name if it were a header. */
export const fieldsNamedIn = ({ cells }: Row): Field[] =>
  cells.flatMap(cell => matchesOf(cell)[0]?.field ?? []);

export const holdsValues = ({ cells }: Row): boolean =>
  cells.some(cell => kindOf(cell) !== 'text') || cells.some(isPlaceholder);

/** How many fields a row names. Values count against it, but for a date over each of several columns. */
export function headerScore(row: Row): number {
  const named = new Set(fieldsNamedIn(row));
  const kinds = row.cells.map(kindOf).filter(kind => kind !== 'text');
  const isDated = kinds.length > 1 && kinds.every(kind => kind === 'date');
  return isDated &&
    (named.has('creditor') ||
      (!row.cells[0] && filledCount(row) === kinds.length))
    ? Math.max(2, named.size)
    : named.size - (holdsValues(row) ? 1 : 0);
}

/** The index of the header, or -1 when the file has none. */
export function findHeader(rows: readonly Row[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(headerScore);
  const best = Math.max(0, ...scores);
  if (best >= 2) {
    // A row of group names may stand just above the real headings.
    const start = scores.indexOf(best);
    const isGroups = scores[start + 1] === best && !holdsValues(top[start + 1]);
    return isGroups ? start + 1 : start;
  }
  // Headings that we do not know still stand, as words, over the first figures.
  const first = top.findIndex(row => filledCount(row) > 1 && holdsValues(row));
  const covers = ({ cells }: Row): boolean =>
    top[first].cells.every((cell, at) => cells[at] || kindOf(cell) === 'text');
  if (first < 0) {
    return scores[0] > 0 ? 0 : -1;
  }
  return top.slice(0, first).findIndex(covers);
}
