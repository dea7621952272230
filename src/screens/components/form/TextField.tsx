import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInput } from 'react-native';
import { withoutControls } from '@/helper/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { fittedSize, SPACE, useTheme } from '@/theme';
import { useScroller } from '../layout/Scroll';
import { Input, type InputProps } from './Input';
import { Outline, type FieldWords } from './Outline';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FieldWords, InputProps {
  /** Runs on leaving the field: gives the text as it was understood, or what is wrong with it. */
  review?: (typed: string) => { text: string; problem?: string };
  /** The field's width. Its text shrinks to stay wholly in sight. */
  room?: number;
  /** Runs on entering the field and on leaving it. */
  onTyping?: (typing: boolean) => void;
  /** A button at the end of the box. */
  children?: ReactNode;
}

// Android selects at the next layout, which can come in the middle of typing.
const SELECTS_LATE = Platform.OS === 'android';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  affects,
  label,
  hint,
  review,
  room,
  onTyping,
  children,
  selectTextOnFocus,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const theme = useTheme();
  const typingIn = useScroller()?.typingIn;
  const { field, error, frame, target } = useField<Values, Output, TextInput>({
    control,
    name,
    affects,
  });
  const [focused, setFocused] = useState(false);
  const problem = focused ? undefined : review?.(field.value).problem;
  const [announced, setAnnounced] = useState<string>();
  useAnnouncement(announced);
  const message = error ?? problem;

  function changeFocus(inField: boolean): void {
    setFocused(inField);
    onTyping?.(inField);
    if (typingIn && (inField || typingIn.current === frame.current)) {
      typingIn.current = inField ? frame.current : null;
    }
  }

  function enter(): void {
    changeFocus(true);
    if (selectTextOnFocus && SELECTS_LATE) {
      target.current?.setSelection(0, field.value.length);
    }
  }

  function leave(): void {
    changeFocus(false);
    const reviewed = review?.(field.value);
    setAnnounced(reviewed?.problem);
    if (reviewed && reviewed.text !== field.value) {
      field.onChange(reviewed.text);
    }
  }

  const fitted = room !== undefined && {
    fontSize: fittedSize(field.value, 'body', room - 2 * SPACE.md, theme),
  };

  return (
    <Outline
      ref={frame}
      label={label}
      hint={hint}
      error={message}
      focused={focused}
    >
      <Input
        {...input}
        ref={target}
        aria-label={label}
        aria-invalid={!!message}
        accessibilityHint={message ?? hint}
        value={withoutControls(field.value)}
        onChangeText={field.onChange}
        selectTextOnFocus={selectTextOnFocus && !SELECTS_LATE}
        onFocus={enter}
        onBlur={leave}
        style={fitted}
      />
      {children}
    </Outline>
  );
}
