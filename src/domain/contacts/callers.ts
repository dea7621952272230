import type { Debt } from '../records';
import { lettersAndDigits } from './collectors';

const SHORTEST = 3;
const MOST = 4;

const known = new WeakMap<Debt, string[]>();

/** Every name, reference and phone number by which a caller could know the debt. */
function namesOf(debt: Debt): string[] {
  let names = known.get(debt);
  if (!names) {
    const { creditor, collector, reference, phone, earlierCollectors } = debt;
    names = [
      creditor,
      collector,
      reference,
      phone,
      ...earlierCollectors.split(/[·\n]/),
    ]
      .map(lettersAndDigits)
      .filter(Boolean);
    known.set(debt, names);
  }
  return names;
}

/** The debts that a caller who gave this name may be calling about. Exact matches come first. */
export function debtsKnownAs(debts: readonly Debt[], name: string): Debt[] {
  const typed = lettersAndDigits(name);
  const holds = (whole: string, part: string): boolean =>
    part.length >= SHORTEST && whole.includes(part);
  const exact = (debt: Debt): boolean => namesOf(debt).includes(typed);
  const near = (debt: Debt): boolean =>
    namesOf(debt).some(one => holds(one, typed) || holds(typed, one));
  return typed
    ? [...new Set([...debts.filter(exact), ...debts.filter(near)])].slice(
        0,
        MOST,
      )
    : [];
}
