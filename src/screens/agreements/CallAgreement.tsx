import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { debtIfAgreed, openOffer } from '@/domain/agreements/agreement';
import type { Debt } from '@/domain/records';
import { useHistory } from '@/hooks/useHistory';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { usePreviewRecorder } from '../ledger/usePreviewRecorder';
import { AgreementLine } from './AgreementLine';
import { useAddAgreement } from './useAddAgreement';
import { usePlanText } from './usePlanText';

/** For On a call: what is agreed or offered, and whether it fits the plan. */
export function CallAgreement({ debt }: { debt: Debt }): ReactNode {
  const { history } = useHistory(debt.id);
  const recorder = usePreviewRecorder();
  const planWith = usePlanText();
  const add = <Button kind="link" {...useAddAgreement(debt)} />;
  if (debt.settled) {
    return null;
  }
  const offer = history && openOffer(history);
  const plan = planWith(
    offer
      ? debtIfAgreed({ debt, history, stored: offer }, offer, recorder)
      : debt,
  );
  return debt.agreed || offer || plan ? (
    <Card>
      <AgreementLine debt={debt} />
      {plan && (
        <Notice
          icon={Calculator}
          tone={plan.lacks ? 'caution' : 'brand'}
          text={plan.text}
        />
      )}
      {add}
    </Card>
  ) : (
    add
  );
}
