import type { EvidenceStart } from '@/domain/evidence/form';
import { useOverlay } from '../components/overlay/useOverlay';

/** Adds evidence above whatever is open. Resolves with the new item's id, if it was saved. */
export function useEvidenceSheet(): (
  debtId: string,
  suggested: EvidenceStart,
) => Promise<string | undefined> {
  const { present } = useOverlay();
  return async (debtId, suggested) => {
    const { EvidenceSheet } = await import('./EvidenceSheet');
    return present<string>(close => (
      <EvidenceSheet debtId={debtId} suggested={suggested} onClose={close} />
    ));
  };
}
