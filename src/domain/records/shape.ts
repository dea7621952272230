import { isDay, type Day, type Instant } from '../time/days';
import { LIMITS } from './limits';

/** An amount in the currency's minor units: a whole number from 0 to the limit. */
export type Minor = number;

export type Storage = 'text' | 'integer' | 'money' | 'boolean' | 'json';

export interface Field<T> {
  storage: Storage;
  accepts: (value: unknown) => value is T;
}

/**
 * What each field of a record may hold. One shape serves the database's row
 * mapping, the check of a backup and the change of currency.
 */
export type Shape<T> = { [K in keyof T]-?: Field<T[K]> };

export function field<T>(
  storage: Storage,
  accepts: (value: unknown) => boolean,
): Field<T> {
  return { storage, accepts: accepts as Field<T>['accepts'] };
}

/** The first field of `value` that does not fit, or null when all of them do. */
export function faultIn<T>(shape: Shape<T>, value: unknown): string | null {
  const record = (value ?? {}) as Record<string, unknown>;
  for (const name in shape) {
    if (!shape[name].accepts(record[name])) {
      return name;
    }
  }
  return null;
}

export const integer = (min: number, max: number): Field<number> =>
  field(
    'integer',
    value =>
      Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
  );

export const matching = (pattern: RegExp): Field<string> =>
  field('text', value => typeof value === 'string' && pattern.test(value));

export const oneOf = <T extends string>(choices: readonly T[]): Field<T> =>
  field('text', value => choices.includes(value as T));

export const optional = <T>(inner: Field<T>): Field<T | null> =>
  field(inner.storage, value => value === null || inner.accepts(value));

export const listOf = <T>(item: Field<T>): Field<T[]> =>
  field('json', value => Array.isArray(value) && value.every(item.accepts));

export const shaped = <T>(shape: Shape<T>): Field<T> =>
  field('json', value => faultIn(shape, value) === null);

// The years 1000 to 9999, so that every instant has a four-digit day.
const EARLIEST = Date.UTC(1000, 0, 2);
const LATEST = Date.UTC(9999, 11, 30);

export const id = matching(/^[\w:.-]{1,100}$/);
export const text = field<string>('text', value => typeof value === 'string');
export const filledText = matching(/\S/);
export const flag = field<boolean>(
  'boolean',
  value => typeof value === 'boolean',
);
export const count = integer(0, Number.MAX_SAFE_INTEGER);
export const day = field<Day>('text', isDay);
export const instant: Field<Instant> = integer(EARLIEST, LATEST);

/** An amount that keeps the currency it was saved in. */
export const frozenMoney: Field<Minor> = integer(0, LIMITS.amount);

/** An amount in the chosen currency, rescaled when its number of decimals changes. */
export const money: Field<Minor> = { ...frozenMoney, storage: 'money' };
