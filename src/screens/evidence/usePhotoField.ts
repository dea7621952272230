import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { logFailure } from '@/helper/log';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import type { Thunk } from '@/store/job';
import {
  discardPhoto,
  type PhotoProblem,
  type PhotoResult,
} from '@/store/evidence/evidence';
import type { EntryForm } from '../components/form/useEntryForm';

export interface PhotoField {
  path: string | null;
  problem: PhotoProblem | null;
  busy: boolean;
  add: (source: Thunk<PhotoResult>) => void;
  remove: () => void;
}

/** The form's photo, and the life of its temporary file. Any but the `stored` one is waiting in `scratch`. */
export function usePhotoField(
  form: EntryForm<EvidenceDetails, EvidenceDetails>,
  stored: string | null,
): PhotoField {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const name = useWatch({ control: form.control, name: 'photoPath' });
  const waiting = name === stored ? null : name;
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [busy, setBusy] = useState(false);
  const attempt = useAttempt(() => setProblem({ type: 'failed' }));
  const open = useRef(false);

  // A draft outlives its temporary photo. The saved one, if any, then stays.
  const dropIfLost = useEffectEvent(async () => {
    if (waiting && !(await files.imageUri(files.path('scratch', waiting)))) {
      form.setValue('photoPath', stored);
      setProblem({ type: 'lost' });
    }
  });
  useEffect(() => {
    open.current = true;
    dropIfLost().catch(logFailure('evidence.findPhoto'));
    return () => {
      open.current = false;
    };
  }, []);

  // A form that is torn down unsaved leaves its photo for the draft.
  const release = useEffectEvent((photo: string) => {
    if (form.getValues('photoPath') !== photo || !form.hasUnsavedChanges()) {
      dispatch(discardPhoto(photo));
    }
  });
  useEffect(() => (waiting ? () => release(waiting) : undefined), [waiting]);

  async function add(source: Thunk<PhotoResult>): Promise<void> {
    setProblem(null);
    setBusy(true);
    await form.keepDraft();
    const result = await dispatch(source).finally(() => setBusy(false));
    if (result.type !== 'ready') {
      setProblem(result.type === 'cancelled' ? null : result);
    } else if (open.current) {
      form.setValue('photoPath', result.name);
    } else {
      await dispatch(discardPhoto(result.name));
    }
  }

  return {
    path: name && files.path(waiting ? 'scratch' : 'photos', name),
    problem,
    busy,
    add: source => attempt(() => add(source)),
    remove() {
      setProblem(null);
      form.setValue('photoPath', null);
    },
  };
}
