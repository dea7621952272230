import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { RowCard } from '../components/Card';
import { UnreadableNotice } from '../components/Notice';
import { Row } from '../components/Row';
import { Section } from '../components/Section';

/** The user's own rules. They are reminders, and never change the outcome. */
export function CustomRules(): ReactNode {
  const { t } = useWording();
  const { records, unreadable } = useAppSelector(state => state.records.rules);
  const shown = records.filter(rule => rule.kind === 'custom' && rule.enabled);
  return (
    <>
      {shown.length > 0 && (
        <Section title={t('quorum.reminders')}>
          <RowCard>
            {shown.map(({ id, text }) => (
              <Row key={id} icon={StickyNote} title={text} />
            ))}
          </RowCard>
        </Section>
      )}
      <UnreadableNotice what="rules" count={unreadable} />
    </>
  );
}
