import type { Contact } from '@/domain/records';
import type { EntryView } from '../components/entryView';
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
