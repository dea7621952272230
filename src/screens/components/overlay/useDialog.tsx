import { useWording } from '@/hooks/useWording';
import { Dialog, type Question } from './Dialog';
import { useOverlay } from './useOverlay';

interface Message {
  title: string;
  text: string;
}

interface Confirmation extends Message {
  yes: string;
  no?: string;
  destructive?: boolean;
}

interface Dialogs {
  /** Resolves with undefined when the dialog is dismissed. */
  ask<T>(question: Question<T>): Promise<T | undefined>;
  confirm(confirmation: Confirmation): Promise<boolean>;
  tell(message: Message): Promise<unknown>;
}

export function useDialog(): Dialogs {
  const { t } = useWording();
  const { present } = useOverlay();

  function ask<T>(question: Question<T>): Promise<T | undefined> {
    return present<T>(close => <Dialog {...question} onClose={close} />);
  }

  return {
    ask,
    async confirm({ yes, no = t('common.cancel'), destructive, ...message }) {
      const answer = await ask({
        ...message,
        answers: [
          { label: yes, value: true, kind: destructive ? 'danger' : 'primary' },
          { label: no, value: false },
        ],
      });
      return answer === true;
    },
    tell: message =>
      ask({
        ...message,
        answers: [{ label: t('common.ok'), value: true, kind: 'primary' }],
      }),
  };
}
