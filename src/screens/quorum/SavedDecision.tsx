import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSameVerdict } from '@/domain/quorum/quorum';
import type { Debt, Decision } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Spread } from '../components/layout/Spread';
import type { ScreenProps } from '../components/screenProps';
import { useLedgerSheet } from '../ledger/useLedgerSheet';
import { useFindings } from './useFindings';
import type { QuorumForm } from './useQuorumForm';

interface Props {
  form: QuorumForm;
  debt: Debt;
  decision: Decision;
}

/** Confirms the save and offers the payment, for as long as the screen still shows that decision. */
export function SavedDecision({ form, debt, decision }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation<ScreenProps<'Quorum'>['navigation']>();
  const openPayment = useLedgerSheet();
  const verdict = useFindings(form.control, debt)?.verdict;

  async function recordPayment(): Promise<void> {
    const { debtId, proposedAmount: amount, id: decisionId } = decision;
    if (await openPayment({ form: 'payments', debtId, amount, decisionId })) {
      form.end();
      navigation.popTo('DebtDetail', { debtId });
    }
  }

  return (
    verdict &&
    isSameVerdict(decision, verdict) && (
      <Spread style={styles.saved}>
        <Chip tone="good" label={t('quorum.saved')} />
        <Button
          kind="link"
          icon={HandCoins}
          label={t('actions.recordPayment')}
          onPress={recordPayment}
        />
      </Spread>
    )
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its words, and may reach into the gaps.
  saved: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
