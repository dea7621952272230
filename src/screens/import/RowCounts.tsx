import type { ReactNode } from 'react';
import type { ImportRow } from '@/domain/import/entries';
import { useWording } from '@/hooks/useWording';
import type { ButtonAction } from '../components/Button';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';

interface Props {
  entries: readonly ImportRow[];
  remarks: readonly string[];
  action: ButtonAction;
}

/** Heads the rows, and counts those that need a look. */
export function RowCounts({ entries, remarks, action }: Props): ReactNode {
  const { t, format } = useWording();
  const counted = (matches: (entry: ImportRow) => boolean) => {
    const count = entries.filter(matches).length;
    return { count, total: format.count(count) };
  };
  const unreadable = counted(({ type }) => type === 'unreadable');
  const doubtful = counted(entry => entry.type === 'debt' && !!entry.doubt);
  const skipped = counted(({ type }) => type === 'skipped');

  return (
    <Section title={t('import.preview.title')} action={action}>
      {unreadable.count > 0 && (
        <Notice
          tone="danger"
          title={t('import.preview.unreadable', unreadable)}
          text={t('import.preview.unreadableHint')}
        />
      )}
      {doubtful.count > 0 && (
        <Notice tone="caution" text={t('import.preview.doubtful', doubtful)} />
      )}
      {remarks.map(remark => (
        <Notice key={remark} text={remark} />
      ))}
      {skipped.count > 0 && (
        <Notice text={t('import.preview.skipped', skipped)} />
      )}
    </Section>
  );
}
