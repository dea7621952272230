import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { DraftForm } from '@/domain/forms/drafts';
import { failureText } from '@/store/refusal';
import { useWording } from './useWording';

/** Words a failure, and logs it under the name of its form, or else of the screen in front. */
export function useFailureText(): (error: unknown, form?: DraftForm) => string {
  const wording = useWording();
  const navigator = useContext(NavigationContainerRefContext);
  // Only the lock screen and the crash screen lie outside the navigator.
  const screen = (): string =>
    navigator?.getCurrentRoute()?.name ?? 'outsideNavigator';
  return (error, form) =>
    failureText(error, wording, form ? `form.${form}` : `action.${screen()}`);
}
