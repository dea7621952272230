import { LIMITS } from '../records/limits';
import type { Minor } from '../records';

export type Rescaled =
  | { ok: true; amount: Minor }
  | { ok: false; problem: 'wouldRound' | 'tooLarge' };

/** The digits before and after the decimal mark. */
export interface Figures {
  whole: string;
  fraction: string;
}

export function toFigures(amount: Minor, exponent: number): Figures {
  const digits = String(amount).padStart(exponent + 1, '0');
  const point = digits.length - exponent;
  return { whole: digits.slice(0, point), fraction: digits.slice(point) };
}

/** Moves the mark within the text, so that no fraction is ever held in a number. */
export function fromFigures(
  { whole, fraction }: Figures,
  exponent: number,
): Rescaled {
  if (/[1-9]/.test(fraction.slice(exponent))) {
    return { ok: false, problem: 'wouldRound' };
  }
  const amount = Number(
    whole + fraction.slice(0, exponent).padEnd(exponent, '0'),
  );
  return amount > LIMITS.amount
    ? { ok: false, problem: 'tooLarge' }
    : { ok: true, amount };
}

/** With a dot and no grouping, as a CSV cell holds it. */
export function toDecimal(amount: Minor, exponent: number): string {
  const { whole, fraction } = toFigures(amount, exponent);
  return fraction ? `${whole}.${fraction}` : whole;
}

/** The same face value in a currency with another number of decimals. */
export function rescale(
  amount: Minor,
  fromExponent: number,
  toExponent: number,
): Rescaled {
  return fromFigures(toFigures(amount, fromExponent), toExponent);
}
