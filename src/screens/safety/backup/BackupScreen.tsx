import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { ScreenProps } from '../../components/screenProps';
import { Text } from '../../components/Text';
import { useBackUp } from './useBackUp';
import { useCode } from './useCode';
import { ViewCodeRow } from './ViewCodeRow';

function LastBackup(): ReactNode {
  const { t, format } = useWording();
  const { lastBackupAt, backupName, changedSince } =
    useAppSelector(selectDevice);
  if (lastBackupAt === null) {
    return <Row icon={Archive} title={t('backup.never')} />;
  }
  const moment = format.moment(lastBackupAt);
  if (backupName === null) {
    return (
      <Row
        icon={Archive}
        tone="caution"
        title={t('backup.shared', { moment })}
        detail={t('backup.sharedOnly')}
      />
    );
  }
  const current = changedSince === null;
  return (
    <Row
      icon={Archive}
      tone={current ? 'good' : 'brand'}
      title={t('backup.last', { moment })}
      detail={backupName}
    >
      <Text size="caption" ink={current ? 'good' : 'caution'}>
        {t(current ? 'backup.unchanged' : 'backup.changed')}
      </Text>
    </Row>
  );
}

export default function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactNode {
  const { t } = useWording();
  const getCode = useCode();
  const { backUp, sendCopy } = useBackUp();
  const { attempt, failure } = useInlineAttempt();
  const hasCode = useAppSelector(state => !!selectDevice(state).codeVerifier);

  async function create(): Promise<void> {
    const code = await getCode();
    if (code) {
      await backUp(code);
    }
  }

  return (
    <Screen
      title={t('actions.backup')}
      footer={
        <>
          <ErrorNotice text={failure} />
          <Button label={t('backup.create')} onPress={() => attempt(create)} />
        </>
      }
    >
      <Card>
        <LastBackup />
        <Text>{t('backup.what')}</Text>
        <Text ink="neutral">{t('backup.where')}</Text>
      </Card>
      <RowCard>
        {sendCopy && (
          <Row
            chevron
            icon={Share}
            title={t('backup.send')}
            onPress={sendCopy}
          />
        )}
        {hasCode && <ViewCodeRow />}
        <Row
          chevron
          icon={ArchiveRestore}
          title={t('actions.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowCard>
    </Screen>
  );
}
