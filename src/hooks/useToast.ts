import { startTransition, useCallback } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from './useServices';

type ToastKind = 'success' | 'error' | 'info';

/** Shows a brief notice, and has a screen reader say it. */
export function useToast(): (message: string, kind?: ToastKind) => void {
  const { screenReader } = useServices();
  return useCallback(
    (message, kind = 'success') => {
      // The change that it reports is drawn first.
      startTransition(() => Toast.show({ type: kind, text1: message }));
      screenReader.announce(message);
    },
    [screenReader],
  );
}
