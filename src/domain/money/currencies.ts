import * as dinero from 'dinero.js/currencies';
import { compare } from '@/helper/order';
import type { MoneyUnit } from '../records';

/** Dinero still lists the lev, which the euro replaced. */
const WITHDRAWN = ['BGN'];

/** Dinero counts these in fifths, where ISO 4217 gives two decimals. */
const ISO_EXPONENTS: Record<string, number | undefined> = { MGA: 2, MRU: 2 };

/** The current ISO 4217 currencies, sorted by code. */
export const CURRENCIES: readonly MoneyUnit[] = Object.values(dinero)
  .filter(({ code }) => !WITHDRAWN.includes(code))
  .map(({ code, exponent }) => ({
    currency: code,
    exponent: ISO_EXPONENTS[code] ?? exponent,
  }))
  .sort((a, b) => compare(a.currency, b.currency));

export function unitOf(code: string): MoneyUnit | undefined {
  return CURRENCIES.find(({ currency }) => currency === code);
}
