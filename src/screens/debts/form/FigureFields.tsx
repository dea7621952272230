import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { editing } from '@/domain/debts/edit';
import { debtFormSchema, statesBalance } from '@/domain/debts/form';
import { settledText } from '@/domain/ledger/words';
import type { Debt } from '@/domain/records';
import { isDay } from '@/domain/time/days';
import { useHistory } from '@/hooks/useHistory';
import { useWording } from '@/hooks/useWording';
import { DateField } from '../../components/form/DateField';
import { useTyped } from '../../components/form/useTyped';
import { Notice } from '../../components/Notice';
import { Toggle } from '../../components/Toggle';
import { Result } from '../../ledger/Result';
import { usePreviewRecorder } from '../../ledger/usePreviewRecorder';
import { ReviewedField, type DebtControl } from './ReviewedField';

interface Props {
  control: DebtControl;
  debt?: Debt;
}

/** Once the balance is changed or stated again: its day, and the balance that the later entries then leave. */
function NewBalance({ control, debt }: Required<Props>): ReactNode {
  const { t } = useWording();
  const { history } = useHistory(debt.id);
  const recorder = usePreviewRecorder();
  const { field } = useController({ control, name: 'restatedBalance' });
  const answers = useTyped(control, debtFormSchema);
  const { confirmedBalance, reviewFlags, asOf } = answers;
  const isChanged = confirmedBalance !== debt.confirmedBalance;
  const isStated = statesBalance(debt, answers);
  const typed = { confirmedBalance, reviewFlags, asOf };
  return (
    <>
      {!isChanged && confirmedBalance !== null && (
        <Toggle
          kind="checkbox"
          label={t('debtForm.sameBalance')}
          value={isStated}
          onChange={on => field.onChange(on ? confirmedBalance : null)}
        />
      )}
      {isStated && (
        <DateField
          past
          control={control}
          name="asOf"
          label={t('ledger.asOf')}
        />
      )}
      {isStated &&
        history &&
        !Number.isNaN(confirmedBalance) &&
        isDay(asOf) && (
          <Result
            debt={debt}
            history={history}
            changes={editing(debt, history, typed, recorder)}
          />
        )}
    </>
  );
}

/** A dispute above the balance is allowed, but is more often a slip, so it is pointed out. */
function DisputedField({ control, debt }: Props): ReactNode {
  const { t, format } = useWording();
  const [balance, portion] = useWatch({
    control,
    name: ['confirmedBalance', 'disputedAmount'],
  }).map(text => {
    const parsed = format.amounts.parse(text);
    return parsed.ok ? parsed.amount : null;
  });
  const charges = debt?.disputedCharges ?? 0;
  return (
    <>
      <ReviewedField
        control={control}
        name="disputedAmount"
        hint={
          charges > 0
            ? t('ledger.plusCharges', { amount: format.money(charges) })
            : undefined
        }
      />
      {!!portion && portion + charges > (balance ?? Infinity) && (
        <Notice tone="caution" text={t('debtForm.disputeAbove')} />
      )}
    </>
  );
}

/** The balance and the disputed portion. A settled debt has neither until it is reopened. */
export function FigureFields({ control, debt }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  if (debt?.settled) {
    return <Notice tone="good" text={settledText(debt, wording)} />;
  }
  return (
    <>
      <ReviewedField
        control={control}
        name="confirmedBalance"
        hint={t('debtForm.balanceHint')}
      />
      {debt && <NewBalance control={control} debt={debt} />}
      <DisputedField control={control} debt={debt} />
    </>
  );
}
