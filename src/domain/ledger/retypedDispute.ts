import { update, type Change, type Payment } from '../records';

/** Once the user types a new disputed portion, undoing an earlier payment must leave it alone. */
export function detachFromDispute(payments: readonly Payment[]): Change[] {
  return payments
    .filter(({ disputedApplied }) => disputedApplied > 0)
    .map(({ id }) => update('payments', id, { disputedApplied: 0 }));
}
