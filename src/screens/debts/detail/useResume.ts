import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { DraftKey } from '@/domain/forms/drafts';
import type { ScreenProps } from '../../components/screenProps';
import { useContactSheet } from '../../contacts/useContactSheet';
import { usePaymentSheet } from '../../ledger/usePaymentSheet';

/** Opens the sheet that a draft belongs to, once. */
export function useResume(debtId: string, draft: DraftKey | undefined): void {
  const navigation = useNavigation<ScreenProps<'DebtDetail'>['navigation']>();
  const openContact = useContactSheet();
  const openPayment = usePaymentSheet();

  const open = useEffectEvent(({ form, entryId }: DraftKey) => {
    navigation.setParams({ resume: undefined });
    if (form === 'contact') {
      openContact({ debtId, contactId: entryId });
    } else {
      openPayment({ debtId, paymentId: entryId });
    }
  });

  useEffect(() => {
    if (draft) {
      open(draft);
    }
  }, [draft]);
}
