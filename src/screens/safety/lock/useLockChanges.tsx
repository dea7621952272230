import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import {
  changePin,
  switchLockOff,
  switchLockOn,
} from '@/store/safety/lock/settings';
import { selectDevice } from '@/store/selectors';
import { NewCodeSheet } from '../backup/NewCodeSheet';
import { useBackUp } from '../backup/useBackUp';
import { useDialog } from '../../components/overlay/useDialog';
import { useOverlay } from '../../components/overlay/useOverlay';
import { NewPinSheet } from './NewPinSheet';
import type { Proof } from './PinCheck';

type LockChanges = Record<
  'switchOn' | 'switchOff' | 'replacePin',
  (proof: Proof) => Promise<void>
>;

/** The steps of each change, once the user is known to be allowed to make it. */
export function useLockChanges(): LockChanges {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const dialog = useDialog();
  const toast = useToast();
  const { backUp } = useBackUp();
  const { codeVerifier, lastBackupAt } = useAppSelector(selectDevice);

  const choosePin = (): Promise<string | undefined> =>
    present<string>(close => <NewPinSheet onClose={close} />);

  const issueCode = (pin: string): Promise<string | undefined> =>
    present<string>(close => (
      <NewCodeSheet
        note={codeVerifier ? t('lock.newCode') : undefined}
        save={code => dispatch(switchLockOn(pin, code))}
        onClose={close}
      />
    ));

  const wantsBackup = (): Promise<boolean> =>
    dialog.confirm({
      title: t('lock.switchedOn'),
      text: t(
        lastBackupAt === null ? 'lock.offerFirstBackup' : 'lock.offerBackup',
      ),
      yes: t('backup.create'),
      no: t('common.notNow'),
    });

  return {
    async switchOn() {
      const pin = await choosePin();
      const code = pin && (await issueCode(pin));
      if (code && (await wantsBackup())) {
        await backUp(code);
      }
    },
    async switchOff() {
      await dispatch(switchLockOff());
      toast(t('lock.switchedOff'));
    },
    async replacePin(proof) {
      const pin = proof !== 'newPin' && (await choosePin());
      if (pin) {
        await dispatch(changePin(pin));
        toast(t('lock.pinChanged'));
      }
    },
  };
}
