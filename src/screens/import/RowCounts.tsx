import type { ReactNode } from 'react';
import {
  lacksName,
  startsTicked,
  type ImportRow,
} from '@/domain/import/entries';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';

interface Props {
  rows: readonly ImportRow[];
  remark?: string;
  action: ButtonAction;
}

/** Heads the rows, and counts those that need a look. */
export function RowCounts({ rows, remark, action }: Props): ReactNode {
  const { t, format } = useWording();
  const counted = (matches: (row: ImportRow) => unknown) => {
    const count = rows.filter(matches).length;
    return { count, total: format.count(count) };
  };
  const nameless = counted(lacksName);
  const doubtful = counted(
    row =>
      row.debt.creditor && !startsTicked(row) && row.doubt?.kind !== 'earlier',
  );

  return (
    <Section title={t('import.preview.title')} action={action}>
      {nameless.count > 0 && (
        <Notice
          tone="danger"
          title={t('import.preview.nameless', nameless)}
          text={t('import.preview.namelessHint')}
        />
      )}
      {doubtful.count > 0 && (
        <Notice tone="caution" text={t('import.preview.doubtful', doubtful)} />
      )}
      {!!remark && <Notice text={remark} />}
    </Section>
  );
}
