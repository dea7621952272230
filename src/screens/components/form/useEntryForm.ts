import { yupResolver } from '@hookform/resolvers/yup';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObject, ObjectSchema } from 'yup';
import { draftId } from '@/domain/forms/drafts';
import { valuesOfDraft } from '@/domain/forms/draftValues';
import type { FormContext } from '@/domain/forms/fields';
import { changedFields, differ, type Draft } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { useAppStore } from '@/hooks/store';
import { useFailureText } from '@/hooks/useFailureText';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { selectDraft } from '@/store/selectors';
import { useDialog } from '../overlay/useDialog';
import { useDraft, type DraftOptions } from './useDraft';
import { useDraftOffer } from './useDraftOffer';
import { useSchema } from './useSchema';

interface Options<Values, Output extends AnyObject, Result> {
  /** Keep it stable: the schema is rebuilt when this function changes. */
  schema: (context: FormContext) => ObjectSchema<Output>;
  /** Read once, when the form opens. */
  initial: Values;
  /**
   * Offers the text back after the app is killed. The save must write `dropDraft` too.
   * Null is for a PIN, code or password, and for a form that holds none of the user's own work.
   */
  draft: DraftOptions<Values> | null;
  /** Absent for a form that only ever hands its text over to another. */
  save?: (values: Output, changed: Partial<Output>) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** The form stays on screen after a save, with what was saved as its new starting point. */
  staysOpen?: boolean;
  /** In place of "Discard your changes?". */
  leaveQuestion?: { title: string; text: string };
}

/** What a form's frame needs, whatever its fields are. */
export interface FormControls {
  submit: () => Promise<void>;
  /** Asks first, then ends the form with a deletion. On failure it stays open. */
  confirmDelete: (
    question: { title: string; text: string },
    change: () => Promise<unknown>,
    then: () => void,
  ) => Promise<void>;
  /** Asks first if anything was changed. True means that the form may close. */
  mayLeave: () => Promise<boolean>;
  /** The text has done its job: nothing more is kept, and leaving asks nothing. */
  end: () => void;
  /** Ends this form for one that carries its text on. If that resolves with nothing, this one goes on. */
  handOver: <R>(open: () => Promise<R | undefined>) => Promise<R | undefined>;
  hasUnsavedChanges: () => boolean;
  onChange: (listener: () => void) => () => void;
  /** Call before anything that may get the app killed, such as the camera. */
  keepDraft: () => Promise<void>;
  /** Present while the form shows text that came back from a draft. */
  discardDraft?: () => void;
  failure: string | null;
}

export type EntryForm<Values extends FieldValues, Output> = FormControls &
  UseFormReturn<Values, unknown, Output> & {
    /** Gives a field another starting value. Anything that the user has typed in it stays. */
    suggest: <Name extends Path<Values>>(
      name: Name,
      value: PathValue<Values, Name>,
    ) => void;
  };

const messagesIn = (errors: object): string[] =>
  Object.values(errors).flatMap(
    error => error?.message ?? messagesIn(error ?? {}),
  );

/** The library changes lists of fields in place. */
const copyOf = <T>(values: T): T => JSON.parse(JSON.stringify(values));

/** Validation, one save per form, a failed save that loses nothing, and drafts. */
export function useEntryForm<
  Values extends FieldValues,
  Output extends AnyObject,
  Result,
