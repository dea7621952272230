import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import {
  isProposable,
  movementFields,
  type MovementValues,
} from '@/domain/ledger/form';
import {
  openQuestions,
  propose,
  type MovementDetails,
  type MovementSubject,
} from '@/domain/ledger/movement';
import { saving } from '@/domain/ledger/stating';
import { useWording } from '@/hooks/useWording';
import { onSchedule } from '@/domain/ledger/onSchedule';
import { repeats } from '@/domain/schedule/due';
import { AmountField } from '../components/form/AmountField';
import { ChoiceField } from '../components/form/ChoiceField';
import { useTyped } from '../components/form/useTyped';
import { AheadField } from './AheadField';
import { Result, type DebtWithHistory } from './Result';

interface Props extends DebtWithHistory {
  control: Control<MovementValues, unknown, MovementDetails>;
  subject: MovementSubject;
}

/** Asks only what the amount and date leave open, and then shows the balance that will result. */
export const MovementQuestions = memo(
  ({ control, subject, ...account }: Props): ReactNode => {
    const { t, format } = useWording();
    const details = useTyped(control, movementFields);
    if (!isProposable(details)) {
      return null;
    }
    const { debt, history } = account;
    const { questions, ...proposed } = propose(subject, details);
    const { item, ahead } = onSchedule(debt, history, proposed.item, details);
    const { inBalance, inDispute, stillDisputed: still } = questions;
    const yesOrNo = [
      { value: true, label: t('export.yes') },
      { value: false, label: t('export.no') },
    ];

    return (
      <>
        {inBalance && (
          <ChoiceField
            control={control}
            name="inBalance"
            options={yesOrNo}
            label={t('ledger.included.inBalance', {
              amount: format.money(inBalance.amount ?? 0),
              date: format.day(inBalance.day),
            })}
          />
        )}
        {inDispute && (
          <ChoiceField
            control={control}
            name="inDispute"
            options={yesOrNo}
            label={t('ledger.included.inDispute', {
              amount: format.money(inDispute.amount),
            })}
          />
        )}
        {still && (
          <AmountField
            control={control}
            name="stillDisputed"
            label={t('ledger.still.label')}
            hint={t(`ledger.still.${still.answered ? 'kept' : 'hint'}`, {
              disputed: format.money(still.disputed),
              left: format.money(still.disputed - still.givenUp),
            })}
          />
        )}
        {/* A single date that the payment covers anyway leaves nothing to ask. */}
        {ahead &&
          (repeats(debt) || ahead.chosen === 0 || !!details.countsUntil) && (
            <AheadField control={control} ahead={ahead} />
          )}
        {openQuestions(questions, details).length === 0 && (
          <Result {...account} changes={[saving(item)]} />
        )}
      </>
    );
  },
);
