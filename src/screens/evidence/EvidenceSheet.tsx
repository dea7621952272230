import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { FormSheet } from '../components/form/FormSheet';
import { DetailFields } from './form/DetailFields';
import { PageFields } from './form/PageFields';
import { useEvidenceForm, type EvidenceOptions } from './form/useEvidenceForm';

interface Props extends Pick<EvidenceOptions, 'debtId' | 'suggested'> {
  onClose: (savedId?: string) => void;
}

/** Adds evidence above another form. A screen would open underneath that form's sheet. */
export function EvidenceSheet({ onClose, ...options }: Props): ReactNode {
  const { t } = useWording();
  const { column } = useTheme();
  const { form, pages } = useEvidenceForm(options, onClose);
  return (
    <FormSheet
      form={form}
      title={t('actions.addEvidence')}
      saveLabel={t('evidence.save')}
      onClose={onClose}
    >
      <PageFields pages={pages} room={column} />
      <DetailFields control={form.control} />
    </FormSheet>
  );
}
