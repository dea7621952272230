import type { PickerProps } from './PickerSheet';
import { useOverlay } from './useOverlay';

/** Home opens pickers too, and must start without the list library. */
export const loadPicker = (): typeof import('./PickerSheet') =>
  require('./PickerSheet');

/** Lets the user pick from a list, in a sheet. Resolves with undefined when they close it. */
export function usePicker(): <T extends string>(
  picker: PickerProps<T>,
) => Promise<T | undefined> {
  const { present } = useOverlay();
  return picker => {
    const { PickerSheet } = loadPicker();
    return present(close => <PickerSheet {...picker} onClose={close} />);
  };
}
