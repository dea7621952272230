// What the preview keeps in localStorage, each as JSON under `preview.<name>`.
import { useSyncExternalStore } from 'react';
import type { Cell } from '../standIns/cell';
import type { RecordedNotice } from '../standIns/scheduler';

const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const storageKey = (name: string): string => `preview.${name}`;

export function localCell<T>(name: string, initial: T): Cell<T> {
  let json: string | null = null;
  let value = initial;
  return {
    get() {
      const stored = localStorage.getItem(storageKey(name));
      // React needs the same object back for as long as nothing has changed.
      if (stored !== json) {
        json = stored;
        value = stored === null ? initial : JSON.parse(stored);
      }
      return value;
    },
    set(next) {
      localStorage.setItem(storageKey(name), JSON.stringify(next));
      listeners.forEach(listener => listener());
    },
  };
}

export function useCell<T>(cell: Cell<T>): T {
  return useSyncExternalStore(subscribe, cell.get);
}

/** How one of the system's windows can end, with the panel's label for each. */
export const ENDINGS = {
  works: 'Works',
  cancelled: 'Is cancelled',
  fails: 'Fails',
  silent: 'Never answers',
};
export type Ending = keyof typeof ENDINGS;

/** Ends as the panel says. Resolves with false for a window that is cancelled. */
export async function goesAhead(cell: Cell<Ending>): Promise<boolean> {
  const ending = cell.get();
  if (ending === 'fails') {
    throw new Error('The preview panel failed this window');
  }
  return ending === 'silent' ? new Promise(() => {}) : ending === 'works';
}

/** The panel's controls. */
export const choices = {
  camera: localCell('camera', true),
  notifications: localCell('notifications', true),
  fingerprint: localCell('fingerprint', true),
  failNextWrite: localCell('failNextWrite', false),
  saveDialog: localCell<Ending>('saveDialog', 'works'),
  shareSheet: localCell<Ending>('shareSheet', 'works'),
  textScale: localCell('textScale', 1),
};

export const notices = localCell<RecordedNotice[]>('notices', []);
