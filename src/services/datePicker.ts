import type { ComponentType, ReactNode, Ref } from 'react';

export interface DatePickerProps {
  /** Values are local: `YYYY-MM-DD` for a date, `YYYY-MM-DDTHH:mm` with a time. */
  mode: 'date' | 'datetime';
  /** Empty when nothing is chosen. */
  value: string;
  /** Where the picker opens when `value` is empty. */
  openAt: string;
  min: string;
  max: string;
  onChange: (value: string) => void;
  /** The control's accessible name. */
  label: string;
  /** `value` in words, for screen readers. */
  valueText: string;
  doneLabel: string;
  invalid: boolean;
  dark: boolean;
  uses24HourClock: boolean;
  /** The field as it is drawn. The picker makes it tappable. */
  children: ReactNode;
  ref?: Ref<{ focus(): void }>;
}

/** The native picker has no web build, so each entry point hands `App` its own. */
export type DatePicker = ComponentType<DatePickerProps>;
