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

/** The panel's controls. */
export const choices = {
  camera: localCell('camera', true),
  notifications: localCell('notifications', true),
  fingerprint: localCell('fingerprint', true),
  failNextWrite: localCell('failNextWrite', false),
  textScale: localCell('textScale', 1),
};

export const notices = localCell<RecordedNotice[]>('notices', []);
