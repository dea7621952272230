import { useEffect, useState, type ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/store';
import type { PickedFile } from '@/services/files';
import { discard, type CheckedBackup } from '@/store/safety/backup/check';
import { ChooseBackup } from './ChooseBackup';
import { ConfirmRestore } from './ConfirmRestore';

/** Removes a temporary file or folder once the screen has moved on from it. */
function useTemporary(path: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      if (path) {
        dispatch(discard(path));
      }
    },
    [dispatch, path],
  );
}

export default function RestoreScreen(): ReactNode {
  const [file, setFile] = useState<PickedFile>();
  const [code, setCode] = useState('');
  const [backup, setBackup] = useState<CheckedBackup>();
  useTemporary(file?.path);
  useTemporary(backup?.folder);

  return backup ? (
    <ConfirmRestore backup={backup} onDropped={() => setBackup(undefined)} />
  ) : (
    <ChooseBackup
      file={file}
      code={code}
      onChosen={setFile}
      onChecked={(checked, rightCode) => {
        setBackup(checked);
        setCode(rightCode);
      }}
    />
  );
}