>(options: Options<Values, Output, Result>): EntryForm<Values, Output> {
  const { schema: makeSchema, draft, save, onSaved, staysOpen } = options;
  const wording = useWording();
  const { t } = wording;
  const { screenReader } = useServices();
  const store = useAppStore();
  const dialog = useDialog();
  const failureText = useFailureText();

  const [initial, setInitial] = useState(options.initial);
  const [kept, setKept] = useState(() =>
    draft ? selectDraft(store.getState(), draft) : undefined,
  );
  const [failure, setFailure] = useState<string | null>(null);
  // False while a save runs and after the form has ended.
  const editing = useRef(true);

  const schema = useSchema(makeSchema);
  const valuesOf = (waiting?: Draft): Draft['fields'] | undefined =>
    waiting && valuesOfDraft(waiting, schema, wording.format.amounts);
  const [opening] = useState(() => ({ ...initial, ...valuesOf(kept) }));
  const form = useForm<Values, unknown, Output>({
    resolver: yupResolver(schema) as Resolver<Values, unknown, Output>,
    defaultValues: opening as DefaultValues<Values>,
  });
  const { subscribe } = form;
  const onChange: FormControls['onChange'] = useCallback(
    callback => subscribe({ formState: { values: true }, callback }),
    [subscribe],
  );
  const drafting = useDraft(draft, unsavedFields, onChange);

  const before: Output = useMemo(
    () => schema.cast(initial, { assert: false }),
    [schema, initial],
  );

  function validOutput(): Output | null {
    try {
      return schema.validateSync(form.getValues());
    } catch {
      return null;
    }
  }

  async function finishWith<R>(
    change: () => Promise<R>,
    then: (result: R) => void,
  ): Promise<void> {
    if (editing.current) {
      editing.current = false;
      setFailure(null);
      await new Promise<R>(resolve => resolve(change())).then(then, error => {
        editing.current = true;
        setFailure(failureText(error, draft?.form));
        drafting.keep();
      });
    }
  }

  const confirmDelete: FormControls['confirmDelete'] = async (
    question,
    change,
    then,
  ) => {
    const yes = t('common.delete');
    if (await dialog.confirm({ ...question, yes, destructive: true })) {
      await finishWith(change, then);
    }
  };

  async function saveValid(values: Output): Promise<void> {
    if (!save) {
      return;
    }
    const typed = copyOf(form.getValues());
    return finishWith(
      () => save(values, changedFields(before, values)),
      result => {
        if (staysOpen) {
          editing.current = true;
          form.clearErrors();
          setInitial(typed);
          setKept(undefined);
        }
        drafting.drop();
        onSaved?.(result);
      },
    );
  }

  const saveOrShowErrors = form.handleSubmit(saveValid, errors =>
    screenReader.announce(
      [t('fields.notSaved'), ...messagesIn(errors)].join(' '),
    ),
  );

  function submit(): Promise<void> {
    setFailure(null);
    // A bug in a rule, or in what follows the save, ends up here.
    return saveOrShowErrors().catch(logFailure('form.submit'));
  }

  // Leaving a field after the save rewrites its amount, which changes nothing.
  function onlyRewritten(): boolean {
    const values = staysOpen && validOutput();
    return !!values && !differ(before, values);
  }

  const hasUnsavedChanges = (): boolean =>
    editing.current && differ(initial, form.getValues()) && !onlyRewritten();

  function unsavedFields(): Partial<Values> | null {
    if (!editing.current) {
      return null;
    }
    if (!draft?.begun && !hasUnsavedChanges()) {
      return {};
    }
    const values = copyOf(form.getValues());
    const fields = changedFields(initial, values);
    draft?.alsoKeep?.forEach(name => (fields[name] = values[name]));
    return fields;
  }

  const confirmDiscard = (): Promise<boolean> =>
    dialog.confirm({
      title: t('fields.leave.title'),
      text: t('fields.leave.text'),
      ...options.leaveQuestion,
      yes: t('common.discard'),
      no: t('fields.leave.stay'),
      destructive: true,
    });

  async function mayLeave(): Promise<boolean> {
    if (hasUnsavedChanges() && !(await confirmDiscard())) {
      return false;
    }
    end();
    return true;
  }

  function end(): void {
    editing.current = false;
    drafting.drop();
  }

  const handOver: FormControls['handOver'] = async open => {
    end();
    const result = await open();
    editing.current = result === undefined;
    drafting.keep();
    return result;
  };

  // What was typed before the draft's key changed. It lies over any draft that waited under the new key.
  const carried = useRef<Partial<Values>>({});
  const lastKey = useRef(draft);
  const followKey = useEffectEvent((id: string | null) => {
    const from = lastKey.current;
    lastKey.current = draft;
    if (draft && from && draftId(from) !== id) {
      const waiting = selectDraft(store.getState(), draft);
      if (waiting) {
        carried.current = changedFields(initial, form.getValues());
        form.reset({ ...initial, ...valuesOf(waiting), ...carried.current });
        setKept(waiting);
      }
      drafting.keep();
      drafting.drop(from);
    }
  });
  const id = draft && draftId(draft);
  useEffect(() => followKey(id), [id]);

  function startClean(): void {
    form.reset({ ...initial, ...carried.current });
    setKept(undefined);
    drafting.keep();
  }
  useDraftOffer(kept, startClean);

  return {
    ...form,
    suggest(name, value) {
      if (value !== initial[name]) {
        if (form.getValues(name) === initial[name]) {
          form.setValue(name, value);
        }
        setInitial({ ...initial, [name]: value });
      }
    },
    submit,
    confirmDelete,
    mayLeave,
    hasUnsavedChanges,
    onChange,
    end,
    handOver,
    keepDraft: drafting.keep,
    discardDraft:
      kept && (async () => (await confirmDiscard()) && startClean()),
    failure,
  };
}
