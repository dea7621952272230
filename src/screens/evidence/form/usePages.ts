import { useCallback, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { EvidenceDetails } from '@/domain/evidence/form';
import { LIMITS } from '@/domain/records/limits';
import { useAppDispatch } from '@/hooks/store';
import {
  discardFiles,
  failureReason,
  type FileSource,
  type IntakeProblem,
  type Receiver,
  type WaitingForm,
} from '@/store/evidence/intake';
import { keepWhileShown } from '@/store/keptFiles';
import { untilUnlocked } from '@/store/untilUnlocked';
import type { EntryForm } from '../../components/form/useEntryForm';

export interface Pages {
  names: string[];
  problems: IntakeProblem[];
  /** Files are on their way. */
  busy: boolean;
  add: (source: FileSource) => void;
  remove: (name: string) => void;
  move: (name: string, places: -1 | 1) => void;
}

/** The form's list of files. */
export function usePages(
  form: EntryForm<EvidenceDetails, EvidenceDetails>,
  key: WaitingForm['key'],
): Pages {
  const dispatch = useAppDispatch();
  const names = useWatch({ control: form.control, name: 'files' });
  const [problems, setProblems] = useState<IntakeProblem[]>([]);
  const [busy, setBusy] = useState(false);
  const open = useRef(false);

  const { getValues } = form;
  const current = useCallback(() => getValues('files'), [getValues]);

  useEffect(() => {
    open.current = true;
    const stopKeeping = keepWhileShown(current);
    return () => {
      open.current = false;
      stopKeeping();
      dispatch(discardFiles(current()));
    };
  }, [current, dispatch]);

  const without = (name: string) => current().filter(one => one !== name);

  // It is the draft that keeps a new file, so it is written at once.
  function set(files: string[]): Promise<void> {
    form.setValue('files', files);
    return form.keepDraft();
  }

  const receiver: Receiver = {
    room: () => (open.current ? LIMITS.entryFiles - current().length : 0),
    add: name =>
      open.current ? set([...current(), name]) : dispatch(discardFiles([name])),
    describe() {
      const { type, datedOn, files } = form.getValues();
      return { key, fields: { type, datedOn, files } };
    },
  };

  async function add(source: FileSource): Promise<void> {
    setProblems([]);
    setBusy(true);
    await form.keepDraft();
    if (await dispatch(untilUnlocked())) {
      setProblems(
        await dispatch(source(receiver)).catch(error => [
          { type: failureReason(error) },
        ]),
      );
    }
    setBusy(false);
  }

  return {
    names,
    problems,
    busy,
    add: source => busy || add(source),
    remove(name) {
      setProblems([]);
      set(without(name));
    },
    move(name, places) {
      const files = without(name);
      files.splice(Math.max(0, current().indexOf(name) + places), 0, name);
      set(files);
    },
  };
}
