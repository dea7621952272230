import type { AgreementKey } from '@/store/agreements/agreements';
import { useOverlay } from '../components/overlay/useOverlay';
import { AgreementSheet } from './AgreementSheet';
import type { Outcome } from './AgreementForm';

/** Adds or opens an agreement, and says whether it was saved. "Change terms" goes on to the sheet for the one that follows it. */
export function useAgreementSheet(): (key: AgreementKey) => Promise<boolean> {
  const { present } = useOverlay();
  const open = (key: AgreementKey) =>
    present<Outcome>(close => <AgreementSheet {...key} onClose={close} />);
  return async key => {
    const first = await open(key);
    const last =
      first === 'changeTerms' ? await open({ debtId: key.debtId }) : first;
    return last === 'saved';
  };
}
