import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { THEMES, type ThemeChoice } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { useAppDispatch, useSettings } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/settings';
import { useFailureLog } from '../components/FailureLog';
import { useOverlay } from '../components/overlay/useOverlay';
import { usePicker } from '../components/overlay/usePicker';
import { languageName } from './languageName';
import { ResetSheet } from '../safety/recovery/ResetSheet';
import { Panel, PanelRow } from './Panel';

export function AppPanel(): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  const { review } = useServices();
  const { present } = useOverlay();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const pick = usePicker();
  const toast = useToast();
  const failureLog = useFailureLog();
  const settings = useSettings();

  const themeName = (theme: ThemeChoice): string =>
    t(theme === 'system' ? 'settings.likePhone' : `settings.${theme}`);

  async function pickTheme(): Promise<void> {
    const theme = await pick({
      title: t('settings.theme'),
      options: THEMES.map(value => ({ value, label: themeName(value) })),
      chosen: settings.theme,
    });
    if (theme) {
      await dispatch(changeSettings({ theme }));
    }
  }

  const rate = (): Promise<void> =>
    review.request().then(
      () => toast(t('settings.rateAsked'), 'info'),
      error => {
        logFailure('review.request')(error);
        toast(t('settings.rateFailed'), 'error');
      },
    );

  return (
    <Panel title={t('settings.app')}>
      <PanelRow
        icon={Languages}
        label={t('settings.language')}
        value={languageName(settings.language, t)}
        onPress={() => navigate('Language')}
      />
      <PanelRow
        icon={Moon}
        label={t('settings.theme')}
        value={themeName(settings.theme)}
        onPress={() => attempt(pickTheme)}
      />
      <PanelRow
        icon={FileText}
        label={t('privacy.title')}
        onPress={() => navigate('Privacy')}
      />
      <PanelRow {...failureLog} icon={ScrollText} />
      <PanelRow icon={Star} label={t('settings.rate')} onPress={rate} />
      <PanelRow
        danger
        icon={Trash}
        label={t('actions.reset')}
        onPress={() => present(close => <ResetSheet onClose={close} />)}
      />
    </Panel>
  );
}
