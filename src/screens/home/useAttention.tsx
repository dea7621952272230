import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement, ReactNode } from 'react';
import { noAnswerText } from '@/domain/contacts/words';
import type { Debt, Draft, Wait } from '@/domain/records';
import { isBackupOverdue } from '@/domain/safety/backup/nudge';
import type { Deadline } from '@/domain/schedule/deadlines';
import { closingStep } from '@/domain/schedule/due';
import type { Day } from '@/domain/time/days';
import { compare } from '@/helper/order';
import { useAppSelector, useToday } from '@/hooks/store';
import { useBriefWording } from '@/hooks/useBriefWording';
import { selectPaymentJustMade } from '@/store/ledger/receipt';
import { selectAgenda, selectDebts, selectDevice } from '@/store/selectors';
import { ClosingStep } from '../agreements/ClosingStep';
import { Row } from '../components/Row';
import { ReceiptOffer } from '../ledger/ReceiptOffer';
import { BackupNudge } from './BackupNudge';
import { DeadlineRow } from './DeadlineRow';
import { draftIdUnder } from './draftRoutes';
import { UnfinishedEntry } from './UnfinishedEntry';

/** In the order in which Home lists them. */
export const ATTENTION_KINDS = [
  'drafts',
  'respondBy',
  'closing',
  'receipt',
  'unanswered',
  'backup',
] as const;

type Kind = (typeof ATTENTION_KINDS)[number];

function Unanswered({ debt, wait }: { debt: Debt; wait: Wait }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      tight
      chevron
      icon={MailWarning}
      tone="caution"
      title={debt.creditor}
      detail={noAnswerText(wait, useBriefWording())}
      onPress={() => navigate('DebtDetail', { debtId: debt.id })}
    />
  );
}

/** From the day that the user chose to check. The newest comes first. */
const unansweredRows = (debts: Debt[], today: Day): ReactElement[] =>
  debts
    .flatMap(debt => debt.waits.map(wait => ({ debt, wait })))
    .filter(({ wait }) => wait.checkOn <= today)
    .sort((a, b) => compare(b.wait.checkOn, a.wait.checkOn))
    .map(one => <Unanswered key={one.wait.id} {...one} />);

function draftRows(drafts: Draft[]): ReactElement[] {
  const covered = drafts.map(draftIdUnder);
  return drafts
    .filter(({ id }) => !covered.includes(id))
    .map(draft => (
      <UnfinishedEntry
        key={draft.id}
        kept={draft}
        under={drafts.find(({ id }) => id === draftIdUnder(draft))}
      />
    ));
}

const deadlineRow = (deadline: Deadline): ReactElement => (
  <DeadlineRow key={deadline.kind + deadline.debt.id} deadline={deadline} />
);

/** A row for each thing that waits for the user. */
export function useAttention(): Record<Kind, ReactElement[]> {
  const today = useToday();
  const debts = useAppSelector(selectDebts);
  const drafts = useAppSelector(state => state.records.drafts.records);
  const { respondBy } = useAppSelector(selectAgenda);
  const payment = useAppSelector(selectPaymentJustMade);
  const needsBackup = useAppSelector(
    state => debts.length > 0 && isBackupOverdue(selectDevice(state), today),
  );
  const paid = debts.find(debt => debt.id === payment?.debtId && !debt.settled);

  return {
    drafts: draftRows(drafts),
    respondBy: respondBy.map(deadlineRow),
    closing: debts
      .filter(debt => debt === paid || debt.agreedLeft === 0)
      .filter(closingStep)
      .map(debt => <ClosingStep named key={debt.id} debt={debt} />),
    receipt:
      paid && payment && !payment.evidenceId
        ? [<ReceiptOffer key="receipt" payment={payment} to={paid.creditor} />]
        : [],
    unanswered: unansweredRows(debts, today),
    backup: needsBackup ? [<BackupNudge key="backup" />] : [],
  };
}
