import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { DatePickerProps } from '@/services/datePicker';
import { toDates, toValue } from './values';

/** While `open`, shows Android's date dialog and then, if needed, its time dialog. */
export function useAndroidDialogs(
  open: boolean,
  props: DatePickerProps,
  onClose: () => void,
): void {
  const finish = useEffectEvent((date?: Date) => {
    if (date) {
      props.onChange(toValue(date, props));
    }
    onClose();
  });

  const show = useEffectEvent(() => {
    const giveUp = { onDismiss: () => finish(), onError: () => finish() };
    const askTime = (value: Date): void =>
      DateTimePickerAndroid.open({
        ...giveUp,
        mode: 'time',
        value,
        is24Hour: props.uses24HourClock,
        onValueChange: (_, date) => finish(date),
      });
    DateTimePickerAndroid.open({
      ...giveUp,
      ...toDates(props),
      mode: 'date',
      onValueChange: (_, date) =>
        props.mode === 'date' ? finish(date) : askTime(date),
    });
  });

  useEffect(() => {
    if (!open) {
      return;
    }
    show();
    // A dialog is a window of its own, and would stay above the lock screen.
    const leaving = AppState.addEventListener('change', dismissDialogs);
    return () => {
      leaving.remove();
      dismissDialogs();
    };
  }, [open]);
}

function dismissDialogs(): void {
  // Android refuses this in the background. Coming back tries again.
  Promise.allSettled([
    DateTimePickerAndroid.dismiss('date'),
    DateTimePickerAndroid.dismiss('time'),
  ]);
}
