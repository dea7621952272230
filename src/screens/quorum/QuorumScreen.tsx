import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Debt } from '@/domain/records';
import { inOneLine } from '@/helper/text';
import { useAppSelector, useAppStore, useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDraft, selectUnsettledDebts } from '@/store/selectors';
import { SPACE } from '@/theme';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { DraftNotice } from '../components/form/FormParts';
import { Screen } from '../components/layout/Screen';
import { Spread } from '../components/layout/Spread';
import { ErrorNotice, UnreadableNotice } from '../components/Notice';
import { usePicker } from '../components/overlay/usePicker';
import type { ScreenProps } from '../components/screenProps';
import { Text } from '../components/Text';
import { debtOptions } from '../components/debt/debtOptions';
import { PausedNotice } from '../components/debt/PausedNotice';
import { useAddDebt } from '../components/debt/useAddDebt';
import { CustomRules } from './CustomRules';
import { LiveChecks } from './LiveChecks';
import { LiveOutcome } from './LiveOutcome';
import { PauseButton, PauseHint } from './Pause';
import { ProposalCard } from './ProposalCard';
import { SavedDecision } from './SavedDecision';
import { useQuorumForm } from './useQuorumForm';
import { useSqueezed } from './useSqueezed';

function NoDebtToPay(): ReactNode {
  const { t } = useWording();
  const unreadable = useAppSelector(state => state.records.debts.unreadable);
  return (
    <Screen title={t('quorum.title')}>
      <EmptyState title={t('quorum.empty.title')} text={t('quorum.empty.text')}>
        <Button {...useAddDebt()} />
      </EmptyState>
      <UnreadableNotice what="debts" count={unreadable} />
    </Screen>
  );
}

/** The creditor, with what tells this debt from another to the same one. */
function nameAmong(others: readonly Debt[], debt: Debt): string {
  const shared = others.some(({ creditor }) => creditor === debt.creditor);
  return inOneLine([
    debt.creditor,
    shared && (debt.reference || debt.collector),
  ]);
}

export default function QuorumScreen({
  route,
}: ScreenProps<'Quorum'>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const pick = usePicker();
  const debts = useAppSelector(selectUnsettledDebts);
  const store = useAppStore();
  const [chosenId, setChosenId] = useState(route.params?.debtId);
  // Figures that were typed before any debt was picked come back without one.
  const [undecided] = useState(() =>
    selectDraft(store.getState(), { form: 'decisions' }),
  );
  const onlyId = debts.length === 1 && !undecided ? debts[0].id : undefined;
  const debt = useDebt(chosenId ?? onlyId);
  const form = useQuorumForm(chosenId ?? onlyId);
  const squeezed = useSqueezed();

  async function pickDebt(): Promise<void> {
    const picked = await pick({
      title: t('quorum.chooseDebt'),
      options: debtOptions(debts, wording),
      chosen: debt?.id,
    });
    if (picked && picked !== debt?.id) {
      // An agreement with one creditor says nothing about another.
      if (debt) {
        form.setValue('agreedInWriting', false);
      }
      setChosenId(picked);
    }
  }

  // Nothing can be checked without a debt, so the question comes at once.
  const askFirst = useEffectEvent(() => {
    if (!debt && debts.length > 1 && !undecided) {
      pickDebt();
    }
  });
  useEffect(() => askFirst(), []);

  if (!debt && debts.length === 0) {
    return <NoDebtToPay />;
  }
  const others = debts.filter(({ id }) => id !== debt?.id);
  const change = {
    label: t('quorum.change'),
    name: t('quorum.changeDebt'),
    onPress: pickDebt,
  };
  return (
    <Screen
      title={t('quorum.title')}
      subtitle={debt && nameAmong(others, debt)}
      action={debt && others.length > 0 ? change : undefined}
      footer={
        debt ? (
          <>
            {!squeezed && <LiveOutcome form={form} debt={debt} />}
            {form.saved && (
              <SavedDecision form={form} debt={debt} decision={form.saved} />
            )}
            <ErrorNotice text={form.failure} />
            <Spread style={styles.actions}>
              {!debt.settled && <PauseButton debt={debt} />}
              <Button paired label={t('quorum.save')} onPress={form.submit} />
            </Spread>
          </>
        ) : (
          <Button label={t('quorum.chooseDebt')} onPress={pickDebt} />
        )
      }
    >
      <DraftNotice form={form} />
      <ProposalCard control={form.control} debt={debt} />
      {debt ? (
        <>
          {squeezed && <LiveOutcome form={form} debt={debt} />}
          <LiveChecks form={form} debt={debt} />
          <PausedNotice debt={debt} />
          <CustomRules />
          <PauseHint debt={debt} />
        </>
      ) : (
        <Text ink="neutral" center>
          {t('quorum.noOutcome.debt')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', rowGap: SPACE.sm },
});
