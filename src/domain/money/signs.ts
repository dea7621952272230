import { once } from '@/helper/once';
import { fold } from '@/helper/text';
import { LOCAL_SIGNS } from './localSigns';

/** Signs that several countries share, and tell apart as in US$ or $US. */
const SHARED_SIGNS = ['$', '£', '¥', '₩'];

/** The signs by which a currency is known anywhere, its code aside. */
export function signsOf(currency: string): string[] {
  const country = currency.slice(0, 2);
  return (LOCAL_SIGNS[currency]?.split(' ') ?? []).flatMap(sign =>
    SHARED_SIGNS.includes(sign)
      ? [sign, country + sign, sign + country]
      : [sign],
  );
}

/** A sign as it is compared: without case, accents, dots or spaces. */
export function signKey(sign: string): string {
  return fold(sign).replace(/[. ]/g, '');
}

const knownKeys = once(
  () =>
    new Set(
      Object.keys(LOCAL_SIGNS)
        .flatMap(code => [code, ...signsOf(code)])
        .map(signKey)
        .filter(key => !/^[a-z]$/.test(key)),
    ),
);

/** Whether `text` is some currency's sign or code. One letter is more likely a slip. */
export function namesCurrency(text: string): boolean {
  const key = signKey(text);
  return knownKeys().has(key) || /^[a-z]{0,3}\p{Sc}[a-z]{0,3}$/u.test(key);
}
