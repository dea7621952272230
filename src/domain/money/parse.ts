import type { Minor, MoneyUnit } from '../records';
import { plainCharacters } from './characters';
import { fromFigures, type Figures } from './decimal';
import { namesCurrency, signKey } from './signs';

export interface AmountRules extends MoneyUnit {
  decimalMark: string;
  groupingMark: string;
  /** What may stand beside the figure, besides the code in `currency`. */
  signs: readonly string[];
}

export type AmountProblem =
  | 'notANumber'
  | 'negative'
  | 'ambiguous'
  | 'grouping'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'otherCurrency';

/** The amount is null for blank text. */
export type ParsedAmount =
  { ok: true; amount: Minor | null } | { ok: false; problem: AmountProblem };

/** Far longer than any amount. Nothing past it is read. */
const LONGEST_TEXT = 200;

const ARABIC_DECIMAL = '\u066b';
const FIGURE_CHARACTERS = /^[\d.,' \u066b\u066c]+$/;
/** What precedes the first digit, the figure with any closing mark, and the rest. */
const PARTS = /^(\D*)(\d(?:.*\d)?[.,\u066b]?)(\D*)$/;
/** Threes, or Indian twos before a last three. */
const GROUPS = /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d\d)+_\d{3})$/;
/** 5k and 5M mean thousands and millions, even where K or M is the currency. */
const MULTIPLIER = /^( ?[km]|[KM])$/;

const refuse = (problem: AmountProblem): ParsedAmount => ({
  ok: false,
  problem,
});

function isNegative(before: string, figure: string, after: string): boolean {
  // The dash of 500,- and 500/- is refused too, but it is no minus.
  const standsForCents = /\D$/.test(figure) || after.includes('/');
  return (
    before.includes('-') ||
    (after.includes('-') && !standsForCents) ||
    (before.includes('(') && after.includes(')'))
  );
}

/** The figure may have the currency's code and one of its signs, on either side. */
function problemBeside(
  sides: string[],
  rules: AmountRules,
): AmountProblem | null {
  const written = sides.map(side => side.trim()).filter(Boolean);
  if (written.length === 0) {
    return null;
  }
  // A dot that follows no sign is a stray decimal mark.
  if (written.some(side => /(^|[. ])\./.test(side))) {
    return 'notANumber';
  }
  const code = signKey(rules.currency);
  const signs = rules.signs.map(signKey);
  const isOurs = (key: string): boolean =>
    key === code ||
    signs.some(sign => [sign, code + sign, sign + code].includes(key));
  const keys = written.map(signKey);
  const strangers = keys.filter(key => !isOurs(key));
  if (strangers.length > 0) {
    return strangers.some(namesCurrency) ? 'otherCurrency' : 'notANumber';
  }
  return isOurs(keys.join('')) ? null : 'notANumber';
}

/** Whether a mark just before the first digit ends the sign or starts the figure. */
function ownerOfMark(
  before: string,
  figure: string,
  { signs }: AmountRules,
): 'sign' | 'figure' | 'either' {
  if (!/[^. ]\.$/.test(before)) {
    return 'figure';
  }
  const key = signKey(before);
  if (signs.some(sign => sign.endsWith('.') && signKey(sign) === key)) {
    return 'sign';
  }
  if (!/[a-zа-я]$/.test(key)) {
    return 'figure';
  }
  return /\D/.test(figure) ? 'sign' : 'either';
}

/** Where the whole part ends, or null when a mark could be read both ways. */
function decimalPlace(figure: string, rules: AmountRules): number | null {
  if (figure.includes(ARABIC_DECIMAL)) {
    return figure.indexOf(ARABIC_DECIMAL);
  }
  const marks = figure.replace(/[^.,]/g, '');
  const last = marks.slice(-1);
  // A decimal mark that is used twice leaves one in the fraction, which is refused.
  const place = figure.indexOf(last);
  if (marks.length !== 1) {
    return marks.includes('.') && marks.includes(',') ? place : figure.length;
  }
  const following = figure.slice(place + 1).search(/\D|$/);
  const groupsHere = last === plainCharacters(rules.groupingMark);
  if (following === 3 && rules.exponent === 3) {
    return last === rules.decimalMark ? place : null;
  }
  if (following === 3) {
    return groupsHere ? figure.length : null;
  }
  // Where commas group, 1,0000 is as likely a slip for 10,000 as it is 1.
  return groupsHere && following > Math.max(3, rules.exponent) ? null : place;
}

/** The digits on each side of `place`, or null when the groups are uneven. */
function figuresAround(figure: string, place: number): Figures | null {
  const grouped = figure.slice(0, place).replace(/\D/g, '_');
  const fraction = figure.slice(place + 1);
  if (/\D/.test(fraction) || (grouped.includes('_') && !GROUPS.test(grouped))) {
    return null;
  }
  return { whole: grouped.replace(/_/g, ''), fraction };
}

function readFigure(figure: string, rules: AmountRules): ParsedAmount {
  const place = decimalPlace(figure, rules);
  if (place === null) {
    return refuse('ambiguous');
  }
  const figures = figuresAround(figure, place);
  if (figures === null) {
    return refuse('grouping');
  }
  const read = fromFigures(figures, rules.exponent);
  if (read.ok) {
    return read;
  }
  return refuse(read.problem === 'tooLarge' ? 'tooLarge' : 'tooManyDecimals');
}

/** Reads typed or pasted text as minor units. It never guesses and never rounds. */
export function parseAmount(text: string, rules: AmountRules): ParsedAmount {
  const trimmed = text.trim();
  const plain = plainCharacters(trimmed.slice(0, LONGEST_TEXT)).trim();
  if (trimmed.length > LONGEST_TEXT) {
    const isFigure = /^[1-9]/.test(plain) && FIGURE_CHARACTERS.test(plain);
    return refuse(isFigure ? 'tooLarge' : 'notANumber');
  }
  if (plain === '') {
    return { ok: true, amount: null };
  }

  let [, before = '', figure = '', after = ''] = PARTS.exec(plain) ?? [];
  if (!FIGURE_CHARACTERS.test(figure) || MULTIPLIER.test(after)) {
    return refuse('notANumber');
  }
  if (isNegative(before, figure, after)) {
    return refuse('negative');
  }
  const owner = /[.,\u066b]$/.test(before)
    ? ownerOfMark(before, figure, rules)
    : null;
  if (owner === 'figure') {
    figure = before.slice(-1) + figure;
    before = before.slice(0, -1);
  }
  const problem = problemBeside([before, after], rules);
  if (problem) {
    return refuse(problem);
  }
  return owner === 'either' ? refuse('ambiguous') : readFigure(figure, rules);
}
