import type { ScreenReader } from '@/services';

const SPOKEN_MS = 1000;

// In react-native-web a view's ref is its element.
export const screenReader: ScreenReader = {
  announce(message) {
    // A new node each time, so that the same words are spoken again.
    const line = document.createElement('p');
    line.textContent = message;
    document.getElementById('announcements')!.append(line);
    setTimeout(() => line.remove(), SPOKEN_MS);
  },
  focus(view) {
    if (view instanceof HTMLElement) {
      // A heading takes focus only once it has the attribute.
      view.setAttribute('tabindex', String(view.tabIndex));
      // On a phone with no screen reader, this call scrolls nothing.
      view.focus({ preventScroll: true });
    }
  },
  setCovered(view, covered) {
    if (view instanceof HTMLElement) {
      view.inert = covered;
    }
  },
};
