import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import {
  debtIfAgreed,
  type AgreementSubject,
} from '@/domain/agreements/agreement';
import {
  agreementFields,
  contradictionIn,
  isWorkable,
} from '@/domain/agreements/form';
import { lastDue, overdueOn, termsInForce } from '@/domain/schedule/due';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { useTyped } from '../components/form/useTyped';
import { Notice } from '../components/Notice';
import { usePreviewRecorder } from '../ledger/usePreviewRecorder';
import type { AgreementControl } from './TermFields';
import { usePlanText } from './usePlanText';

interface Props {
  control: AgreementControl;
  subject: AgreementSubject;
}

/** Where the terms lead, as they are typed. An amount is enough to see whether it fits the plan. */
export function Outlook({ control, subject }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const recorder = usePreviewRecorder();
  const planWith = usePlanText();
  const typed = useTyped(control, agreementFields);
  const details = { ...typed, firstDate: typed.firstDate ?? today };
  if (!isWorkable(details) || contradictionIn(details, wording)) {
    return null;
  }
  const debt = debtIfAgreed(subject, details, recorder);
  const terms = termsInForce(debt);
  if (!terms || terms.id !== (subject.stored ?? terms).id) {
    return null;
  }

  const last = typed.firstDate && lastDue(debt);
  const overdue = typed.firstDate && overdueOn(debt, today);
  const plan = planWith(debt);
  const ending =
    last &&
    t(`agreement.${last.amount === details.amount ? 'last' : 'lastDiffers'}`, {
      date: format.shortDay(last.day, today),
      amount: format.money(last.amount ?? 0),
    });
  const text = [
    overdue &&
      t('agreement.wouldBeOverdue', {
        amount: format.money(overdue.amount ?? 0),
        date: format.shortDay(overdue.day, today),
      }),
    plan?.text,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    !!(text || ending) && (
      <Notice
        icon={CalendarCheck}
        tone={plan?.lacks || overdue ? 'caution' : 'brand'}
        title={(text && ending) || undefined}
        text={text || String(ending)}
      />
    )
  );
}
