// Turns the balance and the disputed portion, as the Debt form or an import gives them, into entries.
import {
  insert,
  put,
  type Change,
  type Debt,
  type DebtDetails,
  type StatedTable,
} from '../records';
import { dayOf, type Day } from '../time/days';
import { entryAfter, type Item, type Recorder } from './items';
import { replay, type Ledger } from './replay';

/** What is absent was not changed. */
export interface Stated extends Partial<
  Pick<DebtDetails, 'confirmedBalance' | 'disputedAmount' | 'reviewFlags'>
> {
  /** The day of the balance. It is today unless given. */
  asOf?: Day;
}

/** A new figure is a new entry. A change to "Needs review" alone belongs to the latest one. */
export function statedItems(
  ledger: Ledger,
  debtId: string,
  { confirmedBalance, disputedAmount, reviewFlags, asOf }: Stated,
  recorder: Recorder,
): Item<StatedTable>[] {
  const today = dayOf(recorder.now);
  const items: Item<StatedTable>[] = [];
  const disputedOn = ledger.dispute.stated?.day ?? today;
  const figures = [
    {
      table: 'statedBalances',
      field: 'confirmedBalance',
      typed: confirmedBalance,
      blank: null,
      latest: ledger.stated,
      day: asOf ?? today,
    },
    {
      table: 'statedDisputes',
      field: 'disputedAmount',
      typed: disputedAmount,
      blank: 0,
      latest: ledger.dispute.stated,
      // After a flight west, today can be before the day of the figure that this replaces.
      day: disputedOn > today ? disputedOn : today,
    },
  ] as const;

  for (const { table, field, typed, blank, latest, day } of figures) {
    const was = !!latest?.needsReview;
    const needsReview = reviewFlags?.includes(field) ?? was;
    const amount = typed ?? blank;
    const isNew = latest
      ? typed !== undefined
      : amount !== blank || needsReview;
    if (isNew || needsReview !== was) {
      const earlier = [...ledger.items, ...items];
      const entry = isNew
        ? { ...entryAfter(earlier, debtId, recorder), amount, day }
        : latest;
      items.push({
        table,
        entry: { ...entry, needsReview },
      } as Item<StatedTable>);
    }
  }
  return items;
}

export const saving = ({ table, entry }: Item): Change => put(table, entry);

/**
 * Adds debts that `newDebt` made, each with the entries that state its first figures. `asOf` is the
 * day of its balance. The changes are grouped by table, so that many rows share a statement.
 */
export function addingDebts(
  debts: readonly { debt: Debt; asOf?: Day }[],
  newId: () => string,
): Change[] {
  const empty = replay([]);
  const items = debts.flatMap(({ debt, asOf }) =>
    statedItems(
      empty,
      debt.id,
      { ...debt, asOf },
      { now: debt.createdAt, newId },
    ),
  );
  const inserts = (wanted: StatedTable): Change[] =>
    items
      .filter(({ table }) => table === wanted)
      .map(({ entry }) => insert(wanted, entry));
  return [
    ...debts.map(({ debt }) => insert('debts', debt)),
    ...inserts('statedBalances'),
    ...inserts('statedDisputes'),
  ];
}
