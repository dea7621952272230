import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import type { BuiltInRule } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';

export function RuleWarnings({ hits }: { hits: BuiltInRule[] }): ReactNode {
  const { t } = useWording();
  return (
    hits.length > 0 && (
      <Section title={t('quorum.warnings')}>
        {hits.map(kind => (
          <Notice
            key={kind}
            tone="caution"
            icon={ShieldAlert}
            title={t(`terms.rule.${kind}`)}
            text={t(`quorum.hit.${kind}`)}
          />
        ))}
      </Section>
    )
  );
}
