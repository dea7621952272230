import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import type { Thunk } from '@/store/job';
import {
  discardPhoto,
  type PhotoProblem,
  type PhotoResult,
} from '@/store/evidence/evidence';
import { keptPath } from '@/store/keptFiles';
import type { EntryForm } from '../components/form/useEntryForm';

export interface PhotoField {
  path: string | null;
  problem: PhotoProblem | null;
  busy: boolean;
  add: (source: Thunk<PhotoResult>) => void;
  remove: () => void;
}

export function usePhotoField(
  form: EntryForm<EvidenceDetails, EvidenceDetails>,
): PhotoField {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const [name] = useWatch({ control: form.control, name: 'files' });
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [busy, setBusy] = useState(false);
  const attempt = useAttempt(() => setProblem({ type: 'failed' }));
  const open = useRef(false);

  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);

  async function add(source: Thunk<PhotoResult>): Promise<void> {
    setProblem(null);
    setBusy(true);
    await form.keepDraft();
    const result = await dispatch(source).finally(() => setBusy(false));
    if (result.type !== 'ready') {
      setProblem(result.type === 'cancelled' ? null : result);
    } else if (open.current) {
      form.setValue('files', [result.name]);
      // From here on the draft keeps the file.
      await form.keepDraft();
    } else {
      await dispatch(discardPhoto(result.name));
    }
  }

  return {
    path: name ? keptPath(files, name) : null,
    problem,
    busy,
    add: source => attempt(() => add(source)),
    remove() {
      setProblem(null);
      form.setValue('files', []);
      form.keepDraft();
    },
  };
}
