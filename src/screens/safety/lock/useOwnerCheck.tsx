import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { Sheet } from '../../components/overlay/Sheet';
import { useOverlay } from '../../components/overlay/useOverlay';
import { PinCheck } from './PinCheck';

/** Asks for the PIN if there is one, and resolves with whether to go ahead. */
export function useOwnerCheck(): () => Promise<boolean> {
  const { t } = useWording();
  const { present } = useOverlay();
  const lockOn = useAppSelector(state => selectDevice(state).lockOn);

  const askForPin = (): Promise<boolean | undefined> =>
    present<boolean>(close => (
      <Sheet title={t('lock.enter')} onClose={() => close()}>
        <PinCheck onPassed={() => close(true)} />
      </Sheet>
    ));
  return async () => !lockOn || (await askForPin()) === true;
}
