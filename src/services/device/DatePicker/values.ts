import { instantOf, localTimeOf } from '@/domain/time/localTime';
import type { DatePickerProps } from '@/services/datePicker';

interface Dates {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

const LENGTHS = {
  date: 'YYYY-MM-DD'.length,
  datetime: 'YYYY-MM-DDTHH:mm'.length,
};

function toDate(text: string, timeIfNone: string): Date {
  const localTime = text.includes('T') ? text : `${text}T${timeIfNone}`;
  return new Date(instantOf(localTime));
}

/** A native picker's date as the field's value. Android's time dialog knows no limits. */
export function toValue(
  date: Date,
  { mode, min, max }: DatePickerProps,
): string {
  const [first, chosen, last] = [
    `${min}T00:00`,
    localTimeOf(date),
    `${max}T23:59`,
  ].map(text => text.slice(0, LENGTHS[mode]));
  if (chosen < first) {
    return first;
  }
  return chosen > last ? last : chosen;
}

/** Where a native picker starts, and how far it may go. */
export function toDates(props: DatePickerProps): Dates {
  // Noon stays on its day where Hermes and the system disagree about an old offset.
  const start = toDate(props.value || props.openAt, '12:00');
  return {
    value: toDate(toValue(start, props), '12:00'),
    minimumDate: toDate(props.min, '00:00'),
    maximumDate: toDate(props.max, '23:59'),
  };
}
