import {
  AccessibilityInfo,
  Keyboard,
  TextInput,
  type HostInstance,
} from 'react-native';
import type { ScreenReader } from '@/services';

/** Effects run before their native views exist, and an event for a missing view is dropped. */
const MOUNTING_MS = 300;

let waitingFocus: ReturnType<typeof setTimeout> | undefined;

export const screenReader: ScreenReader = {
  announce(message) {
    // Unless queued, VoiceOver cuts off whatever it is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  },

  focus(view) {
    const target = view as HostInstance | null;
    clearTimeout(waitingFocus);
    waitingFocus = setTimeout(() => {
      if (target?.isConnected) {
        AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
      }
    }, MOUNTING_MS);
  },

  setCovered(view, covered) {
    // A field in the cover itself keeps its keyboard.
    const field = TextInput.State.currentlyFocusedInput();
    if (covered && field && (view as HostInstance | null)?.contains(field)) {
      Keyboard.dismiss();
    }
  },
};
