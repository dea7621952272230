import { LIMITS } from '../records/limits';
import { plainCharacters } from '../money/characters';
import {
  parseAmount,
  type AmountProblem,
  type AmountRules,
} from '../money/parse';
import type { Minor } from '../records';
import type { DateOrder } from './dates';

export interface ReadCells<Value> {
  values: Map<string, Value>;
  /** A cell that the others do not explain, and the amount or day that each answer makes of it. */
  doubt?: {
    cell: string;
    options: [DateOrder | MarkMeaning, Minor | string][];
  };
}

type MarkMeaning = 'thousands' | 'decimals';
type Mark = '.' | ',';

interface Amount {
  /** Negative if it is written so. */
  signed?: Minor;
  problem?: AmountProblem | 'rounded';
}

/** 1.234 or 1,234: thousands to some, and decimals to others. */
const DOUBTFUL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** From E+11 on, a spreadsheet has cut digits off to shorten the number. */
const SCIENTIFIC = /^-?\d([.,]\d+)?e\+?(0?\d|10)$/i;

/** A minus before the figure, a minus after it, or brackets around it. */
const NEGATIVE = /^[^\d-]*-[^-]+$|^[^-]+-[^\d-]*$|^[^\d(]*\([^()]+\)\D*$/;

// An apostrophe keeps a cell as text, and the dash of 500,- stands for no cents.
const plain = (cell: string): string =>
  plainCharacters(cell)
    .replace(/^'?\+?/, '')
    .replace(/(\d[.,])-+/, (_all, whole: string) => `${whole}00`)
    .replace(SCIENTIFIC, all => Number(all.replace(',', '.')).toFixed(5));

/** From the first digit to the last. */
const figureOf = (text: string): string => /\d(.*\d)?/.exec(text)?.[0] ?? '';

const otherMark = (mark: Mark): Mark => (mark === '.' ? ',' : '.');

/** The decimal mark that a figure suggests. A mark used twice groups. */
function markOf(figure: string): Mark {
  const last = figure.lastIndexOf(',') > figure.lastIndexOf('.') ? ',' : '.';
  const repeated = figure.indexOf(last) !== figure.lastIndexOf(last);
  // Taken as grouping, the likely slip 1,0000 is refused and not read as 1.
  return repeated || /^[1-9]\d?,\d\d00$/.test(figure) ? otherMark(last) : last;
}

/** Reads a figure whose decimal mark is known. Extra decimals are rounded, halves upwards. */
function parse(cell: string, mark: Mark, rules: AmountRules): Amount {
  const sign = NEGATIVE.test(cell) ? -1 : 1;
  const text = sign < 0 ? cell.replace(/[-(]/, '').replace(')', '') : cell;
  const figure = figureOf(text);
  const [whole, ...rest] = figure.split(mark);
  const fraction = rest.join(mark);
  const isMarked = /[.,]/.test(figure) && !/\D/.test(fraction);
  const extra = isMarked ? fraction.slice(rules.exponent) : '';
  // Padded with zeros, because the parser could take a mark before three digits for grouping.
  const kept = fraction.slice(0, rules.exponent).padEnd(5, '0');
  const read = parseAmount(
    isMarked ? text.replace(figure, () => whole + mark + kept) : text,
    { ...rules, decimalMark: mark, groupingMark: otherMark(mark) },
  );
  if (!read.ok || read.amount === null) {
    return { problem: read.ok ? 'notANumber' : read.problem };
  }
  const amount = Math.min(read.amount + (extra >= '5' ? 1 : 0), LIMITS.amount);
  const problem = /[1-9]/.test(extra) ? 'rounded' : undefined;
  return { signed: sign * amount, problem };
}

/** One figure such as 86,50 settles the marks for them all. A doubtful mark groups, unless `answer` is 'decimals'. */
export function readAmounts(
  cells: string[],
  rules: AmountRules,
  answer?: string,
): ReadCells<Amount> {
  const all = cells.map(cell => {
    const text = plain(cell);
    const figure = figureOf(text);
    const mark = markOf(figure);
    return { cell, text, figure, mark, amount: parse(text, mark, rules) };
  });
  const telling = all.filter(
    ({ figure, amount }) =>
      'signed' in amount && /[.,]/.test(figure) && !DOUBTFUL.test(figure),
  );
  const marks = new Set(telling.map(({ mark }) => mark));
  const hasThreeDecimals =
    rules.exponent >= 3 || telling.some(one => one.figure.at(-4) === one.mark);

  const read: ReadCells<Amount> = { values: new Map() };
  for (const { cell, text, figure, mark, amount } of all) {
    const grouped =
      DOUBTFUL.test(figure) && parse(text, otherMark(mark), rules);
    // Beside 1240.50, the figure 2.300 is as likely a slip as two and three tenths.
    const isOdd = marks.has(mark) && !hasThreeDecimals && figure.endsWith('0');
    const isOpen = marks.size !== 1 || isOdd;
    const isDecimal = isOpen ? answer === 'decimals' : marks.has(mark);
    read.values.set(cell, grouped && !isDecimal ? grouped : amount);
    if (isOpen && grouped && grouped.signed) {
      const [large, small] = [grouped.signed, amount.signed ?? 0].map(Math.abs);
      read.doubt ??= {
        cell,
        options: [
          ['thousands', large],
          ['decimals', small],
        ],
      };
    }
  }
  return read;
}
