import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { createBackup } from '@/store/safety/backup/create';
import { useDialog } from '../../components/overlay/useDialog';
import { gapsText } from './gapsText';
import { useProgress } from './useProgress';

/** Makes a backup under a code, and says how that went. Rejects with a Refusal. */
export function useBackUp(): (code: string) => Promise<void> {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const withProgress = useProgress();
  const dialog = useDialog();
  const toast = useToast();

  return async code => {
    const gaps = await withProgress(
      { title: t('backup.working'), cancellable: true },
      progress => dispatch(createBackup(code, progress)),
    );
    if (!gaps) {
      return toast(t('backup.cancelled'), 'info');
    }
    const text = gapsText(wording, gaps);
    if (text) {
      await dialog.tell({ title: t('backup.doneWithGaps'), text });
    } else {
      toast(t('backup.done'));
    }
  };
}
