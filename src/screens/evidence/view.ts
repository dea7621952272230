import { useNavigation } from '@react-navigation/native';
import type { Evidence } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { EvidenceRow } from './EvidenceRow';

export const evidenceView: EntryView<Evidence> = {
  list: 'evidence',
  Row: EvidenceRow,
  useEditor() {
    const { navigate } = useNavigation();
    return (debtId, evidenceId) =>
      navigate('EvidenceForm', { debtId, evidenceId });
  },
};
