import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { readCodes, type Codes } from '@/store/safety/lock/code';
import { selectDevice } from '@/store/selectors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useOwnerCheck } from '../lock/useOwnerCheck';
import { CodeDisplay } from './CodeDisplay';

/** Says which code opens the last backup. */
function LastBackupCode({ current, ofLastBackup }: Codes): ReactNode {
  const { t } = useWording();
  const { lastBackupAt, backupName: name } = useAppSelector(selectDevice);
  if (lastBackupAt === null) {
    return null;
  }
  if (name === null) {
    return <Notice tone="neutral" text={t('backup.code.earlier')} />;
  }
  if (!ofLastBackup) {
    return <Notice tone="caution" text={t('backup.code.lastGone', { name })} />;
  }
  if (ofLastBackup === current) {
    return <Notice tone="good" text={t('backup.code.opensLast', { name })} />;
  }
  return (
    <>
      <Text heading={2} size="body">
        {t('backup.code.lastTitle')}
      </Text>
      <CodeDisplay
        code={ofLastBackup}
        about={t('backup.code.lastWhy', { name })}
      />
    </>
  );
}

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
    const codes = await dispatch(readCodes());
    await present(close => (
      <Sheet
        title={t('backup.code.title')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {codes.current ? (
          <CodeDisplay code={codes.current} about={t('backup.code.why')} />
        ) : (
          <Text>{t('backup.code.none')}</Text>
        )}
        <LastBackupCode {...codes} />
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
