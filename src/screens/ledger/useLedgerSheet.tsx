import { useOverlay } from '../components/overlay/useOverlay';
import { LedgerSheet, type LedgerOptions } from './LedgerSheet';

/**
 * Adds a ledger entry, or edits one. Resolves with true as soon as it is saved. A payment's next
 * steps are then offered over whatever screen is showing, so the caller may navigate.
 */
export function useLedgerSheet(): (options: LedgerOptions) => Promise<boolean> {
  const { present } = useOverlay();
  return async options =>
    !!(await present<boolean>(close => (
      <LedgerSheet {...options} onClose={close} />
    )));
}
