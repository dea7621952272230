import { useNavigation } from '@react-navigation/native';
import type { Decision } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { DecisionRow } from './DecisionRow';

export const decisionView: EntryView<Decision> = {
  list: 'decisions',
  Row: DecisionRow,
  useEditor() {
    const { navigate } = useNavigation();
    // A saved decision can only be read.
    return (debtId, decisionId) =>
      decisionId
        ? navigate('Decision', { debtId, decisionId })
        : navigate('Quorum', { debtId });
  },
};
