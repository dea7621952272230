import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `listener` with false when the app leaves the screen, and true when it returns. */
export function useForeground(listener: (inForeground: boolean) => void): void {
  const { shell } = useServices();
  const onChange = useEffectEvent(listener);
  useEffect(() => shell.onForeground(active => onChange(active)), [shell]);
}

/** Takes Android's back button for as long as the component is mounted. */
export function useBackButton(listener: () => void): void {
  const { shell } = useServices();
  const onBack = useEffectEvent(listener);
  useEffect(
    () =>
      shell.onBack(() => {
        onBack();
        return true;
      }),
    [shell],
  );
}
