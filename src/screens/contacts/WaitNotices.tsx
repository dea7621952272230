import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { noAnswerText } from '@/domain/contacts/words';
import type { Debt, Wait } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useBriefWording } from '@/hooks/useBriefWording';
import { dismissWait } from '@/store/contacts/contacts';
import { Notice } from '../components/Notice';
import { useContactSheet } from './useContactSheet';

/** Each sent contact whose day to check has come, with the two ways to end the wait. */
export function WaitNotices({ debt }: { debt: Debt }): ReactNode {
  const wording = useBriefWording();
  const { t } = wording;
  const today = useToday();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const openSheet = useContactSheet();
  const logAnswer = ({ id, channel }: Wait): unknown =>
    openSheet({ debtId: debt.id, start: { channel, answerTo: [id] } });

  return debt.waits
    .filter(({ checkOn }) => checkOn <= today)
    .map(wait => (
      <Notice
        key={wait.id}
        tone="caution"
        icon={MailWarning}
        text={noAnswerText(wait, wording)}
        actions={[
          { label: t('wait.logAnswer'), onPress: () => logAnswer(wait) },
          {
            label: t('wait.dismiss'),
            onPress: () =>
              attempt(() => dispatch(dismissWait(debt.id, wait.id))),
          },
        ]}
      />
    ));
}
