import type { AgreementKey } from '@/store/agreements/agreements';
import { useOverlay } from '../components/overlay/useOverlay';
import { AgreementSheet } from './AgreementSheet';
import type { Outcome } from './AgreementForm';

/** Adds an agreement, or opens one. "Change terms" goes on to the sheet for the one that follows it. */
export function useAgreementSheet(): (key: AgreementKey) => Promise<void> {
  const { present } = useOverlay();
  const open = (key: AgreementKey) =>
    present<Outcome>(close => <AgreementSheet {...key} onClose={close} />);
  return async key => {
    if ((await open(key)) === 'changeTerms') {
      await open({ debtId: key.debtId });
    }
  };
}
