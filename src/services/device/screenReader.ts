import {
  AccessibilityInfo,
  Keyboard,
  TextInput,
  type HostInstance,
} from 'react-native';
import type { ScreenReader } from '@/services';

export const screenReader: ScreenReader = {
  announce(message) {
    // Unless queued, VoiceOver cuts off whatever it is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  },

  focus(view) {
    if (view) {
      AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus');
    }
  },

  setCovered(view, covered) {
    // A field in the cover itself keeps its keyboard.
    const field = TextInput.State.currentlyFocusedInput();
    if (covered && field && (view as HostInstance | null)?.contains(field)) {
      Keyboard.dismiss();
    }
  },
};
