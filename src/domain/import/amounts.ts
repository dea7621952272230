import { plainCharacters } from '../money/characters';
import {
  parseAmount,
  type AmountRules,
  type ParsedAmount,
} from '../money/parse';

type Mark = '.' | ',';

const otherMark = (mark: Mark): Mark => (mark === '.' ? ',' : '.');

/** 1.234 or 1,234: thousands to some, and decimals to others. */
const DOUBTFUL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ONE_MARK_BEFORE_THREE = /^[^.,]+[.,]\d{3}$/;

/** From E+11 on, a spreadsheet has cut digits off to shorten the number. */
const SCIENTIFIC = /^(\d)(?:([.,])(\d+))?e\+?(0?\d|10)$/i;

/** A minus before the figure, a minus after it, or brackets around it. */
const NEGATIVES = [
  /^([^\d-]*)-(.*\d.*)()$/,
  /^(.*\d[^\d-]*)-(\D*)()$/,
  /^([^\d(]*)\((.*\d.*)\)(\D*)$/,
];

/** Far longer than any amount. The parser says what is wrong with it. */
const LONGEST_CELL = 100;

interface Written {
  /** The cell without its minus or brackets. */
  text: string;
  /** From the first digit to the last. */
  figure: string;
  negative: boolean;
}

function inFull(text: string): string {
  const [, whole, mark = '.', fraction = '', power] =
    SCIENTIFIC.exec(text) ?? [];
  if (!whole) {
    return text;
  }
  const places = Number(power);
  const digits = fraction.padEnd(places + 1, '0');
  return whole + digits.slice(0, places) + mark + digits.slice(places);
}

function written(cell: string): Written {
  if (!cell || cell.length > LONGEST_CELL) {
    return { text: cell, figure: '', negative: false };
  }
  // An apostrophe keeps a cell as text, and the dash of 500,- stands for no cents.
  const plain = plainCharacters(cell)
    .replace(/^'?\+?/, '')
    .replace(/(\d[.,])-+/, (_all, whole: string) => `${whole}00`);
  const minus = NEGATIVES.find(pattern => pattern.test(plain));
  const text = inFull(minus ? plain.replace(minus, '$1$2$3') : plain);
  const [figure = ''] = /\d(.*\d)?/.exec(text) ?? [];
  return { text: figure ? text : cell, figure, negative: !!minus };
}

const lastMark = (figure: string): Mark =>
  figure.lastIndexOf(',') > figure.lastIndexOf('.') ? ',' : '.';

/** The decimal mark of a figure that has a mark and is not doubtful. A mark used twice groups. */
function decimalMarkOf(figure: string): Mark {
  const last = lastMark(figure);
  const repeated = figure.indexOf(last) !== figure.lastIndexOf(last);
  // Taken as grouping, the likely slip 1,0000 is refused and not read as 1.
  return repeated || /^[1-9]\d?,\d{4}$/.test(figure) ? otherMark(last) : last;
}

type CellAmount = ParsedAmount | { ok: false; problem: 'otherSign' };

interface AmountColumn {
  amounts: CellAmount[];
  /** The column writes what is owed as negatives. */
  negative: boolean;
  /** A cell whose mark the rest of the column does not explain. */
  doubt?: string;
}

/** One figure such as 86,50 settles the marks for its whole column. `answer` is 'thousands' or 'decimals'. */
export function readAmounts(
  cells: readonly string[],
  rules: AmountRules,
  answer = '',
): AmountColumn {
  const all = cells.map(written);
  const marked = (decimalMark: Mark): AmountRules => ({
    ...rules,
    decimalMark,
    groupingMark: otherMark(decimalMark),
  });
  const rulesFor = { '.': marked('.'), ',': marked(',') };

  // The parser doubts any mark before three digits, so a zero is added that settles it.
  function parse({ text, figure }: Written, mark: Mark): ParsedAmount {
    const zero = lastMark(figure) === mark ? '0' : `${mark}0`;
    const settled = ONE_MARK_BEFORE_THREE.test(figure)
      ? text.replace(figure, () => figure + zero)
      : text;
    return parseAmount(settled, rulesFor[mark]);
  }

  const sure = all.map(one =>
    DOUBTFUL.test(one.figure) ? null : parse(one, decimalMarkOf(one.figure)),
  );
  const telling = all
    .filter(({ figure }, at) => sure[at]?.ok && /[.,]/.test(figure))
    .map(({ figure }) => figure);
  const marks = [...new Set(telling.map(decimalMarkOf))];
  const told = marks.length === 1 ? marks[0] : undefined;
  const doubtful = told ? -1 : sure.indexOf(null);
  const asked = lastMark(all[doubtful]?.figure ?? '');
  const meanings: Record<string, Mark | undefined> = {
    decimals: asked,
    thousands: otherMark(asked),
  };
  const mark = told ?? meanings[answer];
  // Beside 1240.50, the figure 2.300 is more likely a slip than two and three tenths.
  const threeDecimals =
    !told ||
    rules.exponent >= 3 ||
    telling.some(figure => figure.at(-4) === told);

  const parsed = all.map(
    (one, at): ParsedAmount =>
      sure[at] ??
      (mark && (threeDecimals || lastMark(one.figure) !== mark)
        ? parse(one, mark)
        : unsettled(parse(one, otherMark(lastMark(one.figure))))),
  );

  const signed = all.filter((_one, at) => isAboveZero(parsed[at]));
  const negative =
    signed.filter(one => one.negative).length > signed.length / 2;
  return {
    amounts: parsed.map((amount, at) =>
      isAboveZero(amount) && all[at].negative !== negative
        ? { ok: false, problem: 'otherSign' }
        : amount,
    ),
    negative,
    doubt: cells[doubtful],
  };
}

/** A figure whose mark is in doubt is ambiguous, unless something else is wrong with it. */
function unsettled(parsed: ParsedAmount): ParsedAmount {
  return parsed.ok ? { ok: false, problem: 'ambiguous' } : parsed;
}

function isAboveZero(parsed: ParsedAmount): boolean {
  return parsed.ok && !!parsed.amount;
}
