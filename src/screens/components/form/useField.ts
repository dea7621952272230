import { useEffect, useRef, type RefObject } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseControllerReturn,
} from 'react-hook-form';
import type { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useScroller } from '../layout/Scroll';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Another field whose error may go when this one changes. */
  affects?: Path<Values>;
}

interface Field<Values extends FieldValues, Target> {
  field: UseControllerReturn<Values>['field'];
  error: string | undefined;
  /** For the view around the field, with its label and error. */
  frame: RefObject<View | null>;
  /** For the control inside, if it can take the keyboard's focus. */
  target: RefObject<Target | null>;
}

/** Ties a field to its form, which shows and focuses it when it is the first invalid one. */
export function useField<
  Values extends FieldValues,
  Output,
  Target extends { focus(): void },
>({
  control,
  name,
  affects,
}: FieldProps<Values, Output>): Field<Values, Target> {
  const { screenReader } = useServices();
  const scroller = useScroller();
  const frame = useRef<View>(null);
  const target = useRef<Target>(null);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: affects },
  });

  useEffect(() => {
    field.ref({
      focus() {
        screenReader.focus(frame.current);
        target.current?.focus();
        scroller?.reveal(frame.current);
      },
    });
  });

  return { field, error: fieldState.error?.message, frame, target };
}
