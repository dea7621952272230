import { useEffect, useState } from 'react';
import { logFailure } from '@/helper/log';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { discard } from '@/store/safety/backup/check';
import { createBackup } from '@/store/safety/backup/create';
import { ZIP_TYPE } from '@/store/safety/saveZip';
import { useDialog } from '../../components/overlay/useDialog';
import { gapsText } from './gapsText';
import { useProgress } from '../../components/overlay/useProgress';

interface BackingUp {
  /** Makes and saves a backup under a code, and says how that went. Rejects with a Refusal. */
  backUp: (code: string) => Promise<void>;
  /** Opens the share sheet for the backup just saved, if there is one. */
  sendCopy?: () => void;
}

/** The app's own copy of a saved backup. */
interface Copy {
  path: string;
  /** Another app may be reading it, so it stays until the next start. */
  shared: boolean;
}

export function useBackUp(): BackingUp {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const withProgress = useProgress();
  const dialog = useDialog();
  const toast = useToast();
  const [copy, setCopy] = useState<Copy>();
  useEffect(
    () => () => {
      if (copy && !copy.shared) {
        dispatch(discard(copy.path));
      }
    },
    [dispatch, copy],
  );

  async function backUp(code: string): Promise<void> {
    const result = await withProgress(
      { title: t('backup.working'), whenFull: t('saving.waiting') },
      progress => dispatch(createBackup(code, progress)),
    );
    if (result.outcome !== 'saved') {
      return toast(t(`saving.${result.outcome}`), 'info');
    }
    setCopy({ path: result.path, shared: false });
    const text = gapsText(wording, result.gaps);
    if (text) {
      await dialog.tell({ title: t('backup.doneWithGaps'), text });
    } else {
      toast(t('backup.done'));
    }
  }

  /** Nothing waits for the sheet or reports success: neither system says whether the file arrived. */
  function send(file: Copy): void {
    file.shared = true;
    const title = t('backup.shareTitle');
    sharing
      .share({ path: file.path, mimeType: ZIP_TYPE, title })
      .catch(error => {
        logFailure('backup.sendCopy')(error);
        toast(t('backup.notSent'), 'error');
      });
  }

  return { backUp, sendCopy: copy && (() => send(copy)) };
}
