import type { Agreement } from '@/domain/records';
import type { EntryView } from '../components/entryView';
import { AgreementRow } from './AgreementRow';
import { useAgreementSheet } from './useAgreementSheet';

export const agreementView: EntryView<Agreement> = {
  list: 'payments',
  Row: AgreementRow,
  useEditor() {
    const open = useAgreementSheet();
    return (debtId, entryId) => open({ debtId, entryId });
  },
};
