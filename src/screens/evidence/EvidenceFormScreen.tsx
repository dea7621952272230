import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { filesOf } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import { Screen } from '../components/layout/Screen';
import type { ScreenProps } from '../components/screenProps';
import { EvidenceForm } from './EvidenceForm';
import { useStoredEntry } from '../components/form/useStoredEntry';

export default function EvidenceFormScreen({
  route,
}: ScreenProps<'EvidenceForm'>): ReactNode {
  const { debtId, evidenceId } = route.params;
  const { t } = useWording();
  const { entry, placeholder } = useStoredEntry(
    { form: 'evidence', debtId, entryId: evidenceId },
    history => history.evidence,
  );
  const { history } = useHistory(evidenceId && debtId);
  const files = filesOf(history?.attachments.records ?? [], evidenceId);
  return placeholder ? (
    <Screen title={t('evidence.link.label')}>{placeholder}</Screen>
  ) : (
    <EvidenceForm debtId={debtId} evidence={entry} files={files} />
  );
}
