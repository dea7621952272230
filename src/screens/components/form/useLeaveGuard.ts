import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { FormControls } from './useEntryForm';

/** Asks before a screen with a changed form is left, by any way back. */
export function useLeaveGuard(form: FormControls): void {
  const navigation = useNavigation();
  const changed = useSyncExternalStore(form.onChange, form.hasUnsavedChanges);
  usePreventRemove(changed, async ({ data }) => {
    // A form that has just saved leaves before the guard has been lifted.
    if (!form.hasUnsavedChanges() || (await form.mayLeave())) {
      navigation.dispatch(data.action);
    }
  });
}
