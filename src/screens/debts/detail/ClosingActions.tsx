import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { closingStep } from '@/domain/schedule/due';
import { useAddAgreement } from '../../agreements/useAddAgreement';
import { Button } from '../../components/Button';
import { useSettle } from '../../components/debt/useSettle';
import { Notice } from '../../components/Notice';

export function ClosingActions({ debt }: { debt: Debt }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const settle = useSettle(debt.id);
  const addAgreement = useAddAgreement(debt);

  return (
    <>
      {!debt.settled && <Button kind="secondary" {...addAgreement} />}
      <Button
        kind="secondary"
        icon={Share}
        label={t('actions.exportSummary')}
        onPress={() => navigation.navigate('Export', { debtId: debt.id })}
      />
      {debt.settled ? (
        <Notice
          tone="good"
          text={t('detail.settledMeaning')}
          actions={[
            { label: t('detail.reopen'), onPress: () => settle(false) },
          ]}
        />
      ) : (
        // It is offered further up once the payments have run out.
        closingStep(debt) !== 'settle' && (
          <Button
            kind="secondary"
            icon={CircleCheck}
            label={t('actions.markSettled')}
            onPress={() => settle(true)}
          />
        )
      )}
    </>
  );
}
