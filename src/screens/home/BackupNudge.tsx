import Archive from 'lucide-react-native/icons/archive';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isBackupOverdue } from '@/domain/safety/backup/nudge';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectDevice, selectToday } from '@/store/selectors';
import { dismissBackupNudge } from '@/store/safety/device';
import { Notice } from '../components/Notice';

export function BackupNudge(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const overdue = useAppSelector(state =>
    isBackupOverdue(selectDevice(state), selectToday(state)),
  );
  return (
    overdue && (
      <Notice
        tone="neutral"
        icon={Archive}
        text={t('home.backup.text')}
        actions={[
          {
            label: t('home.backup.open'),
            onPress: () => navigation.navigate('Backup'),
          },
          {
            label: t('common.notNow'),
            onPress: () => attempt(() => dispatch(dismissBackupNudge())),
          },
        ]}
      />
    )
  );
}
