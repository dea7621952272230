import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { keepCode, readCode } from '@/store/safety/lock/code';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ErrorNotice } from '../../components/Notice';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Row } from '../../components/Row';
import type { ScreenProps } from '../../components/screenProps';
import { Text } from '../../components/Text';
import { useOwnerCheck } from '../lock/useOwnerCheck';
import { NewCodeSheet } from './NewCodeSheet';
import { useBackUp } from './useBackUp';
import { ViewCodeRow } from './ViewCodeRow';

function LastBackup(): ReactNode {
  const { t, format } = useWording();
  const { lastBackupAt, changedSince } = useAppSelector(selectDevice);
  if (lastBackupAt === null) {
    return <Row icon={Archive} title={t('backup.never')} />;
  }
  const current = changedSince === null;
  return (
    <Row
      icon={Archive}
      tone={current ? 'good' : 'brand'}
      title={t('backup.last', { date: format.day(dayOf(lastBackupAt)) })}
      detail={t(current ? 'backup.unchanged' : 'backup.changed')}
    />
  );
}

export default function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const isOwner = useOwnerCheck();
  const backUp = useBackUp();
  const { attempt, failure } = useInlineAttempt();

  const issueCode = (): Promise<string | undefined> =>
    present<string>(close => (
      <NewCodeSheet
        note={t('backup.code.earlier')}
        save={code => dispatch(keepCode(code))}
        onClose={close}
      />
    ));

  async function create(): Promise<void> {
    // A new code would also replace a PIN, so only the owner may be given one.
    const code =
      (await dispatch(readCode())) ??
      ((await isOwner()) && (await issueCode()));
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
        <ViewCodeRow />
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
