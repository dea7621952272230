import { useRef } from 'react';
import { useOverlay } from '../components/overlay/useOverlay';
import { ContactSheet, type ContactOptions } from './ContactSheet';

/** Opens the contact sheet. Resolves with the debt's id if a contact was saved. */
export function useContactSheet(): (
  options: ContactOptions,
) => Promise<string | undefined> {
  const { present } = useOverlay();
  const showing = useRef(false);
  return async options => {
    // A double tap must not stack two sheets on one draft.
    if (showing.current) {
      return undefined;
    }
    showing.current = true;
    const debtId = await present<string>(close => (
      <ContactSheet {...options} onClose={close} />
    ));
    showing.current = false;
    return debtId;
  };
}
