import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { readCode } from '@/store/safety/lock/code';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useOwnerCheck } from '../lock/useOwnerCheck';
import { CodeDisplay } from './CodeDisplay';

/** Shows the recovery code again, behind the PIN if there is one. */
export function ViewCodeRow(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const isOwner = useOwnerCheck();
  const { present } = useOverlay();

  async function show(): Promise<void> {
    if (!(await isOwner())) {
      return;
    }
    const code = await dispatch(readCode());
    await present(close => (
      <Sheet
        title={t('backup.code.title')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {code ? (
          <CodeDisplay code={code} />
        ) : (
          <Text>{t('backup.code.none')}</Text>
        )}
      </Sheet>
    ));
  }

  return (
    <Row
      chevron
      icon={KeyRound}
      title={t('backup.code.view')}
      onPress={() => attempt(show)}
    />
  );
}
