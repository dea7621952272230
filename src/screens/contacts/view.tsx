import type { Contact, EarlierCollector } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { useOverlay } from '../components/overlay/useOverlay';
import { CollectorRow } from './CollectorRow';
import { CollectorSheet } from './CollectorSheet';
import { ContactRow } from './ContactRow';
import { useContactSheet } from './useContactSheet';

export const contactView: EntryView<Contact> = {
  list: 'contacts',
  Row: ContactRow,
  useEditor() {
    const open = useContactSheet();
    return (debtId, contactId) => open({ debtId, contactId });
  },
};

export const collectorView: EntryView<EarlierCollector> = {
  list: 'contacts',
  Row: CollectorRow,
  useEditor() {
    const { present } = useOverlay();
    return (debtId, entryId) =>
      present(close => (
        <CollectorSheet
          draft={{ form: 'collectors', debtId, entryId }}
          onClose={close}
        />
      ));
  },
};
