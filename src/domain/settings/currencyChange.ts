import { rescale, type Rescaled } from '../money/decimal';
import {
  SHAPES,
  update,
  USER_TABLES,
  type Change,
  type Minor,
  type RowsByTable,
  type Tables,
  type UserTable,
} from '../records';
import { eachInTurn, mapping, type Work } from '@/helper/progress';

const moneyFields = (table: UserTable): string[] =>
  Object.entries(SHAPES[table])
    .filter(([, field]) => field.storage === 'money')
    .map(([name]) => name);

/**
 * Decisions are not among them: each keeps the currency it was saved in. Debts come last, so that
 * a refusal names the entry that a debt's figure was worked out from.
 */
export const MONEY_TABLES = USER_TABLES.filter(
  table => table !== 'debts' && moneyFields(table).length > 0,
).concat('debts');

/** The amount that stands in the way of a change of currency. */
export interface Obstacle {
  problem: Extract<Rescaled, { ok: false }>['problem'];
  table: UserTable;
  record: Tables[UserTable];
  amount: Minor;
}

/**
 * `reached` is no figure of the user's, and may keep the cents of a balance that has since been edited.
 * Whole amounts compare with it as they do with the next whole one, so it is rounded up and never refused.
 */
function amountIn(
  record: object,
  name: string,
  decimalsLost: number,
): Minor | null {
  const amount: Minor | null = Reflect.get(record, name);
  const unit = name === 'reached' ? 10 ** Math.max(0, decimalsLost) : 1;
  return amount && Math.ceil(amount / unit) * unit;
}

/** The writes that keep every face value when the number of decimals changes. */
export function* rescaleAll(
  tables: RowsByTable<UserTable>,
  fromExponent: number,
  toExponent: number,
): Work<Change[] | Obstacle> {
  const changes: Change[] = [];
  let obstacle: Obstacle | undefined;
  yield* eachInTurn(MONEY_TABLES, table => {
    const names = moneyFields(table);
    return mapping(tables[table].records, (record: Tables[UserTable]) => {
      const fields: Record<string, Minor> = {};
      for (const name of names) {
        const amount = amountIn(record, name, fromExponent - toExponent);
        if (amount) {
          const result = rescale(amount, fromExponent, toExponent);
          if (result.ok) {
            fields[name] = result.amount;
          } else {
            obstacle ??= { problem: result.problem, table, record, amount };
          }
        }
      }
      if (Object.keys(fields).length > 0) {
        changes.push(update(table, record.id, fields));
      }
    });
  });
  return obstacle ?? changes;
}
