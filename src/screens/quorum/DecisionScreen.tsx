import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import type { Decision } from '@/domain/records';
import { isSettledBy } from '@/domain/records/debtState';
import { dayOf } from '@/domain/time/days';
import { valueText } from '@/domain/wording';
import { useDebt, useSettings } from '@/hooks/store';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { Button } from '../components/Button';
import { Card, RowCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { Spread } from '../components/layout/Spread';
import { Loading } from '../components/Loading';
import { Notice } from '../components/Notice';
import type { ScreenProps } from '../components/screenProps';
import { Text } from '../components/Text';
import { LedgerRow } from '../ledger/LedgerRow';
import { useLedgerSheet } from '../ledger/useLedgerSheet';
import { CheckList } from './CheckList';
import { DatedAhead } from './DatedAhead';
import { OutcomeBanner } from './OutcomeBanner';
import { RuleWarnings } from './RuleWarnings';

interface Props {
  decision: Decision;
}

function Snapshot({ decision }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const settings = useSettings();
  const debt = useDebt(decision.debtId);
  const { availableFunds: funds, currency } = decision;
  const inputs = [
    [t('quorum.decision.savedAt'), format.moment(decision.createdAt)],
    [
      t('quorum.proposedAmount'),
      format.money(decision.proposedAmount, decision),
    ],
    [t('quorum.availableFunds'), valueText(funds, wording, decision)],
    [t('quorum.source'), t(`terms.source.${decision.source}`)],
  ];
  return (
    <>
      <DatedAhead decision={decision} />
      <Card>
        <OutcomeBanner verdict={decision} />
        {inputs.map(([label, value]) => (
          <Spread key={label}>
            <Text ink="neutral">{label}</Text>
            <Text bold>{value}</Text>
          </Spread>
        ))}
      </Card>
      {currency !== settings.currency && (
        <Notice text={t('quorum.decision.otherCurrency', { currency })} />
      )}
      <CheckList
        checks={decision.checks}
        unit={decision}
        wording={wording}
        settled={debt && isSettledBy(debt, dayOf(decision.createdAt))}
      />
      <RuleWarnings hits={decision.ruleHits} />
      <Text size="caption" ink="neutral" center>
        {t('quorum.decision.snapshot')}
      </Text>
    </>
  );
}

function RecordPayment({ decision }: Props): ReactNode {
  const { t } = useWording();
  const { currency, exponent } = useSettings();
  const openPayment = useLedgerSheet();
  const { debtId, id: decisionId } = decision;
  const sameUnit =
    decision.currency === currency && decision.exponent === exponent;
  const amount = sameUnit ? decision.proposedAmount : undefined;
  return (
    <Button
      icon={HandCoins}
      label={t('actions.recordPayment')}
      onPress={() =>
        openPayment({ form: 'payments', debtId, amount, decisionId })
      }
    />
  );
}

export default function DecisionScreen({
  route,
}: ScreenProps<'Decision'>): ReactNode {
  const { debtId, decisionId } = route.params;
  const { t } = useWording();
  const debt = useDebt(debtId);
  const { history, failed, retry } = useHistory(debtId);
  const decision = history?.decisions.records.find(
    ({ id }) => id === decisionId,
  );
  const openPayment = useLedgerSheet();
  const paid =
    debt &&
    history?.payments.records
      .filter(payment => payment.decisionId === decisionId)
      .map(entry => (
        <RowCard key={entry.id}>
          <LedgerRow
            item={{ table: 'payments', entry }}
            debt={debt}
            history={history}
            onPress={() =>
              openPayment({ form: 'payments', debtId, entryId: entry.id })
            }
          />
        </RowCard>
      ));
  return (
    <Screen
      onlyText
      title={t('quorum.decision.title')}
      subtitle={debt?.creditor}
      footer={
        decision && !paid?.length && <RecordPayment decision={decision} />
      }
    >
      {!history && <Loading failed={failed} retry={retry} />}
      {history && !decision && (
        <EmptyState
          title={t('quorum.decision.goneTitle')}
          text={t('quorum.decision.goneText')}
        />
      )}
      {paid}
      {decision && <Snapshot decision={decision} />}
    </Screen>
  );
}
