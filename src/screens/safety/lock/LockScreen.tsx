import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { switchBiometricsOn } from '@/store/safety/lock/settings';
import { tryBiometrics } from '@/store/safety/lock/unlock';
import { PlainScreen } from '../../components/layout/PlainScreen';
import { useDialog } from '../../components/overlay/useDialog';
import { PinCheck } from './PinCheck';
import { useBiometry } from './useBiometry';

const ICONS = { fingerprint: Fingerprint, face: ScanFace };

export default function LockScreen(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { biometry, prompt } = useBiometry();
  const allowed = useAppSelector(state => selectDevice(state).biometricsOn);
  const offered = allowed ? biometry : null;
  useAnnouncement(t('lock.locked'));

  const dialog = useDialog();
  const setUpAgain = useRef(false);

  const scan = (): Promise<void> =>
    attempt(async () => {
      if (offered && (await dispatch(tryBiometrics(prompt))) === 'lost') {
        setUpAgain.current = await dialog.confirm({
          title: t(`lock.${offered}.lost`),
          text: t('lock.shortcutLost.text'),
          yes: t('lock.shortcutLost.again'),
          no: t('common.notNow'),
        });
      }
    });

  function afterPin(): void {
    if (setUpAgain.current) {
      attempt(() => dispatch(switchBiometricsOn(prompt)));
    }
  }

  const scanAtOnce = useEffectEvent(scan);
  useEffect(() => {
    if (offered) {
      scanAtOnce();
    }
  }, [offered]);

  const shortcut = offered && {
    label: t(`lock.${offered}.label`),
    icon: ICONS[offered],
    onPress: scan,
  };
  return (
    <PlainScreen title={t('lock.enter')}>
      <PinCheck shortcut={shortcut} onPassed={afterPin} />
    </PlainScreen>
  );
}
