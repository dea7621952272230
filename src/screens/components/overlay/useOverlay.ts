import {
  createContext,
  useContext,
  type ReactNode,
  type RefObject,
} from 'react';

export interface Overlay {
  /**
   * Shows a sheet or dialog until it calls `close`, and resolves with what it passed.
   * `draw` runs once, so the content must read live values through its own hooks.
   */
  present<T = void>(
    draw: (close: (result?: T) => void) => ReactNode,
  ): Promise<T | undefined>;
  /** Resolves once no sheet or dialog is open. */
  whenClear(): Promise<void>;
  /** The control pressed last. Focus returns to it when what it opened closes. */
  lastPressed: RefObject<RefObject<unknown> | null>;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  return useContext(OverlayContext) as Overlay;
}
