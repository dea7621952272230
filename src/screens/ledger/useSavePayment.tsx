import type { PaymentDetails } from '@/domain/ledger/effect';
import type { Answer, PaymentQuestion } from '@/domain/ledger/questions';
import type { Debt } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { Refusal } from '@/store/refusal';
import { savePayment } from '@/store/ledger/payments';
import { useDialog } from '../components/overlay/useDialog';
import { useOverlay } from '../components/overlay/useOverlay';
import { DisputeSheet } from './DisputeSheet';

/** Saves a payment, after any questions that it raises. Resolves with the debt as it then is. */
export function useSavePayment(
  debtId: string,
  paymentId?: string,
): (details: PaymentDetails) => Promise<Debt> {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const { present } = useOverlay();

  function ask(
    question: PaymentQuestion,
  ): Promise<Answer['value'] | undefined> {
    const balance = format.money(question.balance);
    const cancel = { label: t('common.cancel'), value: undefined };
    switch (question.about) {
      case 'included':
        return dialog.ask({
          title: t('payment.included.title'),
          text: t('payment.included.text', {
            balance,
            date: format.day(question.typedOn),
          }),
          answers: [
            { label: t('payment.included.yes'), value: true },
            { label: t('payment.included.no'), value: false },
            cancel,
          ],
        });
      case 'excess':
        return dialog.ask({
          title: t('payment.excess.title'),
          text: t('payment.excess.text', {
            amount: format.money(question.amount),
            balance,
            zero: format.money(0),
          }),
          answers: [
            { label: t('payment.excess.yes'), value: true, kind: 'primary' },
            cancel,
          ],
        });
      case 'dispute':
        return present<number>(close => (
          <DisputeSheet question={question} onClose={close} />
        ));
    }
  }

  async function save(
    details: PaymentDetails,
    answers: Answer[],
  ): Promise<Debt> {
    const result = await dispatch(
      savePayment({ debtId, paymentId }, details, answers),
    );
    if ('changed' in result) {
      return result.debt;
    }
    const value = await ask(result);
    if (value === undefined) {
      throw new Refusal(() => t('fields.notSaved'));
    }
    return save(details, [...answers, { question: result, value }]);
  }

  return details => save(details, []);
}
