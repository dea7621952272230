import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { noAnswerText } from '@/domain/contacts/words';
import type { Wait } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useBriefWording } from '@/hooks/useBriefWording';
import { dismissWait } from '@/store/contacts/contacts';
import { ActionRow } from '../components/ActionRow';
import { useContactSheet } from './useContactSheet';

interface Props {
  debtId: string;
  wait: Wait;
}

/** A sent contact whose day to check has come, with the two ways to end the wait. */
export function WaitRow({ debtId, wait }: Props): ReactNode {
  const wording = useBriefWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const openSheet = useContactSheet();
  const { id, channel } = wait;
  return (
    <ActionRow
      tone="caution"
      icon={MailWarning}
      title={noAnswerText(wait, wording)}
      action={{
        label: t('wait.logAnswer'),
        onPress: () =>
          openSheet({ debtId, start: { channel, answerTo: [id] } }),
      }}
      otherwise={{
        label: t('wait.dismiss'),
        onPress: () => attempt(() => dispatch(dismissWait(debtId, id))),
      }}
    />
  );
}
