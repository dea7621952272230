import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { keepCode, readCodes } from '@/store/safety/lock/code';
import { selectDevice } from '@/store/selectors';
import { useOverlay } from '../../components/overlay/useOverlay';
import { useOwnerCheck } from '../lock/useOwnerCheck';
import { NewCodeSheet } from './NewCodeSheet';

/** Gives the recovery code for encrypting a file, and issues one if the phone has none. */
export function useCode(): () => Promise<string | undefined> {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const isOwner = useOwnerCheck();
  const { lastBackupAt } = useAppSelector(selectDevice);

  const issue = (): Promise<string | undefined> =>
    present<string>(close => (
      <NewCodeSheet
        note={lastBackupAt === null ? undefined : t('backup.code.earlier')}
        save={code => dispatch(keepCode(code))}
        onClose={close}
      />
    ));
  const read = async (): Promise<string | null> =>
    (await dispatch(readCodes())).current;

  // A new code would also replace a PIN, so only the owner is given one. "Forgot PIN?" may bring the old one back.
  return async () =>
    (await read()) ?? ((await isOwner()) && ((await read()) ?? issue()));
}
