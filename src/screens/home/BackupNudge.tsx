import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { dismissBackupNudge } from '@/store/safety/device';
import { ActionRow } from '../components/ActionRow';

export function BackupNudge(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (
    <ActionRow
      icon={Archive}
      tone="neutral"
      title={t('home.backup.text')}
      action={{
        label: t('home.backup.open'),
        onPress: () => navigation.navigate('Backup'),
      }}
      otherwise={{
        label: t('common.notNow'),
        onPress: () => attempt(() => dispatch(dismissBackupNudge())),
      }}
    />
  );
}
