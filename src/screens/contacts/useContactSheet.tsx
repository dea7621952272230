import { useOverlay } from '../components/overlay/useOverlay';
import { ContactSheet, type ContactOptions } from './ContactSheet';

/** Opens the contact sheet. Resolves with the debt's id if a contact was saved. */
export function useContactSheet(): (
  options: ContactOptions,
) => Promise<string | undefined> {
  const { present } = useOverlay();
  return options =>
    present(close => <ContactSheet {...options} onClose={close} />);
}
