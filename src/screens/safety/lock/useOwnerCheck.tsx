import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectDevice } from '@/store/selectors';
import { Sheet } from '../../components/overlay/Sheet';
import { useOverlay } from '../../components/overlay/useOverlay';
import { PinCheck, type Proof } from './PinCheck';

/** Asks for the PIN if there is one. Resolves with nothing if the user gives up. */
export function useOwnerCheck(): () => Promise<Proof | undefined> {
  const { t } = useWording();
  const { present } = useOverlay();
  const lockOn = useAppSelector(state => selectDevice(state).lockOn);

  const askForPin = (): Promise<Proof | undefined> =>
    present<Proof>(close => (
      <Sheet title={t('lock.enter')} onClose={() => close()}>
        <PinCheck onPassed={close} />
      </Sheet>
    ));
  return async () => (lockOn ? askForPin() : 'proved');
}
