import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSameVerdict, type Findings } from '@/domain/quorum/quorum';
import { describeStakes } from '@/domain/quorum/stakes';
import type { Debt, Decision } from '@/domain/records';
import { useSettings, useToday } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Spread } from '../components/layout/Spread';
import type { ScreenProps } from '../components/screenProps';
import { Text } from '../components/Text';
import { useLedgerSheet } from '../ledger/useLedgerSheet';
import { OutcomeBanner } from './OutcomeBanner';
import { useFindings } from './useFindings';
import type { QuorumForm } from './useQuorumForm';

interface SavedProps {
  decision: Decision;
  onPaid: () => void;
}

function Saved({ decision, onPaid }: SavedProps): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation<ScreenProps<'Quorum'>['navigation']>();
  const openPayment = useLedgerSheet();

  async function recordPayment(): Promise<void> {
    const { debtId, proposedAmount: amount, id: decisionId } = decision;
    if (await openPayment({ form: 'payments', debtId, amount, decisionId })) {
      onPaid();
      navigation.popTo('DebtDetail', { debtId });
    }
  }

  return (
    <Spread style={styles.saved}>
      <Chip tone="good" label={t('quorum.saved')} />
      <Button
        kind="link"
        icon={HandCoins}
        label={t('actions.recordPayment')}
        onPress={recordPayment}
      />
    </Spread>
  );
}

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
  return (
    <>
      <OutcomeBanner verdict={verdict} note={stakes} />
      {form.saved && isSameVerdict(form.saved, verdict) && (
        <Saved decision={form.saved} onPaid={form.end} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its words, and may reach into the gaps.
  saved: { marginVertical: -SPACE.xs },
});
