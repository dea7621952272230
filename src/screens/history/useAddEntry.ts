import { useNavigation } from '@react-navigation/native';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { useContactSheet } from '../contacts/useContactSheet';
import { useLedgerSheet } from '../ledger/useLedgerSheet';
import type { HistoryList } from '../components/entryView';

/** The action that adds to one of a debt's lists. */
export function useAddEntry(debtId: string, list: HistoryList): ButtonAction {
  const { t } = useWording();
  const navigation = useNavigation();
  const openContact = useContactSheet();
  const openLedger = useLedgerSheet();
  const actions: Record<HistoryList, ButtonAction> = {
    contacts: {
      label: t('actions.addContact'),
      onPress: () => openContact({ debtId }),
    },
    evidence: {
      label: t('actions.addEvidence'),
      onPress: () => navigation.navigate('EvidenceForm', { debtId }),
    },
    decisions: {
      label: t('actions.runQuorum'),
      onPress: () => navigation.navigate('Quorum', { debtId }),
    },
    payments: {
      label: t('actions.recordPayment'),
      onPress: () => openLedger({ form: 'payments', debtId }),
    },
  };
  return actions[list];
}
