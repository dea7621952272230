import type { ReactNode } from 'react';
import type { Findings } from '@/domain/quorum/quorum';
import { describeStakes } from '@/domain/quorum/stakes';
import type { Debt } from '@/domain/records';
import { useSettings, useToday } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { Text } from '../components/Text';
import { OutcomeBanner } from './OutcomeBanner';
import { useFindings } from './useFindings';
import type { QuorumForm } from './useQuorumForm';

const fundsUnreadable = ({ checks }: Findings): boolean =>
  checks.some(
    check => 'waitsFor' in check && check.waitsFor === 'availableFunds',
  );

interface Props {
  form: QuorumForm;
  debt: Debt;
}

export function LiveOutcome({ form, debt }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { pauseDays } = useSettings();
  const stakes = describeStakes(debt, pauseDays, useToday(), wording);
  const findings = useFindings(form.control, debt);
  const verdict = findings?.verdict;
  useAnnouncement(
    verdict &&
      [t(`terms.outcome.${verdict.outcome}`), stakes]
        .filter(Boolean)
        .join('. '),
  );

  if (!findings) {
    return null;
  }
  if (!verdict) {
    const lacking = fundsUnreadable(findings) ? 'funds' : 'proposal';
    // Pause can be pressed without an outcome, so the stakes show here too.
    return (
      <>
        <Text size="caption" ink="neutral" center>
          {t(`quorum.noOutcome.${lacking}`)}
        </Text>
        {!!stakes && (
          <Text size="caption" ink="caution" center>
            {stakes}
          </Text>
        )}
      </>
    );
  }
  return <OutcomeBanner verdict={verdict} note={stakes} />;
}
