import { useOverlay } from '../components/overlay/useOverlay';
import type { LedgerOptions } from './LedgerSheet';

/** Adds a ledger entry, or edits one. Resolves with true once it is saved. */
export function useLedgerSheet(): (options: LedgerOptions) => Promise<boolean> {
  const { present } = useOverlay();
  return async options => {
    // Home opens it too, and must start without the form libraries.
    const { LedgerSheet } = await import('./LedgerSheet');
    return !!(await present<boolean>(close => (
      <LedgerSheet {...options} onClose={close} />
    )));
  };
}
