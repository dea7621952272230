import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { dayOf } from '@/domain/time/days';
import { useAppSelector, useToday } from '@/hooks/store';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { listSetAside } from '@/store/safety/setAside';
import { useOverlay } from '../components/overlay/useOverlay';
import { SetAsideSheet } from '../safety/recovery/SetAsideSheet';
import { sizeText } from '../safety/sizeText';
import { Panel, PanelRow } from './Panel';

function SetAsideRows(): ReactNode {
  const wording = useWording();
  const { present } = useOverlay();
  const { value: items = [], retry: readAgain } = useRead(listSetAside);
  return items.map(item => (
    <PanelRow
      key={item.folder}
      icon={PackageOpen}
      label={wording.t('setAside.title')}
      value={sizeText(wording, item.bytes)}
      onPress={() =>
        present(close => <SetAsideSheet item={item} onClose={close} />).then(
          readAgain,
        )
      }
    />
  ));
}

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
      <SetAsideRows />
      <PanelRow
        icon={Lock}
        label={t('actions.appLock')}
        value={t(lockOn ? 'common.on' : 'common.off')}
        onPress={() => navigate('AppLock')}
      />
    </Panel>
  );
}
