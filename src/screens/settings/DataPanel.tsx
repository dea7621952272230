import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { Panel, PanelRow } from './Panel';

export function DataPanel(): ReactNode {
  const { t, format } = useWording();
  const { navigate } = useNavigation();
  const today = useToday();
  const { lastBackupAt, lockOn } = useAppSelector(selectDevice);
  const backup =
    lastBackupAt === null
      ? t('settings.noBackup')
      : t('settings.lastBackup', {
          date: format.shortDay(dayOf(lastBackupAt), today),
        });

  return (
    <Panel title={t('settings.data')}>
      <PanelRow
        icon={Share}
        label={t('actions.exportSummary')}
        onPress={() => navigate('Export')}
      />
      <PanelRow
        icon={FileUp}
        label={t('actions.importDebts')}
        onPress={() => navigate('Import')}
      />
      <PanelRow
        icon={Archive}
        label={t('actions.backup')}
        value={backup}
        onPress={() => navigate('Backup')}
      />
      <PanelRow
        icon={ArchiveRestore}
        label={t('actions.restore')}
        onPress={() => navigate('Restore')}
      />
      <PanelRow
        icon={Lock}
        label={t('actions.appLock')}
        value={t(lockOn ? 'common.on' : 'common.off')}
        onPress={() => navigate('AppLock')}
      />
    </Panel>
  );
}
