// Matches a table's columns to fields, by their headings and their cells.
import type { AmountRules } from '../money/parse';
import { cellAt, isPlaceholder, kindOf, type Kind, type Row } from './cells';
import { currencyIn, isOurs } from './currency';
import { FIELD_TYPES, fieldAt, FIELDS, hasTotalAndPaid } from './fields';
import type { Columns, Field } from './fields';
import { matchesOf, meaningsOf, SECOND_BEST } from './headings';

const SAMPLE_CELLS = 30;

/** With a column for each month, the last year's are offered. */
const MOST_RIVALS = 12;

/** One match of columns to fields; or, where the balance is in doubt, one for each rival and a last one with none. */
export function readingsOf(
  headings: readonly string[],
  rows: readonly Row[],
  rules: AmountRules,
): Columns[] {
  const all = [...headings.keys()];
  const samples = all
    .map(at => rows.map(row => cellAt(row, at)).filter(Boolean))
    .map(cells =>
      cells.slice(0, SAMPLE_CELLS).filter(one => !isPlaceholder(one)),
    );
  const kinds = samples.map(cells => cells.map(kindOf));
  const share = (at: number, ...wanted: Kind[]): number =>
    kinds[at].filter(kind => wanted.includes(kind)).length / kinds[at].length;
  const holding = (...wanted: Kind[]): number[] =>
    all.filter(at => share(at, ...wanted) >= 0.5);

  /** The cells decide about a heading with several meanings, such as "Due". They can also rule out a heading with one meaning. */
  function fits(at: number, field: Field, key: string, isPlain: boolean) {
    if (FIELD_TYPES[field] === 'text') {
      return (
        isPlain || share(at, field === 'reference' ? 'figure' : 'text') >= 0.5
      );
    }
    if (FIELD_TYPES[field] === 'date') {
      // Over small numbers, "Prazo" is a term in months.
      const takesDays = isPlain || share(at, 'small', 'day') >= 0.5;
      return share(at, 'date') > 0 || (takesDays && !key.includes('deadline'));
    }
    // Words, or 1 and 0, under "Paid" are a yes or a no. Under "Balance" they need review.
    const isYesOrNo =
      key === 'paid' && /^(0 )*1( [01])*$/.test(samples[at].join(' '));
    return isPlain && field === 'confirmedBalance'
      ? !holding('date', 'percent').includes(at)
      : share(at, 'figure', 'small') > (isPlain ? 0 : 0.4) && !isYesOrNo;
  }

  const candidates = headings.flatMap((heading, at) => {
    const currency = currencyIn(heading);
    const isWorse = !kinds[at][0] || (currency && !isOurs(currency, rules));
    return matchesOf(heading)
      .filter((one, _, { length }) =>
        fits(at, one.field, one.key, length === 1),
      )
      .map(one => ({
        ...one,
        at,
        rank: one.rank + (isWorse ? SECOND_BEST : 0),
      }));
  });
  candidates.sort((a, b) => a.rank - b.rank || a.at - b.at);
  const named = (field: Field) => candidates.filter(one => one.field === field);
  const placesOf = (some: { at: number }[]) => some.map(({ at }) => at);
  const owed = named('confirmedBalance');

  function withBalance(columns: Columns): Columns {
    const hasBalance = 'confirmedBalance' in columns;
    function give(field: Field, places = placesOf(named(field))): void {
      for (const at of places.filter(one => !fieldAt(columns, one))) {
        columns[field] ??= at;
      }
    }
    FIELDS.filter(one => one !== 'confirmedBalance').forEach(one => give(one));
    const totals = owed.filter(
      ({ key }) => !hasBalance || /total|debt/.test(key),
    );
    if ('totalPaid' in columns) {
      give('originalAmount', placesOf(totals.filter(({ isLeft }) => !isLeft)));
    }
    if (hasBalance || !hasTotalAndPaid(columns)) {
      delete columns.totalPaid;
    }
    give('creditor', holding('text'));
    if (!headings.some(Boolean) && holding('date').length === 1) {
      give('dueDate', holding('date'));
    }
    return columns;
  }

  const [best, ...others] = owed;
  const without = withBalance({});
  const subtracts =
    hasTotalAndPaid(without) &&
    (!best ||
      (!best.isLeft && owed.some(({ at }) => at === without.originalAmount)));
  const isVague = !/balance|owed/.test(best?.key);
  const equals = placesOf(
    others.filter(one => isVague || one.rank === best.rank),
  );
  const isOther = (at: number): boolean =>
    /unrelated|number|id\b/.test(meaningsOf(headings[at]).join());
  const rivals = holding('figure', 'small').filter(at =>
    best
      ? equals.includes(at) && samples[at].join() !== samples[best.at].join()
      : !subtracts && !fieldAt(without, at) && !isOther(at),
  );
  const places = [...placesOf(owed.slice(0, 1)), ...rivals.slice(-MOST_RIVALS)];
  const readings = places.map(at => withBalance({ confirmedBalance: at }));
  // "Total" beside "Paid" is the sum before payments. "Owed" or "Due" may be either.
  if (subtracts && places.length < 2 && !/owed|due|pay/.test(best?.key)) {
    return [without];
  }
  const isSure = places.length === 1 && (best || !headings[places[0]]);
  return isSure && !subtracts ? readings : [...readings, without];
}
