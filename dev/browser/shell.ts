import { getCurrencies } from 'react-native-localize';
import type { Region } from '@/domain/wording/region';
import type { Shell } from '@/services';
import { showDialog } from './dialog';

function region(): Region {
  // Chromium on Linux can report `en-US@posix`, which `Intl` refuses.
  const [locale] = navigator.language.split('@');
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.8);
  const mark = (type: string) => parts.find(part => part.type === type)!.value;
  const { hour12, timeZone } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    locale,
    languages: [...new Set(navigator.languages.map(tag => tag.split('-')[0]))],
    currency: getCurrencies()[0],
    decimalMark: mark('decimal'),
    groupingMark: mark('group'),
    uses24HourClock: !hour12,
    timeZone,
  };
}

export function createShell(): Shell {
  const backListeners = new Set<() => boolean>();
  // Captured, because a text input keeps its key presses from bubbling.
  window.addEventListener(
    'keydown',
    ({ key, repeat, isComposing }) => {
      const inUse = isComposing || document.querySelector('dialog[open]');
      if (key === 'Escape' && !repeat && !inUse) {
        [...backListeners].reverse().some(listener => listener());
      }
    },
    { capture: true },
  );

  return {
    region,
    onForeground(listener) {
      const report = () => listener(!document.hidden);
      document.addEventListener('visibilitychange', report);
      return () => document.removeEventListener('visibilitychange', report);
    },
    onBack(listener) {
      backListeners.add(listener);
      return () => {
        backListeners.delete(listener);
      };
    },
    async openSettings() {
      await showDialog({
        title: 'System settings',
        content: [
          'A phone opens its settings here. In a wide window, the panel beside the app allows or refuses each permission.',
        ],
      });
    },
    applyTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === 'system' ? '' : theme;
    },
    // A browser has no home screen, system share sheet or app switcher.
    leave() {},
    closeShareSheetAfter() {},
    async hideFromSwitcher() {},
    secureRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  };
}
